import { getMedian } from '../math';
import { buildPatternScore } from '../score/pattern';

export const CALIBRATION_BPM = 80;
export const CLICK_COUNT = 16;
export const MIN_PLAYED_CLICK_COUNT = 10;
/** A beginner on touch pads stays below this; random hits spread about five times as far. */
const MAX_SPREAD_MS = 35;
/** Drummers anticipate a click by less than this. */
const MAX_ANTICIPATION_MS = 100;
const CLICK_INTERVAL_MS = 60_000 / CALIBRATION_BPM;

export const CALIBRATION_SCORE = buildPatternScore({
  bpm: CALIBRATION_BPM,
  barCount: CLICK_COUNT / 4,
  rows: { snare: 'xxxx' },
});

/** `offsetMs` is the unadjusted time from the click to the hit; negative means early. */
export type ClickOffset = { clickIndex: number; offsetMs: number };

/** `spreadMs` is the median absolute deviation, which one stray hit does not change. */
type OffsetSummary = { medianMs: number; spreadMs: number };

export type CalibrationResult =
  { status: 'measured'; latencyMs: number } | { status: 'tooFewHits' | 'erratic' | 'outOfRange' };

/** Pairs a hit at `timeMs` after the first click with the nearest click. */
export function getClickOffset(timeMs: number): ClickOffset {
  const clickIndex = Math.floor(timeMs / CLICK_INTERVAL_MS + 0.5);
  return { clickIndex, offsetMs: timeMs - clickIndex * CLICK_INTERVAL_MS };
}

/** False for a hit that is paired with the beat after the last click. */
export function isOnClick({ clickIndex }: ClickOffset): boolean {
  return clickIndex < CLICK_COUNT;
}

export function countPlayedClicks(offsets: readonly ClickOffset[]): number {
  return new Set(offsets.map(({ clickIndex }) => clickIndex)).size;
}

export function summarizeOffsets(offsets: readonly ClickOffset[]): OffsetSummary | null {
  if (offsets.length === 0) return null;
  const medianMs = getMedian(offsets.map(({ offsetMs }) => offsetMs));
  return { medianMs, spreadMs: getMedian(offsets.map(({ offsetMs }) => Math.abs(offsetMs - medianMs))) };
}

/**
 * A hit more than half an interval late is paired with the following click. Such a run leaves the first click
 * unplayed and has a hit after the last one. Either alone is a common slip, unless the hits also look very early.
 */
function isPairedWithFollowingClicks(offsets: readonly ClickOffset[], medianMs: number): boolean {
  const startsLate = !offsets.some(({ clickIndex }) => clickIndex === 0);
  const endsLate = !offsets.every(isOnClick);
  return medianMs < -MAX_ANTICIPATION_MS ? startsLate || endsLate : startsLate && endsLate;
}

/** `offsets` includes the hits after the last click, which are not measured. */
export function evaluateCalibration(offsets: readonly ClickOffset[], maxLatencyMs: number): CalibrationResult {
  const clickOffsets = offsets.filter(isOnClick);
  const summary = summarizeOffsets(clickOffsets);
  if (!summary || countPlayedClicks(clickOffsets) < MIN_PLAYED_CLICK_COUNT) return { status: 'tooFewHits' };
  if (summary.spreadMs > MAX_SPREAD_MS) return { status: 'erratic' };
  if (isPairedWithFollowingClicks(offsets, summary.medianMs)) return { status: 'outOfRange' };
  const latencyMs = Math.round(summary.medianMs);
  return Math.abs(latencyMs) > maxLatencyMs ? { status: 'outOfRange' } : { status: 'measured', latencyMs };
}
