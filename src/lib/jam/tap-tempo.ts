import { clamp } from '../math';

export const JAM_BPM_RANGE = { minimum: 30, maximum: 240 } as const;

/** Longer than one beat at the minimum tempo. */
const TAP_TIMEOUT_MS = 2500;
const MAX_TAP_COUNT = 6;

/** Returns the most recent tap times, ending with `timeMs`. A tap after the timeout starts a new series. */
export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const hasTimedOut = timeMs - (tapTimesMs.at(-1) ?? -Infinity) > TAP_TIMEOUT_MS;
  return hasTimedOut ? [timeMs] : [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns the tempo of the mean interval, or null for fewer than two taps. */
export function getTappedBpm(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) return null;
  const intervalMs = (tapTimesMs[intervalCount] - tapTimesMs[0]) / intervalCount;
  return clamp(Math.round(60_000 / intervalMs), JAM_BPM_RANGE.minimum, JAM_BPM_RANGE.maximum);
}
