import type { StartFeature } from '@/features/shell/start-feature';

export const startProgress: StartFeature = async () => () => undefined;
