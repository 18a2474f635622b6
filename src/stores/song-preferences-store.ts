import { type SongPreferences, songPreferencesDefinition } from '@/storage/definitions/song-preferences';
import { useKeyedValue } from '@/storage/keyed-store';
import { getKeyedStore } from '@/storage/persistent-store';

const DEFAULT_PREFERENCES: SongPreferences = {
  difficulty: 'easy',
  volumes: { vocals: 100, guitar: 100, bass: 100, drums: 100, song: 100 },
  kitSoundsDrumsVolume: 0,
  recordingOffsetMs: 0,
};

const songPreferencesStore = getKeyedStore(songPreferencesDefinition);

export function useSongPreferences(storageKey: string): SongPreferences {
  return useKeyedValue(songPreferencesStore, storageKey) ?? DEFAULT_PREFERENCES;
}

export function updateSongPreferences(storageKey: string, changes: Partial<SongPreferences>): void {
  const previous = songPreferencesStore.getValue(storageKey) ?? DEFAULT_PREFERENCES;
  songPreferencesStore.setValue(storageKey, { ...previous, ...changes });
}
