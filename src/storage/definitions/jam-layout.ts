import { jamLayoutSchema } from '@/lib/jam/jam-layout';

import { defineMigration, defineStore } from '../store-definition';

export const jamLayoutDefinition = defineStore({
  name: 'jam-layout',
  label: 'Jam layout',
  version: 2,
  schema: jamLayoutSchema,
  initialState: { id: 'standard', pads: [], padEdits: [] },
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: jamLayoutSchema.omit({ padEdits: true }),
      migrateState: (layout) => ({ ...layout, padEdits: [] }),
    }),
  ],
});
