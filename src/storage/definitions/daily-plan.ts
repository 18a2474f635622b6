import { z } from 'zod';

import { planLengthSchema, planSchema } from '@/lib/plan/plan';

import { defineStore } from '../store-definition';

/** `plan` is stored from its first started or skipped step. Until then, the day's plan follows the progress. */
export const dailyPlanDefinition = defineStore({
  name: 'daily-plan',
  label: 'today’s plan',
  version: 1,
  schema: z.object({ lengthMinutes: planLengthSchema, plan: planSchema.nullable() }),
  initialState: { lengthMinutes: 10, plan: null },
});
