import { z } from 'zod';

import { createPersistentStore } from '@/storage/persistent-store';

export const MAX_CYCLE_BAR_COUNT = 8;

const barCountSchema = z.int().min(1).max(MAX_CYCLE_BAR_COUNT);

const metronomeOptionsSchema = z.object({
  metronomeSubdivision: z.int().min(1).max(4),
  silentBars: z.object({ audibleCount: barCountSchema, silentCount: barCountSchema }).nullable(),
});

/** The state is a subset of `EngineSettings`, so a player spreads it into its session's settings. */
export const useMetronomeOptionsStore = createPersistentStore({
  name: 'metronome-options',
  version: 1,
  schema: metronomeOptionsSchema,
  initialState: { metronomeSubdivision: 1, silentBars: null },
});

export function updateMetronomeOptions(changes: Partial<z.infer<typeof metronomeOptionsSchema>>): void {
  useMetronomeOptionsStore.setState(changes);
}
