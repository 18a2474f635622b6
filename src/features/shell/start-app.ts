import { startBackup } from '@/features/settings/backup/start-backup';
import { startSound } from '@/features/settings/sound/start-sound';
import { startKit } from '@/input/kit/start-kit';
import { startLogger } from '@/logging/logger';
import type { StartFeature } from '@/services/start-feature';
import { loadPersistentStores } from '@/storage/persistent-store';
import { startLibrary } from '@/stores/library/start-library';
import { startProgress } from '@/stores/progress/start-progress';
import { useSettingsStore } from '@/stores/settings-store';

import { loadFonts } from './load-fonts';

const FEATURES = [startSound, startKit, startLibrary, startProgress, startBackup];

export const startApp: StartFeature = async (services) => {
  const stopLogger = startLogger(services.keyValueStore, () => useSettingsStore.getState().loggingEnabled);
  await Promise.all([loadPersistentStores(services.keyValueStore), loadFonts()]);
  const stopFunctions = await Promise.all(FEATURES.map((startFeature) => startFeature(services)));
  return () => {
    for (const stopFeature of stopFunctions) stopFeature();
    stopLogger();
  };
};
