import { z } from 'zod';

import { jamLayoutSchema, PRESET_IDS } from '@/lib/jam/jam-layout';

import { defineMigration, defineStore } from '../store-definition';
import { readVersion1IsLeftHanded } from './version-1-handedness';

export const jamLayoutDefinition = defineStore({
  name: 'jam-layout',
  label: 'Jam layout',
  version: 2,
  schema: jamLayoutSchema,
  initialState: { id: 'standard', pads: [], padEdits: [] },
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: jamLayoutSchema.omit({ padEdits: true }).extend({ id: z.enum([...PRESET_IDS, 'leftHanded']) }),
      migrateState: ({ id, pads, ...layout }, readOtherState) => {
        // A left-handed player's own pads are stored mirrored, so that they stay where they were on screen.
        const isLeftHanded = id === 'leftHanded' || readVersion1IsLeftHanded(readOtherState);
        return {
          ...layout,
          id: id === 'leftHanded' ? 'standard' : id,
          pads: isLeftHanded ? pads.map((pad) => ({ ...pad, x: 1 - pad.x })) : pads,
          padEdits: [],
        };
      },
    }),
  ],
});
