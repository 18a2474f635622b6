import { z } from 'zod';

import type { ActivityOfKind } from './activity';
import { isFullCombo, isScoredRun, isUnassistedRun, type RunRecord } from './run-record';

const countSchema = z.int().min(0);
const accuracySchema = z.number().min(0).max(1);

export const lifetimeStatsSchema = z.object({
  completedSheetCount: countSchema,
  bestSheetAccuracy: accuracySchema,
  bestSightReadingAccuracy: accuracySchema,
  completedSongCount: countSchema,
  bestSongCombo: countSchema,
  fullComboCount: countSchema,
  bestExpertAccuracy: accuracySchema,
});

type LifetimeStats = z.infer<typeof lifetimeStatsSchema>;

export const INITIAL_LIFETIME_STATS: LifetimeStats = {
  completedSheetCount: 0,
  bestSheetAccuracy: 0,
  bestSightReadingAccuracy: 0,
  completedSongCount: 0,
  bestSongCombo: 0,
  fullComboCount: 0,
  bestExpertAccuracy: 0,
};

function addSheetStats(stats: LifetimeStats, sheet: ActivityOfKind<'sheet'>, run: RunRecord): LifetimeStats {
  const scoredAccuracy = isScoredRun(run) ? run.accuracy : 0;
  return {
    ...stats,
    completedSheetCount: stats.completedSheetCount + (run.isWhole ? 1 : 0),
    bestSheetAccuracy: Math.max(stats.bestSheetAccuracy, scoredAccuracy),
    bestSightReadingAccuracy: Math.max(stats.bestSightReadingAccuracy, sheet.isSightReading ? scoredAccuracy : 0),
  };
}

function addSongStats(stats: LifetimeStats, song: ActivityOfKind<'song'>, run: RunRecord): LifetimeStats {
  const scoredAccuracy = isScoredRun(run) ? run.accuracy : 0;
  return {
    ...stats,
    completedSongCount: stats.completedSongCount + (run.isWhole ? 1 : 0),
    bestSongCombo: Math.max(stats.bestSongCombo, isUnassistedRun(run) ? run.maxCombo : 0),
    fullComboCount: stats.fullComboCount + (isFullCombo(run) ? 1 : 0),
    bestExpertAccuracy: Math.max(stats.bestExpertAccuracy, song.difficulty === 'expert' ? scoredAccuracy : 0),
  };
}

export function addLifetimeStats(stats: LifetimeStats, run: RunRecord): LifetimeStats {
  const { activity } = run;
  if (activity.kind === 'sheet') return addSheetStats(stats, activity, run);
  return activity.kind === 'song' ? addSongStats(stats, activity, run) : stats;
}
