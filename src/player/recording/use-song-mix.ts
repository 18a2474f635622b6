import { useMemo } from 'react';

import type { StemName } from '@/lib/formats/song/song';
import type { StemVolumes } from '@/storage/definitions/song-preferences';
import { useSettingsStore } from '@/stores/settings-store';
import { updateSongPreferences, useSongPreferences } from '@/stores/song-preferences-store';

export type SongMix = { volumes: StemVolumes; setVolume: (stemName: StemName, volume: number) => void };

/** Returns the remembered mix of a song. With `useKitSounds` the drums have a separate volume, initially 0. */
export function useSongMix(storageKey: string): SongMix {
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  const { volumes: storedVolumes, kitSoundsDrumsVolume } = useSongPreferences(storageKey);
  const volumes = useMemo(
    () => (hasOwnKitSounds ? { ...storedVolumes, drums: kitSoundsDrumsVolume } : storedVolumes),
    [hasOwnKitSounds, storedVolumes, kitSoundsDrumsVolume],
  );

  function setVolume(stemName: StemName, volume: number): void {
    if (stemName === 'drums' && hasOwnKitSounds) updateSongPreferences(storageKey, { kitSoundsDrumsVolume: volume });
    else updateSongPreferences(storageKey, { volumes: { ...storedVolumes, [stemName]: volume } });
  }

  return { volumes, setVolume };
}
