import { INITIAL_PROFILE, profileSchema } from '@/lib/progress/profile';

import { defineStore } from '../store-definition';

export const profileDefinition = defineStore({
  name: 'profile',
  label: 'level and lessons',
  version: 1,
  schema: profileSchema,
  initialState: INITIAL_PROFILE,
});
