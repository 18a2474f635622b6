import { startLogger } from '@/features/diagnostics/logger';
import { startKit } from '@/features/kit/start-kit';
import { startLibrary } from '@/features/library/start-library';
import { startPlayer } from '@/features/player/start-player';
import { startProgress } from '@/features/progress/start-progress';
import { useSettingsStore } from '@/features/settings/settings-store';
import { startSound } from '@/features/sound/start-sound';
import { loadPersistentStores } from '@/features/storage/persistent-store';

import { loadFonts } from './load-fonts';
import type { StartFeature } from './start-feature';

const FEATURES = [startSound, startPlayer, startKit, startLibrary, startProgress];

export const startApp: StartFeature = async (services) => {
  const stopLogger = startLogger(services.keyValueStore, () => useSettingsStore.getState().loggingEnabled);
  await Promise.all([loadPersistentStores(services.keyValueStore), loadFonts()]);
  const stopFunctions = await Promise.all(FEATURES.map((startFeature) => startFeature(services)));
  return () => {
    for (const stopFeature of stopFunctions) stopFeature();
    stopLogger();
  };
};
