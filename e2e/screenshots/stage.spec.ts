import { plugKit, startKitReplay, stopKitReplay } from '../support/kit';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';
import { openLongPiece, openLoopedLesson } from '../support/stage';

defineScreenshotTour('stage of the sheet player', async (page, captureScreen) => {
  await openLongPiece(page);
  await captureScreen('stage-pads-stopped');
  await startKitReplay(page, { jitterMs: 30 });
  await captureScreen('stage-kit-stopped');

  await getButton(page, /^Skip to the drums/).click();
  await getButton(page, 'Play').click();
  await page.getByLabel(/^Combo: [1-9]/).waitFor();
  await captureScreen('stage-playing');
  await stopKitReplay(page);
  await page.getByLabel(/: play /).waitFor();
  await captureScreen('stage-gesture-hint');
  await getButton(page, 'Pause').click();
  await page.getByRole('radio', { name: 'Highway' }).click();
  await getButton(page, 'Play').click();
  await captureScreen('stage-highway');
  await getButton(page, 'Pause').click();
  await page.getByRole('radio', { name: 'Notation' }).click();

  await getButton(page, 'What you play').click();
  await page.getByRole('radio', { name: 'Hands only' }).click();
  await captureScreen('stage-what-you-play');
  await getButton(page, 'Close').click();

  await getButton(page, 'Loop').click();
  for (const name of ['Increase start on beat', 'Increase start on beat', 'Decrease end after beat'])
    await getButton(page, name).click();
  await page.getByRole('textbox', { name: 'Name this loop' }).fill('Verse pickup');
  await getButton(page, 'Save loop').click();
  await getButton(page, 'Verse pickup').click();
  await captureScreen('stage-saved-loops');
  await getButton(page, 'Close').click();
  await captureScreen('stage-beat-loop');

  // Step mode holds the playhead in the loop's last bar.
  await getButton(page, 'Verse pickup').click();
  await getButton(page, 'Loop Outro').click();
  const overview = page.getByLabel('Position in the piece');
  await overview.click({ position: { x: (await overview.boundingBox()).width - 2, y: 22 } });
  await page.getByRole('switch', { name: 'Step mode' }).click();
  await getButton(page, 'Show controls').waitFor();
  await captureScreen('stage-loop-end');
});

defineScreenshotTour('stage of a lesson and a rudiment', async (page, captureScreen) => {
  await openLoopedLesson(page);
  await plugKit(page);
  await captureScreen('stage-lesson-stopped');
  await startKitReplay(page);
  await getButton(page, 'Play').click();
  await page.getByLabel(/^Combo: [1-9]/).waitFor();
  await captureScreen('stage-lesson-playing');

  await page.goto('/play/rudiment/1');
  await page.getByRole('radio', { name: 'Snare Pad' }).click();
  await captureScreen('stage-rudiment-pad');
  await page.getByRole('radio', { name: 'Sticks' }).click();
  await startKitReplay(page);
  await getButton(page, 'Play').click();
  await page.getByLabel(/^On time: \d/).waitFor();
  await captureScreen('stage-rudiment-playing');
  await getButton(page, 'Pause').click();
  await captureScreen('stage-rudiment-paused');
});
