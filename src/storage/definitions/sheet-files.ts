import { z } from 'zod';

import { LIBRARY_LIMITS } from '@/lib/library/library-item';
import { LANE_IDS } from '@/lib/score/lanes';
import { loopSchema } from '@/lib/score/loop-schema';

import { defineKeyedStore, defineMigration } from '../store-definition';

export const MAX_SAVED_LOOP_COUNT = 50;
export const MAX_LOOP_NAME_LENGTH = 40;

const savedLoopSchema = z.object({ name: z.string().min(1).max(MAX_LOOP_NAME_LENGTH), loop: loopSchema });
const trackMixSchema = z.object({ volume: z.int().min(0).max(100), isMuted: z.boolean() });

const version1FileSchema = z.object({
  barIndex: z.int().min(0),
  rate: z.number().positive(),
  loop: loopSchema.nullable(),
  partIndex: z.int().min(0),
  /** Indexed like `Score.backingTracks`. */
  trackMixes: z.array(trackMixSchema),
  /** The speed trainer's record, in percent of the written tempo. */
  bestCleanTempo: z.number().nullable(),
});

const sheetFileSchema = version1FileSchema.extend({
  /** `loop` and `rate` came from "Practise weakest bars". */
  isLoopSuggested: z.boolean(),
  /** In playing order, with one entry per loop. */
  savedLoops: z.array(savedLoopSchema).max(MAX_SAVED_LOOP_COUNT),
  /** The lanes that the app plays instead of the user. */
  automaticLanes: z.array(z.enum(LANE_IDS)).max(LANE_IDS.length),
});

export type SavedLoop = z.infer<typeof savedLoopSchema>;
export type TrackMix = z.infer<typeof trackMixSchema>;
export type SheetFile = z.infer<typeof sheetFileSchema>;

/** Keyed by storage key. */
export const sheetFilesDefinition = defineKeyedStore({
  name: 'sheet-files',
  label: 'sheet music positions',
  version: 2,
  valueSchema: sheetFileSchema,
  maxEntryCount: LIBRARY_LIMITS.itemCount,
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: z.object({
        files: z.array(version1FileSchema.extend({ storageKey: z.string() })),
      }),
      migrateState: ({ files }) =>
        files
          .map(({ storageKey, ...value }) => ({
            key: storageKey,
            value: { ...value, isLoopSuggested: false, savedLoops: [], automaticLanes: [] },
          }))
          .reverse(),
    }),
  ],
});
