import { z } from 'zod';

import { activityReferenceSchema, getActivityKey, getActivityReference } from './activity';
import { sumPracticeMs } from './practice-time';
import { BEST_TEMPO_MIN_HITS } from './rudiment-progress';
import { getOnTimeRatio, getRunTempo, type RunRecord } from './run-record';

const MAX_RECENT_RUN_COUNT = 20;

export const recentRunSchema = z.object({
  activity: activityReferenceSchema,
  /** Part of a piece, or too few strokes of a rudiment to set a best tempo. */
  isPartial: z.boolean(),
  isStepMode: z.boolean(),
  /** See `getRunTempo`. */
  tempo: z.int().min(0),
  /** Null for a run that kept no score. For a rudiment this is the on-time ratio. */
  accuracy: z.number().min(0).max(1).nullable(),
  durationMs: z.int().min(0),
  endedAt: z.iso.datetime(),
});

export type RecentRun = z.infer<typeof recentRunSchema>;

function getGrading(run: RunRecord): Pick<RecentRun, 'isPartial' | 'accuracy'> {
  const { kind } = run.activity;
  if (kind === 'jam') return { isPartial: false, accuracy: null };
  if (kind === 'rudiment') return { isPartial: run.hitCount < BEST_TEMPO_MIN_HITS, accuracy: getOnTimeRatio(run) };
  return { isPartial: !run.isWhole, accuracy: run.isStepMode ? null : run.accuracy };
}

export function createRecentRun(run: RunRecord): RecentRun {
  return {
    activity: getActivityReference(run.activity),
    ...getGrading(run),
    isStepMode: run.isStepMode,
    tempo: getRunTempo(run),
    durationMs: sumPracticeMs(run.practiceMsByDay),
    endedAt: run.endedAt,
  };
}

/** Lists `run` first. It replaces the earlier runs of its activity, except that a partial run keeps a whole one. */
export function addRecentRun(recentRuns: readonly RecentRun[], run: RunRecord): RecentRun[] {
  const recentRun = createRecentRun(run);
  const activityKey = getActivityKey(run.activity);
  const keptRuns = recentRuns.filter(
    ({ activity, isPartial }) => getActivityKey(activity) !== activityKey || (recentRun.isPartial && !isPartial),
  );
  return [recentRun, ...keptRuns].slice(0, MAX_RECENT_RUN_COUNT);
}
