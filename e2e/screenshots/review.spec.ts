import { buildPatternMidi } from '../../test/support/build-pattern-midi';
import { hitKit, startKitReplay } from '../support/kit';
import { addLibraryFiles, openLibraryItem } from '../support/library';
import { getButton } from '../support/preview-test';
import { seedProgress } from '../support/progress';
import { defineScreenshotTour } from '../support/screenshots';

const ROWS = { hihat: 'xxxxxxxo', snare: '--x--gx-', kick: 'x--xx---' };

defineScreenshotTour('review', async (page, captureScreen) => {
  await seedProgress(page);
  await addLibraryFiles(page, { 'Open Road.mid': buildPatternMidi({ bpm: 140, rows: ROWS, barCount: 8 }) });
  await openLibraryItem(page, 'sheet', 'Open Road');
  await startKitReplay(page, { jitterMs: 45, offsetMs: 45, offsetLane: 'kick' });
  await getButton(page, 'Play').click();
  await page.waitForTimeout(4000);
  await hitKit(page, 'tom1');
  await getButton(page, 'Review this take').waitFor();
  await captureScreen('review-results');

  await getButton(page, 'Review this take').click();
  await page.getByRole('button', { name: /^Practise bars/ }).waitFor();
  await captureScreen('review');

  await page
    .getByLabel('Sheet music', { exact: true })
    .last()
    .click({ position: { x: 240, y: 90 } });
  await page.getByRole('switch', { name: 'Star this take' }).click();
  await page.getByText(/^Starred\./).waitFor();
  await page.screenshot({ path: 'screenshots/review-selected.png' });

  await page.goto('/progress');
  await getButton(page, 'Starred: Open Road').waitFor();
  await page.getByRole('heading', { name: 'Saved takes' }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen('progress-takes');
});

defineScreenshotTour(
  'review of a rudiment',
  async (page, captureScreen) => {
    await page.goto('/play/rudiment/16');
    await startKitReplay(page, { jitterMs: 50 });
    await getButton(page, 'Play').click();
    await page.waitForTimeout(14_000);
    await getButton(page, 'Pause').click();
    await captureScreen('rudiment-strength');

    await getButton(page, 'Finish').click();
    await getButton(page, 'Review this take').click();
    await page.getByRole('radio', { name: 'Mine' }).waitFor();
    await captureScreen('review-rudiment');
  },
  { useKitSounds: true },
);
