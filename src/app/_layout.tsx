export { ErrorScreen as ErrorBoundary } from '@/features/shell/error-screen';
export { RootStack as default } from '@/features/shell/root-stack';

// Keeps Home under a screen that a link opens, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
