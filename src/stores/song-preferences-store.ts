import { z } from 'zod';

import { DIFFICULTIES, STEM_NAMES } from '@/lib/formats/song/song';
import { createPersistentStore } from '@/storage/persistent-store';

/** About 400 KB. The songs that were changed least recently are dropped. */
export const MAX_SONG_COUNT = 2000;
export const MAX_STEM_VOLUME = 100;

const volumeSchema = z.int().min(0).max(MAX_STEM_VOLUME);

const songPreferencesSchema = z.object({
  storageKey: z.string(),
  /** A chart without this difficulty opens on its easiest one. */
  difficulty: z.enum(DIFFICULTIES),
  volumes: z.record(z.enum(STEM_NAMES), volumeSchema),
  /** Replaces `volumes.drums` while `Settings.useKitSounds` is on. */
  kitSoundsDrumsVolume: volumeSchema,
  recordingOffsetMs: z.int(),
});

type SongPreferences = z.infer<typeof songPreferencesSchema>;
export type StemVolumes = SongPreferences['volumes'];

const DEFAULT_PREFERENCES: SongPreferences = {
  storageKey: '',
  difficulty: 'easy',
  volumes: { vocals: 100, guitar: 100, bass: 100, drums: 100, song: 100 },
  kitSoundsDrumsVolume: 0,
  recordingOffsetMs: 0,
};

export const useSongPreferencesStore = createPersistentStore({
  name: 'song-preferences',
  version: 1,
  schema: z.object({ songs: z.array(songPreferencesSchema) }),
  initialState: { songs: [] },
});

function findPreferences(songs: readonly SongPreferences[], storageKey: string): SongPreferences {
  return songs.find((song) => song.storageKey === storageKey) ?? DEFAULT_PREFERENCES;
}

export function useSongPreferences(storageKey: string): SongPreferences {
  return useSongPreferencesStore(({ songs }) => findPreferences(songs, storageKey));
}

export function updateSongPreferences(storageKey: string, changes: Partial<SongPreferences>): void {
  const { songs } = useSongPreferencesStore.getState();
  const previous = findPreferences(songs, storageKey);
  const nextSongs = [{ ...previous, ...changes, storageKey }, ...songs.filter((song) => song !== previous)];
  useSongPreferencesStore.setState({ songs: nextSongs.slice(0, MAX_SONG_COUNT) });
}
