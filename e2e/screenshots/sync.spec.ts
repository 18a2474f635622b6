import { addLibraryFiles, openLibraryItem } from '../support/library';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';
import { buildBackbeatScore, moveCursor, openScoreWithRecording } from '../support/sync';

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

  await getButton(page, 'Play').last().click();
  await page.getByText('Tap on beat 1', { exact: true }).waitFor();
  await captureScreen('sync-tapping');

  await getButton(page, 'Change recording').click();
  await captureScreen('sync-change-recording');

  await getButton(page, 'Close').last().click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Options').click();
  await captureScreen('sync-options');
});

defineScreenshotTour('attaching a recording without audio files', async (page, captureScreen) => {
  await addLibraryFiles(page, { 'Backbeat.mid': buildBackbeatScore() });
  await openLibraryItem(page, 'sheet', 'Backbeat');
  await getButton(page, 'Options').click();
  await getButton(page, 'Attach a recording').click();
  await page.getByText('No audio files yet').waitFor();
  await captureScreen('sync-picker-empty');
});
