import { z } from 'zod';

import { ACTIVITY_KINDS, type ActivityKind } from './activity';
import { addLaneTimings, timingWeeksSchema } from './lane-timing';
import { addLifetimeStats, INITIAL_LIFETIME_STATS, lifetimeStatsSchema } from './lifetime-stats';
import { sumPracticeMs } from './practice-time';
import { addRecentRun, recentRunSchema } from './recent-runs';
import type { RunRecord } from './run-record';

const countSchema = z.int().min(0);

const practiceSummarySchema = z.object({
  practiceMs: countSchema,
  /** The number of hit errors that `spreadMs` summarises. */
  timedHitCount: countSchema,
  /** The standard deviation of the hit errors within a run, pooled over the runs. */
  spreadMs: z.number().min(0),
});

export const historySchema = z.object({
  /** Keyed by `DayKey`. A day without practice is absent. */
  days: z.record(z.iso.date(), practiceSummarySchema),
  timingWeeks: timingWeeksSchema,
  /** Newest first. */
  recentRuns: z.array(recentRunSchema),
  /** A kind without practice can be absent, so adding a kind needs no migration. */
  practiceMsByKind: z.partialRecord(z.enum(ACTIVITY_KINDS), countSchema),
  lifetimeStats: lifetimeStatsSchema,
  lastRunNumber: countSchema,
});

export type History = z.infer<typeof historySchema>;
export type PracticeSummary = z.infer<typeof practiceSummarySchema>;

export const EMPTY_SUMMARY: PracticeSummary = { practiceMs: 0, timedHitCount: 0, spreadMs: 0 };

export const INITIAL_HISTORY: History = {
  days: {},
  timingWeeks: {},
  recentRuns: [],
  practiceMsByKind: {},
  lifetimeStats: INITIAL_LIFETIME_STATS,
  lastRunNumber: 0,
};

export function getPracticeMs(history: History, kind: ActivityKind): number {
  return history.practiceMsByKind[kind] ?? 0;
}

export function getTotalPracticeMs(history: History): number {
  return sumPracticeMs(history.practiceMsByKind);
}

/** Adds the practice times and pools the spreads, weighted by hit count. */
export function mergeSummaries(summaries: readonly PracticeSummary[]): PracticeSummary {
  let practiceMs = 0;
  let timedHitCount = 0;
  let sumOfSquares = 0;
  for (const summary of summaries) {
    practiceMs += summary.practiceMs;
    timedHitCount += summary.timedHitCount;
    sumOfSquares += summary.timedHitCount * summary.spreadMs ** 2;
  }
  const spreadMs = timedHitCount === 0 ? 0 : Math.sqrt(sumOfSquares / timedHitCount);
  // Two decimals keep the stored record short.
  return { practiceMs, timedHitCount, spreadMs: Number(spreadMs.toFixed(2)) };
}

/** Adds the run's time to each day on which it was played, and its timing to the last of them. */
function addPracticeDays(previousDays: History['days'], run: RunRecord): History['days'] {
  const days = { ...previousDays };
  const dayDurations = Object.entries(run.practiceMsByDay);
  dayDurations.forEach(([dayKey, practiceMs], index) => {
    const { timedHitCount, spreadMs } = index === dayDurations.length - 1 ? run : EMPTY_SUMMARY;
    days[dayKey] = mergeSummaries([days[dayKey] ?? EMPTY_SUMMARY, { practiceMs, timedHitCount, spreadMs }]);
  });
  return days;
}

export function addHistoryRun(history: History, run: RunRecord): History {
  if (run.runNumber <= history.lastRunNumber) return history;
  const { kind } = run.activity;
  const kindPracticeMs = getPracticeMs(history, kind) + sumPracticeMs(run.practiceMsByDay);
  return {
    days: addPracticeDays(history.days, run),
    timingWeeks: addLaneTimings(history.timingWeeks, run.laneTimings, new Date(run.endedAt)),
    recentRuns: addRecentRun(history.recentRuns, run),
    practiceMsByKind: { ...history.practiceMsByKind, [kind]: kindPracticeMs },
    lifetimeStats: addLifetimeStats(history.lifetimeStats, run),
    lastRunNumber: run.runNumber,
  };
}
