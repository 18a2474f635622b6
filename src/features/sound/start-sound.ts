import type { StartFeature } from '@/features/shell/start-feature';

export const startSound: StartFeature = async () => () => undefined;
