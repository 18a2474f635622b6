import { z } from 'zod';

import { DIFFICULTIES, STEM_NAMES } from '@/lib/formats/song/song';
import { LIBRARY_LIMITS } from '@/lib/library/library-item';

import { defineKeyedStore, defineMigration } from '../store-definition';

export const MAX_STEM_VOLUME = 100;

const volumeSchema = z.int().min(0).max(MAX_STEM_VOLUME);

const songPreferencesSchema = z.object({
  /** A chart without this difficulty opens on its easiest one. */
  difficulty: z.enum(DIFFICULTIES),
  volumes: z.record(z.enum(STEM_NAMES), volumeSchema),
  /** Replaces `volumes.drums` while `Settings.useKitSounds` is on. */
  kitSoundsDrumsVolume: volumeSchema,
  recordingOffsetMs: z.int(),
});

export type SongPreferences = z.infer<typeof songPreferencesSchema>;
export type StemVolumes = SongPreferences['volumes'];

/** Keyed by storage key. */
export const songPreferencesDefinition = defineKeyedStore({
  name: 'song-preferences',
  label: 'song settings',
  version: 2,
  valueSchema: songPreferencesSchema,
  maxEntryCount: LIBRARY_LIMITS.itemCount,
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: z.object({ songs: z.array(songPreferencesSchema.extend({ storageKey: z.string() })) }),
      migrateState: ({ songs }) => songs.map(({ storageKey, ...value }) => ({ key: storageKey, value })).reverse(),
    }),
  ],
});
