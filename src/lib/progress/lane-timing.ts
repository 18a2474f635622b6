import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';
import { z } from 'zod';

import { type DayKey, getDayKey } from './calendar-days';
import { getMean, getStandardDeviation } from '../math';
import { getErrorsMs, type NoteTiming } from '../practice/timing-analysis';
import { LANE_IDS, type LaneId } from '../score/lanes';

const MAX_WEEK_COUNT = 26;
/** The mean of fewer hits is too noisy to plot. */
const MIN_WEEK_HIT_COUNT = 20;

/** The mean of `hitCount` errors, and their standard deviation within a run, pooled over the runs. */
const laneTimingSchema = z.object({ hitCount: z.int().min(1), biasMs: z.number(), spreadMs: z.number().min(0) });

export const laneTimingsSchema = z.partialRecord(z.enum(LANE_IDS), laneTimingSchema);

/** Keyed by the `DayKey` of each Monday. A week without timed hits is absent. */
export const timingWeeksSchema = z.record(z.iso.date(), laneTimingsSchema);

export type LaneTiming = z.infer<typeof laneTimingSchema>;
export type LaneTimings = z.infer<typeof laneTimingsSchema>;
export type TimingWeeks = z.infer<typeof timingWeeksSchema>;

/** `weekIndex` counts from the first week of `TimingTrends`. */
export type LaneTrend = { lane: LaneId; weeks: (LaneTiming & { weekIndex: number })[] };
export type TimingTrends = { weekKeys: DayKey[]; lanes: LaneTrend[] };

/** Two decimals keep the stored record short. */
function createLaneTiming(hitCount: number, biasMs: number, spreadMs: number): LaneTiming {
  return { hitCount, biasMs: Number(biasMs.toFixed(2)), spreadMs: Number(spreadMs.toFixed(2)) };
}

export function measureLaneTimings(notes: readonly NoteTiming[]): LaneTimings {
  const timings: LaneTimings = {};
  for (const lane of LANE_IDS) {
    const errorsMs = getErrorsMs(notes.filter((note) => note.lane === lane));
    if (errorsMs.length === 0) continue;
    timings[lane] = createLaneTiming(errorsMs.length, getMean(errorsMs), getStandardDeviation(errorsMs));
  }
  return timings;
}

function mergeLaneTimings(first: LaneTiming, second: LaneTiming): LaneTiming {
  const hitCount = first.hitCount + second.hitCount;
  const getWeightedMean = (getValue: (timing: LaneTiming) => number): number =>
    (first.hitCount * getValue(first) + second.hitCount * getValue(second)) / hitCount;
  const spreadMs = Math.sqrt(getWeightedMean((timing) => timing.spreadMs ** 2));
  return createLaneTiming(
    hitCount,
    getWeightedMean(({ biasMs }) => biasMs),
    spreadMs,
  );
}

/** Adds `timings` to the week of `date`, and keeps the latest `MAX_WEEK_COUNT` weeks that have any. */
export function addLaneTimings(weeks: TimingWeeks, timings: LaneTimings, date: Date): TimingWeeks {
  if (Object.keys(timings).length === 0) return weeks;
  const weekKey = getDayKey(startOfISOWeek(date));
  const week = { ...weeks[weekKey] };
  for (const lane of LANE_IDS) {
    const [previous, timing] = [week[lane], timings[lane]];
    if (timing) week[lane] = previous ? mergeLaneTimings(previous, timing) : timing;
  }
  const entries = Object.entries({ ...weeks, [weekKey]: week }).sort(([first], [second]) => (first < second ? -1 : 1));
  return Object.fromEntries(entries.slice(-MAX_WEEK_COUNT));
}

/** Returns the weeks from the first one with practice to that of `todayKey`, and the lanes that have enough hits. */
export function getTimingTrends(weeks: TimingWeeks, todayKey: DayKey): TimingTrends {
  const monday = startOfISOWeek(parseISO(todayKey));
  const recentKeys = Array.from({ length: MAX_WEEK_COUNT }, (_, index) =>
    getDayKey(subWeeks(monday, MAX_WEEK_COUNT - 1 - index)),
  );
  const weekKeys = recentKeys.slice(recentKeys.findIndex((weekKey) => weekKey in weeks));
  const lanes = LANE_IDS.map((lane) => ({
    lane,
    weeks: weekKeys.flatMap((weekKey, weekIndex) => {
      const timing = weeks[weekKey]?.[lane];
      return timing && timing.hitCount >= MIN_WEEK_HIT_COUNT ? { ...timing, weekIndex } : [];
    }),
  }));
  return { weekKeys, lanes: lanes.filter((trend) => trend.weeks.length > 0) };
}
