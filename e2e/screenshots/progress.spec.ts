import type { Page } from '@playwright/test';

import { addStarterSongs } from '../support/library';
import { getButton } from '../support/preview-test';
import { seedFirstLesson, seedProgress } from '../support/progress';
import { defineScreenshotTour } from '../support/screenshots';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

defineScreenshotTour('progress on the first day', async (page, captureScreen) => {
  await page.goto('/progress');
  await getButton(page, 'Start a lesson').waitFor();
  await captureScreen('progress-first-day');
});

defineScreenshotTour('progress after one lesson', async (page, captureScreen) => {
  await seedFirstLesson(page);
  await page.goto('/progress');
  await captureScreen('progress-one-lesson', getHeading(page, 'Trends'));
});

defineScreenshotTour('progress after a month', async (page, captureScreen) => {
  await seedProgress(page);
  await addStarterSongs(page);
  await page.goto('/progress');
  await page.getByText('4-day streak').waitFor();
  await captureScreen('progress');

  await page.getByRole('radio', { name: 'Month' }).click();
  await captureScreen('progress-month', getHeading(page, 'Trends'));

  await captureScreen('progress-lists', getHeading(page, 'Recent runs'));
  await captureScreen('progress-timing', getHeading(page, 'Timing by drum'));
  await captureScreen('progress-pieces', getHeading(page, 'Piece by piece'));
});

defineScreenshotTour('achievements', async (page, captureScreen) => {
  await seedProgress(page);
  await page.goto('/achievements');
  await page.getByText('First notes').waitFor();
  await captureScreen('achievements');
});
