import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';

/** Runs in the page and makes listing the stored keys fail. */
function breakStorage() {
  Storage.prototype.key = () => {
    throw new Error('storage is unavailable');
  };
}

defineScreenshotTour('storage faults', async (page, captureScreen) => {
  await page.goto('/settings');
  await getButton(page, 'View log').waitFor();
  await page.evaluate(breakStorage);
  await getButton(page, 'View log').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen('log-failed');

  await page.addInitScript(breakStorage);
  await page.goto('/');
  await getButton(page, 'Try again').waitFor();
  await captureScreen('start-failed');
});
