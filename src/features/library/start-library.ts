import type { StartFeature } from '@/features/shell/start-feature';

export const startLibrary: StartFeature = async () => () => undefined;
