import { writeLog } from '@/logging/logger';
import type { StartFeature } from '@/services/start-feature';
import type { Settings } from '@/storage/definitions/settings';
import { useSettingsStore } from '@/stores/settings-store';

import { cancelSoundPackDownload, restoreSoundPack } from './sound-pack-actions';

/** Restores the sound pack, keeps the output's volumes equal to the settings and logs its warnings. */
export const startSound: StartFeature = async (services) => {
  const { audioOutput } = services;

  function applyVolumes({ masterVolume, metronomeVolume }: Settings): void {
    audioOutput.setMasterVolume(masterVolume);
    audioOutput.setMetronomeVolume(metronomeVolume);
  }

  applyVolumes(useSettingsStore.getState());
  const subscriptions = [
    useSettingsStore.subscribe(applyVolumes),
    audioOutput.subscribeToWarnings((message) => writeLog('warn', 'audio', message)),
  ];
  await restoreSoundPack(services);
  return () => {
    cancelSoundPackDownload();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
};
