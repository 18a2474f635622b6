import { z } from 'zod';

import { takeSummarySchema } from '@/lib/takes/take';

import { defineStore } from '../store-definition';

/** Lists the takes, newest first. Their hits are in files, which a restored installation can lack. */
export const takesDefinition = defineStore({
  name: 'takes',
  label: 'list of takes',
  version: 1,
  schema: z.object({ takes: z.array(takeSummarySchema) }),
  initialState: { takes: [] },
});
