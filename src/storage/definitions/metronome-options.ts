import { z } from 'zod';

import { defineStore } from '../store-definition';

export const MAX_CYCLE_BAR_COUNT = 8;

const barCountSchema = z.int().min(1).max(MAX_CYCLE_BAR_COUNT);

const metronomeOptionsSchema = z.object({
  metronomeSubdivision: z.int().min(1).max(4),
  silentBars: z.object({ audibleCount: barCountSchema, silentCount: barCountSchema }).nullable(),
});

export type MetronomeOptions = z.infer<typeof metronomeOptionsSchema>;

export const metronomeOptionsDefinition = defineStore({
  name: 'metronome-options',
  label: 'metronome settings',
  version: 1,
  schema: metronomeOptionsSchema,
  initialState: { metronomeSubdivision: 1, silentBars: null },
});
