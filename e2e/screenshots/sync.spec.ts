import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';
import { moveCursor, openScoreWithRecording } from '../support/sync';

defineScreenshotTour('attaching a recording', async (page, captureScreen) => {
  await openScoreWithRecording(page);
  await getButton(page, 'Attach').waitFor();
  await captureScreen('sync-suggestion');

  await getButton(page, 'Options').click();
  await getButton(page, 'Attach a recording').click();
  await page.getByText('Same name as the score').waitFor();
  await captureScreen('sync-picker');

  await page.getByText('Backbeat.wav', { exact: true }).click();
  await moveCursor(page, 940);
  await captureScreen('sync-first-bar');

  await getButton(page, 'Place bar 1 here').click();
  await page.getByText('Synced at 1.00 s').waitFor();
  await moveCursor(page, 2030);
  await getButton(page, 'Place bar 2 here').click();
  await page.getByText('Synced at 3.08 s').waitFor();
  await moveCursor(page, 400);
  await captureScreen('sync-points');

  await getButton(page, 'Close player').last().click();
  await getButton(page, 'Options').click();
  await captureScreen('sync-options');
});
