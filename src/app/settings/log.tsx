export { LogScreen as default } from '@/features/settings/diagnostics/log-screen';
