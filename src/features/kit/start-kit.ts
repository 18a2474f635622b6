import type { StartFeature } from '@/features/shell/start-feature';

export const startKit: StartFeature = async () => () => undefined;
