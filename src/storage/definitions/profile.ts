import { z } from 'zod';

import { INITIAL_DRILL_PROGRESS } from '@/lib/progress/drill-progress';
import { MEDAL_ACCURACY } from '@/lib/progress/lesson-rewards';
import { INITIAL_PROFILE, lessonProgressSchema, profileSchema } from '@/lib/progress/profile';

import { defineMigration, defineStore } from '../store-definition';

export const profileDefinition = defineStore({
  name: 'profile',
  label: 'level and lessons',
  version: 2,
  schema: profileSchema,
  initialState: INITIAL_PROFILE,
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: profileSchema
        .omit({ drills: true })
        .extend({ lessons: z.record(z.string(), lessonProgressSchema.omit({ medalCount: true })) }),
      migrateState: (profile) => ({
        ...profile,
        // Every best of version 1 was played at tempo level 1.
        lessons: Object.fromEntries(
          Object.entries(profile.lessons).map(([lessonId, lesson]) => [
            lessonId,
            { ...lesson, medalCount: lesson.bestAccuracy >= MEDAL_ACCURACY ? 1 : 0 },
          ]),
        ),
        drills: INITIAL_DRILL_PROGRESS,
      }),
    }),
  ],
});
