import { z } from 'zod';

import { LIBRARY_LIMITS } from '@/lib/library/library-item';

import { defineKeyedStore, defineMigration } from '../store-definition';

const trackMixSchema = z.object({ volume: z.int().min(0).max(100), isMuted: z.boolean() });

const sheetFileSchema = z.object({
  barIndex: z.int().min(0),
  rate: z.number().positive(),
  loop: z.object({ startBar: z.int(), endBar: z.int() }).nullable(),
  /** `loop` and `rate` came from "Practise weakest bars". */
  isLoopSuggested: z.boolean(),
  partIndex: z.int().min(0),
  /** Indexed like `Score.backingTracks`. */
  trackMixes: z.array(trackMixSchema),
  /** The speed trainer's record, in percent of the written tempo. */
  bestCleanTempo: z.number().nullable(),
});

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
        files: z.array(sheetFileSchema.omit({ isLoopSuggested: true }).extend({ storageKey: z.string() })),
      }),
      migrateState: ({ files }) =>
        files
          .map(({ storageKey, ...value }) => ({ key: storageKey, value: { ...value, isLoopSuggested: false } }))
          .reverse(),
    }),
  ],
});
