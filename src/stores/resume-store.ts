import { z } from 'zod';

import { createPersistentStore } from '@/storage/persistent-store';

const activitySchema = z.object({
  title: z.string(),
  /** For example "Sheet music · bars 3–4 · 80 %". */
  subtitle: z.string(),
  /** The route that reopens the activity. */
  path: z.string(),
});

export type ResumeActivity = z.infer<typeof activitySchema>;

export const useResumeStore = createPersistentStore({
  name: 'resume',
  version: 1,
  schema: z.object({ activity: activitySchema.nullable() }),
  initialState: { activity: null },
});

/** Sets what the resume bar offers. */
export function setResumeActivity(activity: ResumeActivity): void {
  useResumeStore.setState({ activity });
}
