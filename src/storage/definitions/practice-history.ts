import { historySchema, INITIAL_HISTORY } from '@/lib/progress/history';

import { defineStore } from '../store-definition';

export const practiceHistoryDefinition = defineStore({
  name: 'practice-history',
  label: 'practice history',
  version: 1,
  schema: historySchema,
  initialState: INITIAL_HISTORY,
});
