import { z } from 'zod';

import { getFasterTempo, getOnTimeRatio, getRunTempo, type RunRecord } from './run-record';

const MAX_RUDIMENT_SESSION_COUNT = 200;
/** A session sets a best tempo only with at least these hits and this on-time percentage. */
export const BEST_TEMPO_MIN_HITS = 32;
export const BEST_TEMPO_MIN_ON_TIME_PCT = 80;

const countSchema = z.int().min(0);

const rudimentSessionSchema = z.object({
  rudimentId: z.int(),
  bpm: countSchema,
  hits: countSchema,
  onTimePct: z.number().min(0).max(100),
  bestStreak: countSchema,
  date: z.iso.datetime(),
});

const rudimentTempoSchema = z.object({
  rudimentId: z.int(),
  bestBpm: countSchema.nullable(),
  /** The fastest clean pass in the speed trainer. */
  bestCleanBpm: countSchema.nullable(),
});

export const rudimentProgressSchema = z.object({
  /** Newest first. The other fields also cover the sessions that were dropped from this list. */
  sessions: z.array(rudimentSessionSchema),
  /** Keyed by rudiment id. */
  tempos: z.record(z.string(), rudimentTempoSchema),
  totalHitCount: countSchema,
  bestStreak: countSchema,
  lastRunNumber: countSchema,
});

export type RudimentProgress = z.infer<typeof rudimentProgressSchema>;
type RudimentSession = z.infer<typeof rudimentSessionSchema>;
export type RudimentTempo = z.infer<typeof rudimentTempoSchema>;

export const INITIAL_RUDIMENT_PROGRESS: RudimentProgress = {
  sessions: [],
  tempos: {},
  totalHitCount: 0,
  bestStreak: 0,
  lastRunNumber: 0,
};

export function getBestBpm(progress: RudimentProgress, rudimentId: number): number | null {
  return progress.tempos[rudimentId]?.bestBpm ?? null;
}

export function getBestCleanBpm(progress: RudimentProgress, rudimentId: number): number | null {
  return progress.tempos[rudimentId]?.bestCleanBpm ?? null;
}

/** Returns the rudiments that have a best or a clean tempo, fastest best tempo first. */
export function listRudimentTempos(progress: RudimentProgress): RudimentTempo[] {
  return Object.values(progress.tempos).sort((first, second) => (second.bestBpm ?? 0) - (first.bestBpm ?? 0));
}

/** Returns the highest best tempo of any rudiment. */
export function getOverallBestBpm(progress: RudimentProgress): number | null {
  return listRudimentTempos(progress).at(0)?.bestBpm ?? null;
}

/** Returns whether `run` can set a best tempo. A clean speed-trainer pass is on time whatever the other passes were. */
export function isQualifyingRun(run: RunRecord): boolean {
  const isOnTime = run.cleanTempo !== null || 100 * getOnTimeRatio(run) >= BEST_TEMPO_MIN_ON_TIME_PCT;
  return isOnTime && run.hitCount >= BEST_TEMPO_MIN_HITS;
}

/** The session's tempo is that of `getRunTempo`, so raising the tempo at the end sets no record. */
export function addRudimentRun(progress: RudimentProgress, rudimentId: number, run: RunRecord): RudimentProgress {
  if (run.runNumber <= progress.lastRunNumber) return progress;
  const session: RudimentSession = {
    rudimentId,
    bpm: getRunTempo(run),
    hits: run.hitCount,
    onTimePct: 100 * getOnTimeRatio(run),
    bestStreak: run.maxCombo,
    date: run.endedAt,
  };
  const bestBpm = getFasterTempo(getBestBpm(progress, rudimentId), isQualifyingRun(run) ? session.bpm : null);
  const bestCleanBpm = getFasterTempo(
    getBestCleanBpm(progress, rudimentId),
    run.cleanTempo && Math.round(run.cleanTempo),
  );
  const hasTempo = bestBpm !== null || bestCleanBpm !== null;
  return {
    sessions: [session, ...progress.sessions].slice(0, MAX_RUDIMENT_SESSION_COUNT),
    tempos: hasTempo ? { ...progress.tempos, [rudimentId]: { rudimentId, bestBpm, bestCleanBpm } } : progress.tempos,
    totalHitCount: progress.totalHitCount + session.hits,
    bestStreak: Math.max(progress.bestStreak, session.bestStreak),
    lastRunNumber: run.runNumber,
  };
}
