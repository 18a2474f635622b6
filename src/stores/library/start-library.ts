import type { StartFeature } from '@/services/start-feature';

import { clearCoverCache } from './cover-cache';
import { cancelRefresh, openLibrary } from './refresh-library';

export const startLibrary: StartFeature = async ({ fileStore }) => {
  await clearCoverCache(fileStore);
  openLibrary(fileStore);
  return cancelRefresh;
};
