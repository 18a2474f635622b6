import { subDays } from 'date-fns/subDays';

import { getDayKey } from '@/lib/progress/calendar-days';

import { buildPatternMidi } from '../../test/support/build-pattern-midi';
import { hitKit, setKitSwitch, startKitReplay, stopKitReplay } from '../support/kit';
import { addLibraryFiles, openLibraryItem } from '../support/library';
import { getButton, seedStore } from '../support/preview-test';
import { seedProgress } from '../support/progress';
import { defineScreenshotTour } from '../support/screenshots';

const ROWS = { hihat: 'xxxxxxxo', snare: '--x--gx-', kick: 'x--xx---' };

function createParadiddleHistory() {
  const days = [0.64, 0.72, 0.7, 0.85, 0.91, 0.94].map((accuracy, index) => {
    const tempo = 80 + 4 * index;
    return {
      date: getDayKey(subDays(new Date(), 16 - 3 * index)),
      bestRun: { accuracy, tempo },
      cleanTempo: accuracy >= 0.9 ? tempo : null,
    };
  });
  return { activity: { kind: 'rudiment', rudimentId: 16 }, part: null, days };
}

defineScreenshotTour('review', async (page, captureScreen) => {
  await seedProgress(page);
  await seedStore(page, 'piece-history', [{ key: 'rudiment/16', value: createParadiddleHistory() }]);
  await addLibraryFiles(page, { 'Open Road.mid': buildPatternMidi({ bpm: 140, rows: ROWS, barCount: 8 }) });
  await openLibraryItem(page, 'sheet', 'Open Road');
  await startKitReplay(page, { jitterMs: 45, offsetMs: 45, offsetLane: 'kick' });
  await getButton(page, 'Play').click();
  await page.waitForTimeout(4000);
  await hitKit(page, 'tom1');
  await stopKitReplay(page);
  await page.waitForTimeout(600);
  await setKitSwitch(page, 'Replay notes', true);
  await getButton(page, 'Review this take').waitFor();
  await captureScreen('review-results');

  await getButton(page, 'Review this take').click();
  await page.getByRole('button', { name: /^Practise bars/ }).waitFor();
  await page
    .getByLabel('Sheet music', { exact: true })
    .last()
    .click({ position: { x: 245, y: 141 } });
  await page.getByText(/ · Velocity \d+$/).waitFor();
  await captureScreen('review');

  await page.getByRole('switch', { name: 'Star this take' }).click();
  await page.getByText(/^Starred\./).waitFor();

  await page.goto('/progress');
  await getButton(page, 'Starred: Open Road').waitFor();
  await captureScreen('progress-takes', page.getByRole('heading', { name: 'Saved takes' }));

  await getButton(page, 'Single Paradiddle by date').click();
  await captureScreen('progress-piece');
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
