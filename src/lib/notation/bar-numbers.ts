import { estimateTextWidth } from './glyphs';
import type { PlacedText, PlannedBar } from './layout-types';
import { BAR_NUMBER_BASELINE, BAR_NUMBER_SIZE, PASS_BASELINE, PASS_SIZE } from './metrics';
import { formatOrdinal } from '../format-text';
import type { Bar } from '../score/score';
import { getWrittenBarNumber } from '../score/written-bars';

const BAR_NUMBER_OVERHANG = 0.2;

function getLastPass(bars: readonly Bar[], { playings }: PlannedBar): number {
  return bars[playings[playings.length - 1]].pass ?? 1;
}

export function hasRepeatedPass(bars: readonly Bar[], planned: PlannedBar): boolean {
  return getLastPass(bars, planned) > 1;
}

/** Returns the width of the bar number, or of the pass above it if that is wider. */
export function getBarNumberWidth(bars: readonly Bar[], planned: PlannedBar): number {
  const numberWidth = estimateTextWidth(String(getWrittenBarNumber(bars, planned.playings[0])), BAR_NUMBER_SIZE);
  const pass = getLastPass(bars, planned);
  return pass > 1 ? Math.max(numberWidth, estimateTextWidth(formatOrdinal(pass), PASS_SIZE)) : numberWidth;
}

export function engraveBarNumber(bars: readonly Bar[], barIndex: number, barLeft: number): PlacedText {
  const text = String(getWrittenBarNumber(bars, barIndex));
  return { kind: 'barNumber', text, x: getNumberX(barLeft), y: BAR_NUMBER_BASELINE, size: BAR_NUMBER_SIZE };
}

/** Returns "2nd" or a later pass for above the bar number, and null for the first pass. */
export function engravePass({ pass = 1 }: Bar, barLeft: number): PlacedText | null {
  if (pass === 1) return null;
  return { kind: 'barNumber', text: formatOrdinal(pass), x: getNumberX(barLeft), y: PASS_BASELINE, size: PASS_SIZE };
}

function getNumberX(barLeft: number): number {
  return Math.max(0, barLeft - BAR_NUMBER_OVERHANG);
}
