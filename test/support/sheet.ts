import { getItemId } from '@/lib/library/library-item';

import { buildPatternMidi } from './build-pattern-midi';
import { renderAppWithFiles } from './library';

export const SHEET_PATH = 'Backbeat.mid';
export const SHEET_URL = `/play/sheet/${getItemId(SHEET_PATH)}`;

/** Kick and snare alternate on each beat at 120 BPM, so a bar lasts 2,000 ms. */
export function buildBackbeatMidi(barCount = 6) {
  return buildPatternMidi({ title: 'Backbeat', bpm: 120, rows: { kick: 'x-x-', snare: '-x-x' }, barCount });
}

export function renderSheetPlayer(bytes = buildBackbeatMidi(), options = {}) {
  return renderAppWithFiles(SHEET_URL, { [SHEET_PATH]: bytes }, options);
}
