import { z } from 'zod';

import { defineMigration, defineStore } from '../store-definition';
import { readVersion1IsLeftHanded } from './version-1-handedness';

export const MIN_BPM = 30;
export const MAX_BPM = 240;
const rudimentOptionsSchema = z.object({
  view: z.enum(['pad', 'sticks']),
  isMetronomeEnabled: z.boolean(),
  isPatternAudible: z.boolean(),
  /** Leads with the other hand than the left-handed setting gives. */
  areHandsSwapped: z.boolean(),
  /** The last tempo of each rudiment, by id. */
  tempos: z.record(z.string(), z.int().min(MIN_BPM).max(MAX_BPM)),
});

export type RudimentOptions = z.infer<typeof rudimentOptionsSchema>;

export const rudimentOptionsDefinition = defineStore({
  name: 'rudiment-options',
  label: 'rudiment settings',
  version: 2,
  schema: rudimentOptionsSchema,
  initialState: {
    view: 'sticks',
    isMetronomeEnabled: true,
    isPatternAudible: true,
    areHandsSwapped: false,
    tempos: {},
  },
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: rudimentOptionsSchema.omit({ areHandsSwapped: true }).extend({ isLeftLead: z.boolean() }),
      migrateState: ({ isLeftLead, ...options }, readOtherState) => ({
        ...options,
        areHandsSwapped: isLeftLead && !readVersion1IsLeftHanded(readOtherState),
      }),
    }),
  ],
});
