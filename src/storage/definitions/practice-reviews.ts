import { INITIAL_REVIEWS, practiceReviewsSchema } from '@/lib/plan/practice-reviews';

import { defineStore } from '../store-definition';

export const practiceReviewsDefinition = defineStore({
  name: 'practice-reviews',
  label: 'practice schedule',
  version: 1,
  schema: practiceReviewsSchema,
  initialState: INITIAL_REVIEWS,
});
