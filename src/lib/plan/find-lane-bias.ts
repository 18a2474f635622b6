import type { LaneBias } from './plan';
import { getMedian } from '../math';
import { countDaysBetween, type DayKey } from '../progress/calendar-days';
import type { LaneTimings, TimingWeeks } from '../progress/lane-timing';
import type { LaneId } from '../score/lanes';

const COMPARED_LANES: readonly LaneId[] = ['kick', 'snare', 'hihat'];
const MIN_HIT_COUNT = 40;
const MIN_BIAS_MS = 15;
/** Measured from a week's Monday, so this covers the current and the previous week. */
const MAX_WEEK_AGE_DAYS = 13;

/** Returns the biases of `COMPARED_LANES`, or null when any of them has too few hits. */
function listBiasesMs(timings: LaneTimings): number[] | null {
  const biasesMs = COMPARED_LANES.flatMap((lane) => {
    const timing = timings[lane];
    return timing && timing.hitCount >= MIN_HIT_COUNT ? timing.biasMs : [];
  });
  return biasesMs.length === COMPARED_LANES.length ? biasesMs : null;
}

/**
 * Returns the lane that is furthest from the median lane in the latest week with enough hits, or null when all are
 * within `MIN_BIAS_MS`. A bias that the lanes share can be uncalibrated latency, so it is ignored.
 */
export function findLaneBias(weeks: TimingWeeks, todayKey: DayKey): LaneBias | null {
  const biasesMs = Object.keys(weeks)
    .filter((weekKey) => countDaysBetween(weekKey, todayKey) <= MAX_WEEK_AGE_DAYS)
    .sort()
    .map((weekKey) => listBiasesMs(weeks[weekKey]))
    .findLast((weekBiasesMs) => weekBiasesMs !== null);
  if (!biasesMs) return null;
  const medianMs = getMedian(biasesMs);
  const [largest] = COMPARED_LANES.map((lane, index) => ({
    lane,
    biasMs: Math.round(biasesMs[index] - medianMs),
  })).sort((first, second) => Math.abs(second.biasMs) - Math.abs(first.biasMs));
  return Math.abs(largest.biasMs) >= MIN_BIAS_MS ? largest : null;
}
