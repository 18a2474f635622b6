import type { Page } from '@playwright/test';

import type { ProgressState } from '@/lib/progress/progress-state';

import { seedStore } from './preview-test';
import { createLessonActivity } from '../../test/support/activities';
import { applyResult, createRunResult, INITIAL_PROGRESS, listProgressRecords } from '../../test/support/progress-state';
import { simulatePracticeMonth } from '../../test/support/simulate-practice';

export async function seedProgressState(page: Page, progress: ProgressState) {
  for (const { name, state, version } of listProgressRecords(progress)) await seedStore(page, name, state, version);
}

/** Seeds a month of practice that ends today, in which the first `passedLessonCount` lessons were passed. */
export function seedProgress(page: Page, passedLessonCount?: number) {
  return seedProgressState(page, simulatePracticeMonth(new Date(), passedLessonCount));
}

/** Seeds one three-star run of the first lesson. */
export function seedFirstLesson(page: Page) {
  return seedProgressState(page, applyResult(INITIAL_PROGRESS, createLessonActivity(), createRunResult(), new Date()));
}
