import { z } from 'zod';

import { defineStore } from '../store-definition';

const songProgressSchema = z.object({
  /** The item's id at its latest run. */
  itemId: z.string(),
  /** A chart difficulty, or the name of a drum part in sheet music. */
  difficulty: z.string(),
  bestScore: z.int().min(0),
  bestAccuracy: z.number().min(0).max(1),
  maxCombo: z.int().min(0),
  playCount: z.int().min(0),
  lastPlayedAt: z.iso.datetime(),
  isStepModeCompleted: z.boolean(),
});

export type SongProgress = z.infer<typeof songProgressSchema>;

export const songProgressDefinition = defineStore({
  name: 'song-progress',
  label: 'best scores',
  version: 1,
  // Each list has one entry per difficulty, the most recently played first.
  schema: z.object({ progressByStorageKey: z.record(z.string(), z.array(songProgressSchema)) }),
  initialState: { progressByStorageKey: {} },
});
