import { getAccuracy, getNoteCount, type RunResult } from '../engine/run-result';
import type { BarRange } from '../score/score';

/** A bar with at least this accuracy needs no practice. */
export const STRONG_BAR_ACCURACY = 0.9;
const MAX_LOOP_BAR_COUNT = 4;
const SLOWDOWN_RATIO = 0.75;
const RATE_STEP_PERCENT = 5;
const MIN_RATE = 0.25;

export type PracticeLoop = { range: BarRange; rate: number };

type BarCounts = RunResult['barCounts'];

/** Returns 1 − accuracy for a weak bar, and 0 for a strong or unjudged one. */
function getErrorRatio(barCounts: BarCounts, barIndex: number): number {
  const counts = barCounts.get(barIndex);
  return counts && getAccuracy(counts) < STRONG_BAR_ACCURACY ? 1 - getAccuracy(counts) : 0;
}

/** Weights each bar by its note count, so that one missed note in a sparse bar does not outrank a failed fill. */
function findWeakestBarIndex(barCounts: BarCounts): number | null {
  let weakestIndex = null;
  let maxLoss = 0;
  for (const [barIndex, counts] of barCounts) {
    const loss = getErrorRatio(barCounts, barIndex) * getNoteCount(counts);
    if (loss <= maxLoss) continue;
    weakestIndex = barIndex;
    maxLoss = loss;
  }
  return weakestIndex;
}

/** Extends `barIndex` over adjacent bars that have at least half of its error ratio. */
function expandToRange(barCounts: BarCounts, barIndex: number): BarRange {
  const minErrorRatio = getErrorRatio(barCounts, barIndex) / 2;
  const range = { startBar: barIndex, endBar: barIndex + 1 };
  while (range.endBar - range.startBar < MAX_LOOP_BAR_COUNT) {
    const previousRatio = getErrorRatio(barCounts, range.startBar - 1);
    const nextRatio = getErrorRatio(barCounts, range.endBar);
    if (Math.max(previousRatio, nextRatio) < minErrorRatio) break;
    if (nextRatio >= previousRatio) range.endBar++;
    else range.startBar--;
  }
  return range;
}

/**
 * Returns the weakest passage of a run and a slower rate for it, or null when every judged bar is strong.
 * `finalRate` is the rate at which the run ended.
 */
export function findPracticeLoop(barCounts: BarCounts, finalRate: number): PracticeLoop | null {
  const barIndex = findWeakestBarIndex(barCounts);
  if (barIndex === null) return null;
  const percent = Math.round((100 * finalRate * SLOWDOWN_RATIO) / RATE_STEP_PERCENT) * RATE_STEP_PERCENT;
  return { range: expandToRange(barCounts, barIndex), rate: Math.max(MIN_RATE, percent / 100) };
}

/** Returns the span of `barIndices`, which must not be empty. */
export function getPlayedBars(barIndices: Iterable<number>): BarRange {
  const range = { startBar: Infinity, endBar: 0 };
  for (const barIndex of barIndices) {
    range.startBar = Math.min(range.startBar, barIndex);
    range.endBar = Math.max(range.endBar, barIndex + 1);
  }
  return range;
}
