import type { Page } from '@playwright/test';

import { addLibraryFiles, openLibraryItem } from './library';
import { encodeWav } from '../../scripts/lib/wav-file';
import { buildPatternMidi } from '../../test/support/build-pattern-midi';
import { createAudio, createBurstSignal } from '../../test/support/stretch-signals';

const FIRST_BEAT_MS = 1000;
/** The score's beat lasts 500 ms. */
const BEAT_MS = 520;

export function buildBackbeatScore() {
  return buildPatternMidi({ title: 'Backbeat', bpm: 120, rows: { kick: 'x-x-', snare: '-x-x' }, barCount: 8 });
}

/** Opens a score beside which lies a slightly slower recording of the same name. */
export async function openScoreWithRecording(page: Page) {
  const beatTimesMs = Array.from({ length: 32 }, (_, index) => FIRST_BEAT_MS + index * BEAT_MS);
  await addLibraryFiles(page, {
    'Backbeat.mid': buildBackbeatScore(),
    'Backbeat.wav': encodeWav(createAudio(18_000, createBurstSignal(beatTimesMs), 44_100)),
  });
  await openLibraryItem(page, 'sheet', 'Backbeat');
}

/** Taps the waveform, which shows five seconds, to move the cursor by `distanceMs`. */
export async function moveCursor(page: Page, distanceMs: number) {
  const waveform = page.getByRole('slider', { name: 'Waveform' });
  const { width, height } = await waveform.boundingBox();
  await waveform.click({ position: { x: width * (0.5 + distanceMs / 5000), y: height / 2 } });
}
