import { expect } from '@playwright/test';

import { createLessonActivity } from '../../test/support/activities';
import { applyResult, createRunResult, INITIAL_PROGRESS } from '../../test/support/progress-state';
import { startKitReplay } from '../support/kit';
import { getButton, test } from '../support/preview-test';
import { seedProgressState } from '../support/progress';

/** The warm-up lasts one minute. */
const STEP_TIMEOUT_MS = 150_000;

test('a student completes a five-minute plan and sees what improved', async ({ page }) => {
  await seedProgressState(page, applyResult(INITIAL_PROGRESS, createLessonActivity(), createRunResult(), new Date()));
  await page.goto('/');
  await startKitReplay(page);
  await getButton(page, 'See today’s plan').click();
  await page.getByRole('radio', { name: '5 min', exact: true }).click();
  await getButton(page, 'Skip Double Stroke Open Roll').click();
  await getButton(page, 'Skip Meet the staff').click();

  await getButton(page, 'Start plan').last().click();
  await getButton(page, 'Play').click();
  await getButton(page, 'Next step').click({ timeout: STEP_TIMEOUT_MS });
  await getButton(page, 'Play').click();
  await getButton(page, 'Finish plan').click({ timeout: STEP_TIMEOUT_MS });

  await expect(page.getByText('Best tempo 60 BPM', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Best score \d+ %$/)).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'See summary')).toBeVisible();
});
