import { z } from 'zod';

import { getStandardDeviation } from '../math';
import { splitDurationByDay } from './calendar-days';

export const ACTIVITY_KINDS = ['lesson', 'rudiment', 'sheet', 'song', 'jam'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export const MAX_RECENT_RUN_COUNT = 20;

const countSchema = z.int().min(0);
const accuracySchema = z.number().min(0).max(1);

const practiceSummarySchema = z.object({
  practiceMs: countSchema,
  /** The number of hit errors that `spreadMs` summarises. */
  timedHitCount: countSchema,
  /** The standard deviation of the hit errors within a run, pooled over the runs. */
  spreadMs: z.number().min(0),
});

const recentRunSchema = z.object({
  kind: z.enum(ACTIVITY_KINDS),
  title: z.string(),
  /** For example "120 BPM" or "Expert". */
  detail: z.string().nullable(),
  /** The route that reopens the activity. */
  path: z.string(),
  /** Null for a run that kept no score. For a rudiment this is the on-time ratio. */
  accuracy: accuracySchema.nullable(),
  durationMs: countSchema,
  endedAt: z.iso.datetime(),
});

const lifetimeStatsSchema = z.object({
  completedSheetCount: countSchema,
  bestSheetAccuracy: accuracySchema,
  bestSightReadingAccuracy: accuracySchema,
  completedSongCount: countSchema,
  bestSongCombo: countSchema,
  fullComboCount: countSchema,
  bestExpertAccuracy: accuracySchema,
});

export const historySchema = z.object({
  /** Keyed by `DayKey`. A day without practice is absent. */
  days: z.record(z.iso.date(), practiceSummarySchema),
  /** The latest run of each route, newest first. */
  recentRuns: z.array(recentRunSchema),
  practiceMsByKind: z.record(z.enum(ACTIVITY_KINDS), countSchema),
  lifetimeStats: lifetimeStatsSchema,
});

export type History = z.infer<typeof historySchema>;
export type LifetimeStats = z.infer<typeof lifetimeStatsSchema>;
export type PracticeSummary = z.infer<typeof practiceSummarySchema>;
export type RecentRun = z.infer<typeof recentRunSchema>;

export const EMPTY_SUMMARY: PracticeSummary = { practiceMs: 0, timedHitCount: 0, spreadMs: 0 };

export const INITIAL_HISTORY: History = {
  days: {},
  recentRuns: [],
  practiceMsByKind: { lesson: 0, rudiment: 0, sheet: 0, song: 0, jam: 0 },
  lifetimeStats: {
    completedSheetCount: 0,
    bestSheetAccuracy: 0,
    bestSightReadingAccuracy: 0,
    completedSongCount: 0,
    bestSongCombo: 0,
    fullComboCount: 0,
    bestExpertAccuracy: 0,
  },
};

export function getTotalPracticeMs(history: History): number {
  return ACTIVITY_KINDS.reduce((sum, kind) => sum + history.practiceMsByKind[kind], 0);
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

/** A run that crosses midnight adds time to both days, and its timing to the day on which it ends. */
export function addRun(history: History, run: RecentRun, errorsMs: readonly number[]): History {
  const timing = { timedHitCount: errorsMs.length, spreadMs: errorsMs.length > 0 ? getStandardDeviation(errorsMs) : 0 };
  const dayDurations = [...splitDurationByDay(new Date(run.endedAt), run.durationMs)];
  const days = { ...history.days };
  dayDurations.forEach(([dayKey, practiceMs], index) => {
    const dayTiming = index === dayDurations.length - 1 ? timing : EMPTY_SUMMARY;
    days[dayKey] = mergeSummaries([days[dayKey] ?? EMPTY_SUMMARY, { ...dayTiming, practiceMs }]);
  });
  const otherRuns = history.recentRuns.filter(({ path }) => path !== run.path);
  return {
    ...history,
    days,
    recentRuns: [run, ...otherRuns].slice(0, MAX_RECENT_RUN_COUNT),
    practiceMsByKind: { ...history.practiceMsByKind, [run.kind]: history.practiceMsByKind[run.kind] + run.durationMs },
  };
}
