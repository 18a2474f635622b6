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

  await page.goto('/play/lesson/grooves-2');
  await getButton(page, 'Play').waitFor();
  await captureScreen('lesson-groove');

  await startKitReplay(page, { offsetMs: 30, offsetLane: 'kick', jitterMs: 10 });
  await captureScreen('lesson-kit');

  await getButton(page, 'Play').click();
  await getButton(page, 'Retry').waitFor({ timeout: 90_000 });
  await page.waitForTimeout(1000);
  await captureScreen('lesson-results');
});

defineScreenshotTour('course', async (page, captureScreen) => {
  await seedProgress(page, 37);
  await page.goto('/lessons');
  await getButton(page, 'Basics').waitFor();
  await captureScreen('course-map');

  await getButton(page, 'Flams and rolls unit').click();
  await captureScreen('course-locked-unit');

  await getButton(page, 'Basics').click();
  await captureScreen('basics-grip');
  await page.getByRole('radio', { name: 'Posture' }).click();
  await captureScreen('basics-posture');
  await page.getByRole('radio', { name: 'Counting' }).click();
  await captureScreen('basics-counting');

  await page.goto('/play/lesson/charts-4');
  await getButton(page, 'Play').waitFor();
  await captureScreen('lesson-chart');

  await page.goto('/play/lesson/snare-7?tempoLevel=3');
  await getButton(page, 'Practice options').click();
  await captureScreen('lesson-tempo-levels');
  await getButton(page, 'Close').click();
  await startKitReplay(page, { jitterMs: 10 });
  await getButton(page, 'Play').click();
  await getButton(page, 'Retry').waitFor({ timeout: 90_000 });
  await captureScreen('lesson-medal');
});

defineScreenshotTour('reading drill', async (page, captureScreen) => {
  await page.goto('/play/drill?level=13');
  await getButton(page, 'Play').waitFor();
  await captureScreen('drill');

  await getButton(page, 'Practice options').click();
  await captureScreen('drill-options');
  await getButton(page, 'Close').click();

  await startKitReplay(page, { jitterMs: 10 });
  await captureScreen('drill-kit');
  await getButton(page, 'Play').click();
  await getButton(page, 'Next line').waitFor({ timeout: 90_000 });
  await captureScreen('drill-results');
});
