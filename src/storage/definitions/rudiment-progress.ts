import { INITIAL_RUDIMENT_PROGRESS, rudimentProgressSchema } from '@/lib/progress/rudiment-progress';

import { defineStore } from '../store-definition';

export const rudimentProgressDefinition = defineStore({
  name: 'rudiment-progress',
  label: 'rudiment progress',
  version: 1,
  schema: rudimentProgressSchema,
  initialState: INITIAL_RUDIMENT_PROGRESS,
});
