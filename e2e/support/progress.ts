import type { Page } from '@playwright/test';

import { applyLessonRun } from '@/lib/progress/apply-runs';
import type { ProgressState } from '@/lib/progress/progress-state';

import { seedStore } from './preview-test';
import { createRunResult, getStoreStates, INITIAL_PROGRESS } from '../../test/support/progress-state';
import { simulatePracticeMonth } from '../../test/support/simulate-practice';

async function seedProgressState(page: Page, progress: ProgressState) {
  for (const [name, state] of Object.entries(getStoreStates(progress))) await seedStore(page, name, state);
}

/** Seeds a month of practice that ends today, in which the first `passedLessonCount` lessons were passed. */
export function seedProgress(page: Page, passedLessonCount?: number) {
  return seedProgressState(page, simulatePracticeMonth(new Date(), passedLessonCount));
}

/** Seeds one three-star run of the first lesson. */
export function seedFirstLesson(page: Page) {
  const lesson = { id: 'hihat-1', title: 'Lesson 1' };
  return seedProgressState(page, applyLessonRun(INITIAL_PROGRESS, lesson, createRunResult(), new Date()));
}
