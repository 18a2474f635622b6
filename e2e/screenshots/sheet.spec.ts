import { buildMidiFile } from '@/lib/formats/midi/build-midi-file';

import { createEighths } from '../../test/support/midi-fixtures';
import { startKitReplay, unplugKit } from '../support/kit';
import { addLibraryFiles, addStarterSongs, openLibraryItem } from '../support/library';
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

  await page.getByRole('switch', { name: 'Sight-reading' }).click();
  await page.getByRole('switch', { name: 'Step mode' }).click();
  await getButton(page, 'Show controls').waitFor();
  await captureScreen('sheet-step-sight-reading');
  await getButton(page, 'Pause').click();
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

defineScreenshotTour('MIDI choices', async (page, captureScreen) => {
  const fill = createEighths('38 38 48 48 45 45 43 36 4', { channel: 0, durationTicks: 240 });
  const melody = createEighths('72 74 76 79', { channel: 1, durationTicks: 240 });
  const cowbell = createEighths('56 - 56');
  const tracks = [fill, melody, cowbell].map((events, index) => ({ name: `Instrument ${index + 1}`, events }));
  await addLibraryFiles(page, { 'Groove Pack/Fill 01.mid': buildMidiFile(tracks) });
  await page.getByRole('button', { name: /^Fill 01/ }).click();
  await getButton(page, 'Find the drums').click();
  await page.getByRole('radio', { name: 'Instrument 1' }).waitFor();
  await captureScreen('sheet-find-drums');

  await page.getByRole('radio', { name: 'Instrument 1' }).click();
  await getButton(page, 'Options').click();
  await getButton(page, 'Note map').click();
  await page.getByRole('switch', { name: 'Use for the whole folder' }).click();
  await captureScreen('sheet-note-map');
});
