import { z } from 'zod';

import { defineStore } from '../store-definition';

const activitySchema = z.object({
  title: z.string(),
  /** For example "Sheet music · bars 3–4 · 80 %". */
  subtitle: z.string(),
  /** The route that reopens the activity. */
  path: z.string(),
});

export type ResumeActivity = z.infer<typeof activitySchema>;

export const resumeDefinition = defineStore({
  name: 'resume',
  label: 'last activity',
  version: 1,
  schema: z.object({ activity: activitySchema.nullable() }),
  initialState: { activity: null },
});
