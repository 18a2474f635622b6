import { buildGrooveChart } from '../../test/support/library-files';
import { hitKit, plugKit, startKitReplay, stopKitReplay, unplugKit } from '../support/kit';
import { addLibraryFiles, addStarterSongs, openLibraryItem } from '../support/library';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';

const LONG_TITLE = 'The Extraordinarily Long Ballad of the Left-Handed Drummer (Live at the Village Hall)';

defineScreenshotTour('rhythm game with a starter song', async (page, captureScreen) => {
  await addStarterSongs(page);
  await openLibraryItem(page, 'chart', 'Night Drive');
  await getButton(page, 'Play now').waitFor();
  await getButton(page, 'Cancel loading audio').waitFor({ state: 'hidden' });
  await page.getByRole('radio', { name: 'Hard' }).click();
  await captureScreen('game-setup');

  await startKitReplay(page, { jitterMs: 40 });
  await getButton(page, 'Play now').click();
  await page.getByLabel(/^Multiplier: [2-4]/).waitFor();
  await captureScreen('game-kit');
  await stopKitReplay(page);
  await page.getByLabel(/: play /).waitFor();
  await captureScreen('game-gesture-hint');

  await getButton(page, 'Pause').click();
  await captureScreen('game-paused');
  await getButton(page, 'Quit').click();
  await unplugKit(page);

  await getButton(page, 'Practise').click();
  await page.getByRole('slider', { name: 'Tempo' }).click({ position: { x: 120, y: 22 } });
  await captureScreen('game-practise');
});

defineScreenshotTour('rhythm game with a chart that has no audio', async (page, captureScreen) => {
  await addLibraryFiles(page, {
    'Ballad/notes.chart': buildGrooveChart({ noteCount: 48 }),
    'Ballad/song.ini': `[song]\nname = ${LONG_TITLE}\nartist = The Paradiddles\nalbum = Rudimentary\nyear = 2021\n`,
  });
  await openLibraryItem(page, 'chart', LONG_TITLE);
  await startKitReplay(page, { jitterMs: 40 });
  await getButton(page, 'Play now').click();
  await page.getByLabel(/^Multiplier: [3-4]/).waitFor();
  await stopKitReplay(page);
  await getButton(page, 'Done').waitFor();
  await unplugKit(page);
  await captureScreen('game-results');

  await getButton(page, 'Done').click();
  await page.getByRole('switch', { name: 'Note-by-note' }).click();
  await captureScreen('game-setup-no-audio');

  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').waitFor();
  await captureScreen('game-note-by-note');
});

defineScreenshotTour('rhythm game at a lower speed', async (page, captureScreen) => {
  await addLibraryFiles(page, { 'Groove/notes.chart': buildGrooveChart({ noteCount: 12 }) });
  await openLibraryItem(page, 'chart', 'Groove');
  await getButton(page, 'Decrease speed').click();
  await captureScreen('game-setup-slowed');
  await startKitReplay(page);
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').click();
  await captureScreen('game-paused-slowed');
  await getButton(page, 'Restart').click();
  await getButton(page, 'Done').waitFor();
  await captureScreen('game-results-slowed');
});

defineScreenshotTour('rhythm game lanes', async (page, captureScreen) => {
  await addStarterSongs(page);
  await openLibraryItem(page, 'chart', 'Night Drive');
  await page.getByRole('radio', { name: 'Expert' }).click();
  await page.getByRole('switch', { name: 'Note-by-note' }).click();
  await captureScreen('game-lanes-setup');

  await page.getByRole('switch', { name: 'Four wide lanes' }).click();
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').waitFor();
  await captureScreen('game-lanes-wide');
  await getButton(page, 'Pause').click();
  await getButton(page, 'Quit').click();

  await page.getByRole('switch', { name: 'Automatic kick' }).click();
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').waitFor();
  await captureScreen('game-lanes-automatic-kick');
  await getButton(page, 'Pause').click();
  await getButton(page, 'Quit').click();
  await page.getByRole('switch', { name: 'Automatic kick' }).click();

  await plugKit(page);
  await page.getByRole('switch', { name: 'Kick as a bar' }).click();
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').waitFor();
  await captureScreen('game-lanes-kick-bar');
});

defineScreenshotTour('rhythm game on touch pads', async (page, captureScreen) => {
  // At this tempo the count-in outlasts a capture.
  await addLibraryFiles(page, { 'Slow/notes.chart': buildGrooveChart({ bpm: 30, noteCount: 400 }) });
  await openLibraryItem(page, 'chart', 'Slow');
  for (let count = 0; count < 12; count++) await getButton(page, 'Decrease speed').click();
  await getButton(page, 'Play').click();
  await page.getByLabel(/^Count-in/).waitFor();
  await captureScreen('game-count-in');
  await page.getByLabel('Current accuracy: 0 %').waitFor();
  await captureScreen('game-pads');
});

defineScreenshotTour('rhythm game with a kit that lacks a pad', async (page, captureScreen) => {
  await page.goto('/kit/check');
  await plugKit(page);
  await page.getByText('Play the kick').waitFor();
  await hitKit(page, 'kick');
  await page.getByText('Hit the snare').waitFor();
  while (await getButton(page, 'Skip').isVisible()) {
    const missingButton = getButton(page, /^I have no (tom 2|ride)/);
    await ((await missingButton.isVisible()) ? missingButton : getButton(page, 'Skip')).click();
  }
  await addStarterSongs(page);
  await openLibraryItem(page, 'chart', 'Night Drive');
  await plugKit(page);
  await page.getByRole('switch', { name: 'Note-by-note' }).click();
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').waitFor();
  await captureScreen('game-lanes-missing-pads');
});
