import { z } from 'zod';

import { createPersistentStore } from '@/storage/persistent-store';

export const MIN_BPM = 30;
export const MAX_BPM = 240;
const DEFAULT_BPM = 70;

const rudimentOptionsSchema = z.object({
  view: z.enum(['pad', 'sticks']),
  isMetronomeEnabled: z.boolean(),
  isPatternAudible: z.boolean(),
  isLeftLead: z.boolean(),
  /** The last tempo of each rudiment, by id. */
  tempos: z.record(z.string(), z.int().min(MIN_BPM).max(MAX_BPM)),
});

export const useRudimentOptionsStore = createPersistentStore({
  name: 'rudiment-options',
  version: 1,
  schema: rudimentOptionsSchema,
  initialState: { view: 'sticks', isMetronomeEnabled: true, isPatternAudible: true, isLeftLead: false, tempos: {} },
});

export function updateRudimentOptions(changes: Partial<z.infer<typeof rudimentOptionsSchema>>): void {
  useRudimentOptionsStore.setState(changes);
}

export function getLastBpm(rudimentId: number): number {
  return useRudimentOptionsStore.getState().tempos[rudimentId] ?? DEFAULT_BPM;
}

export function setLastBpm(rudimentId: number, bpm: number): void {
  useRudimentOptionsStore.setState(({ tempos }) => ({ tempos: { ...tempos, [rudimentId]: bpm } }));
}
