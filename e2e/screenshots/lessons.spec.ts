import { plugKit, startKitReplay, unplugKit } from '../support/kit';
import { getButton } from '../support/preview-test';
import { seedProgress } from '../support/progress';
import { defineScreenshotTour } from '../support/screenshots';

defineScreenshotTour('lesson map', async (page, captureScreen) => {
  await seedProgress(page, 25);
  await page.goto('/play/lesson/grooves-9');
  await getButton(page, 'See all lessons').waitFor();
  await captureScreen('lesson-locked');

  await getButton(page, 'See all lessons').click();
  await captureScreen('lesson-map');

  await getButton(page, 'Drum key').click();
  await captureScreen('lesson-drum-key');
});

defineScreenshotTour('lesson player', async (page, captureScreen) => {
  await seedProgress(page, 25);
  await page.goto('/play/lesson/hihat-1');
  await getButton(page, 'Play').waitFor();
  await captureScreen('lesson-first');

  await plugKit(page);
  await captureScreen('lesson-first-kit');
  await unplugKit(page);

  await getButton(page, 'Practice options').click();
  await captureScreen('lesson-options');
  await getButton(page, 'Close').click();

  await getButton(page, 'Close player').click();
  await captureScreen('home');

  await getButton(page, 'Start lesson').click();
  await captureScreen('lesson-groove');

  await startKitReplay(page, { offsetMs: 30, offsetLane: 'kick', jitterMs: 10 });
  await captureScreen('lesson-kit');

  await getButton(page, 'Play').click();
  await getButton(page, 'Retry').waitFor({ timeout: 90_000 });
  await page.waitForTimeout(1000);
  await captureScreen('lesson-results');
});
