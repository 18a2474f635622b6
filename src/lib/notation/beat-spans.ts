import { EIGHTH, findNoteValue, QUARTER, SIXTY_FOURTH, WHOLE } from './durations';
import type { Span } from './rhythm-types';
import { getMeterTicks } from '../score/bars';
import type { Bar } from '../score/score';

/** Returns the length of `bar` in rhythm units, rounded to a whole number of sixty-fourths. */
export function getBarLength(bar: Bar, ticksPerQuarter: number): number {
  const tickCount = bar.endTick - bar.startTick;
  const isFull = Math.abs(tickCount - getMeterTicks(bar, ticksPerQuarter)) < 1;
  const length = isFull ? getMeterTicks(bar, QUARTER) : (tickCount * QUARTER) / ticksPerQuarter;
  return Math.max(1, Math.round(length / SIXTY_FOURTH)) * SIXTY_FOURTH;
}

/** Returns the rhythm units that a pickup bar lacks at its start, or 0 for any other bar. */
export function getPickupOffset(bar: Bar, barLength: number): number {
  return bar.startTick === 0 ? Math.max(0, getMeterTicks(bar, QUARTER) - barLength) : 0;
}

/** Splits a bar into the spans that are beamed together. Each is as long as one plain or dotted note. */
export function getBeatSpans(bar: Bar, barLength: number): Span[] {
  const isTernary = bar.denominator >= 8 && bar.numerator % 3 === 0;
  const beatLength = isTernary ? (3 * WHOLE) / bar.denominator : QUARTER;
  const spans: Span[] = [];
  for (let start = 0; start < barLength;) {
    const remaining = barLength - start;
    // 5/8 is 2+3 and 7/8 is 2+2+3.
    const isClosingTriple = bar.denominator === 8 && remaining === 3 * EIGHTH;
    const length = isClosingTriple ? remaining : findNoteValue(Math.min(beatLength, remaining)).duration;
    spans.push({ start, length });
    start += length;
  }
  if (getPickupOffset(bar, barLength) === 0) return spans;
  return spans.map(({ start, length }) => ({ start: barLength - start - length, length })).reverse();
}
