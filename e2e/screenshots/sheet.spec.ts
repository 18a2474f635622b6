import { startKitReplay, unplugKit } from '../support/kit';
import { addStarterSongs, openLibraryItem } from '../support/library';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';

defineScreenshotTour('sheet player', async (page, captureScreen) => {
  await page.goto('/play/sheet/unknown');
  await getButton(page, 'Try again').waitFor();
  await captureScreen('sheet-missing');

  await addStarterSongs(page);
  await openLibraryItem(page, 'sheet', 'Night Drive (Medium pop rock)');
  await getButton(page, 'Play').waitFor();
  await captureScreen('sheet-pads');

  await page.getByRole('switch', { name: 'Step mode' }).click();
  await page.getByRole('switch', { name: 'Sight-reading' }).click();
  await captureScreen('sheet-step-sight-reading');
  await page.getByRole('switch', { name: 'Sight-reading' }).click();
  await page.getByRole('switch', { name: 'Step mode' }).click();

  await getButton(page, 'Options').click();
  await captureScreen('sheet-options');
  await getButton(page, 'Close').click();

  await getButton(page, 'Loop').click();
  await captureScreen('sheet-loop');
  for (const name of ['Increase first bar', 'Increase first bar', 'Increase last bar', 'Loop bars 3–4'])
    await getButton(page, name).click();

  await page.getByRole('radio', { name: 'Highway' }).click();
  await captureScreen('sheet-highway');
  await page.getByRole('radio', { name: 'Notation' }).click();

  await startKitReplay(page, { jitterMs: 40 });
  await getButton(page, 'Play').click();
  await page.getByText('Last pass').waitFor();
  await page.waitForTimeout(1500);
  await getButton(page, 'Pause').click();
  await captureScreen('sheet-kit');

  await getButton(page, 'Finish').click();
  await captureScreen('sheet-results');

  await getButton(page, 'Play again').click();
  await unplugKit(page);
  await captureScreen('sheet-kit-disconnected');
});
