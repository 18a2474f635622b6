import { z } from 'zod';

import { defineStore } from '../store-definition';

export const lessonOptionsDefinition = defineStore({
  name: 'lesson-options',
  label: 'lesson settings',
  version: 1,
  schema: z.object({ listensFirst: z.boolean() }),
  initialState: { listensFirst: false },
});
