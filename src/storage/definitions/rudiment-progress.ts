import { INITIAL_RUDIMENT_PROGRESS, rudimentProgressSchema } from '@/lib/progress/rudiment-progress';

import { defineMigration, defineStore } from '../store-definition';

export const rudimentProgressDefinition = defineStore({
  name: 'rudiment-progress',
  label: 'rudiment progress',
  version: 2,
  schema: rudimentProgressSchema,
  initialState: INITIAL_RUDIMENT_PROGRESS,
  migrations: [
    defineMigration({
      fromVersion: 1,
      // Parsing strips the `name` that version 1 kept beside each `rudimentId`.
      schema: rudimentProgressSchema.omit({ lastRunNumber: true }),
      migrateState: (progress) => ({ ...progress, lastRunNumber: 0 }),
    }),
  ],
});
