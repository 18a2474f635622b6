import { STAGING_PATH } from '@/services/files/file-store';
import type { StartFeature } from '@/services/start-feature';

import { COVER_CACHE_PATH } from './cover-cache';
import { deleteTemporaryEntry } from './delete-temporary-entry';
import { cancelRefresh, openLibrary } from './refresh-library';

export const startLibrary: StartFeature = async ({ fileStore }) => {
  // The covers of one session are cached, and an import that the system interrupted leaves its copies.
  for (const path of [COVER_CACHE_PATH, STAGING_PATH]) await deleteTemporaryEntry(fileStore, path);
  openLibrary(fileStore);
  return cancelRefresh;
};
