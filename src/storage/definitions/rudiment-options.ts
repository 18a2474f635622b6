import { z } from 'zod';

import { defineStore } from '../store-definition';

export const MIN_BPM = 30;
export const MAX_BPM = 240;
const rudimentOptionsSchema = z.object({
  view: z.enum(['pad', 'sticks']),
  isMetronomeEnabled: z.boolean(),
  isPatternAudible: z.boolean(),
  isLeftLead: z.boolean(),
  /** The last tempo of each rudiment, by id. */
  tempos: z.record(z.string(), z.int().min(MIN_BPM).max(MAX_BPM)),
});

export type RudimentOptions = z.infer<typeof rudimentOptionsSchema>;

export const rudimentOptionsDefinition = defineStore({
  name: 'rudiment-options',
  label: 'rudiment settings',
  version: 1,
  schema: rudimentOptionsSchema,
  initialState: { view: 'sticks', isMetronomeEnabled: true, isPatternAudible: true, isLeftLead: false, tempos: {} },
});
