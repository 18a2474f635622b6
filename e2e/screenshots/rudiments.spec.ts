import { startKitReplay } from '../support/kit';
import { getButton } from '../support/preview-test';
import { seedProgress } from '../support/progress';
import { defineScreenshotTour } from '../support/screenshots';

defineScreenshotTour('rudiments', async (page, captureScreen) => {
  await seedProgress(page);
  await page.goto('/rudiments');
  await getButton(page, 'Single Stroke Roll').waitFor();
  await captureScreen('rudiment-list');

  await page.getByLabel('Search rudiments').fill('polka');
  await captureScreen('rudiment-no-matches');

  await page.getByLabel('Search rudiments').fill('flam accent');
  await getButton(page, 'Flam Accent').click();
  await page.getByRole('radio', { name: 'Snare Pad' }).click();
  await captureScreen('rudiment-pad');

  await getButton(page, 'Options').click();
  await captureScreen('rudiment-options');
  await getButton(page, 'Close').click();

  await page.getByLabel('Speed trainer', { exact: true }).click();
  await captureScreen('rudiment-trainer');
  await getButton(page, 'Close').click();

  await page.getByRole('radio', { name: 'Sticks' }).click();
  await startKitReplay(page, { jitterMs: 20 });
  await getButton(page, 'Play').click();
  await page.waitForTimeout(6000);
  await captureScreen('rudiment-sticks');

  await getButton(page, 'Pause').click();
  await captureScreen('rudiment-paused');

  await getButton(page, 'Finish').click();
  await captureScreen('rudiment-results');
});
