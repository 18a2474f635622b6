import { plugKit } from '../support/kit';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';

defineScreenshotTour('home', async (page, captureScreen) => {
  await page.goto('/');
  await getButton(page, 'Set up my kit').waitFor();
  await captureScreen('home-first-launch');

  await plugKit(page);
  await captureScreen('home-kit');

  await page.goto('/no-such-page');
  await getButton(page, 'Go to Home').waitFor();
  await captureScreen('not-found');
});
