import type { Page } from '@playwright/test';

import { addStarterSongs } from '../support/library';
import { getButton } from '../support/preview-test';
import { seedFirstLesson, seedProgress } from '../support/progress';
import { defineScreenshotTour } from '../support/screenshots';

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

defineScreenshotTour('progress on the first day', async (page, captureScreen) => {
  await page.goto('/progress');
  await getButton(page, 'Start a lesson').waitFor();
  await captureScreen('progress-first-day');
});

defineScreenshotTour('progress after one lesson', async (page, captureScreen) => {
  await seedFirstLesson(page);
  await page.goto('/progress');
  await scrollToHeading(page, 'Trends');
  await captureScreen('progress-one-lesson');
});

defineScreenshotTour('progress after a month', async (page, captureScreen) => {
  await seedProgress(page);
  await addStarterSongs(page);
  await page.goto('/progress');
  await page.getByText('4-day streak').waitFor();
  await captureScreen('progress');

  await page.getByRole('radio', { name: 'Month' }).click();
  await scrollToHeading(page, 'Trends');
  await captureScreen('progress-month');

  await scrollToHeading(page, 'Recent runs');
  await captureScreen('progress-lists');
});

defineScreenshotTour('achievements', async (page, captureScreen) => {
  await seedProgress(page);
  await page.goto('/achievements');
  await page.getByText('First notes').waitFor();
  await captureScreen('achievements');
});
