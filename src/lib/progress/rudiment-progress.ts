import { z } from 'zod';

export const MAX_RUDIMENT_SESSION_COUNT = 200;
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
  name: z.string(),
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
});

export type RudimentProgress = z.infer<typeof rudimentProgressSchema>;
export type RudimentSession = z.infer<typeof rudimentSessionSchema>;
export type RudimentTempo = z.infer<typeof rudimentTempoSchema>;
export type RudimentReference = { id: number; name: string };

export const INITIAL_RUDIMENT_PROGRESS: RudimentProgress = {
  sessions: [],
  tempos: {},
  totalHitCount: 0,
  bestStreak: 0,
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

/** Returns `progress` itself when `bpm` does not exceed the stored value of `field`. */
export function raiseTempo(
  progress: RudimentProgress,
  { id, name }: RudimentReference,
  field: 'bestBpm' | 'bestCleanBpm',
  bpm: number,
): RudimentProgress {
  const tempo = progress.tempos[id] ?? { rudimentId: id, name, bestBpm: null, bestCleanBpm: null };
  if (bpm <= (tempo[field] ?? 0)) return progress;
  return { ...progress, tempos: { ...progress.tempos, [id]: { ...tempo, name, [field]: bpm } } };
}

export function addRudimentSession(
  progress: RudimentProgress,
  rudiment: RudimentReference,
  session: RudimentSession,
): RudimentProgress {
  const nextProgress = {
    ...progress,
    sessions: [session, ...progress.sessions].slice(0, MAX_RUDIMENT_SESSION_COUNT),
    totalHitCount: progress.totalHitCount + session.hits,
    bestStreak: Math.max(progress.bestStreak, session.bestStreak),
  };
  const isQualifying = session.hits >= BEST_TEMPO_MIN_HITS && session.onTimePct >= BEST_TEMPO_MIN_ON_TIME_PCT;
  return isQualifying ? raiseTempo(nextProgress, rudiment, 'bestBpm', session.bpm) : nextProgress;
}
