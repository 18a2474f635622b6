import type { Page } from '@playwright/test';

import { seedStore } from './preview-test';
import { getStoreStates } from '../../test/support/progress-state';
import { simulatePracticeMonth } from '../../test/support/simulate-practice';

/** Seeds a month of practice that ends today, in which the first `passedLessonCount` lessons were passed. */
export async function seedProgress(page: Page, passedLessonCount?: number) {
  const storeStates = getStoreStates(simulatePracticeMonth(new Date(), passedLessonCount));
  for (const [name, state] of Object.entries(storeStates)) await seedStore(page, name, state);
}
