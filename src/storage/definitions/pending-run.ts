import { z } from 'zod';

import { runRecordSchema } from '@/lib/progress/run-record';

import { defineStore } from '../store-definition';

/** The paused run, which the next launch records if the app is killed before the run ends. */
export const pendingRunDefinition = defineStore({
  name: 'pending-run',
  label: 'paused run',
  version: 1,
  isLocal: true,
  schema: z.object({ run: runRecordSchema.nullable() }),
  initialState: { run: null },
});
