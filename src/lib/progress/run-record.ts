import { z } from 'zod';

import { type Activity, activitySchema } from './activity';
import { laneTimingsSchema, measureLaneTimings } from './lane-timing';
import { extendPracticeTime, NO_PRACTICE_TIME, type PracticeTime } from './practice-time';
import { getNoteCount, type RunResult } from '../engine/run-result';
import { getStandardDeviation } from '../math';

/** A run of one hit has no duration, but still makes its day a practice day. */
const MIN_PRACTICE_MS = 1000;

const countSchema = z.int().min(0);

export const runRecordSchema = z.object({
  /** Increases with each run. A record that accumulates keeps the last one, so that it never adds a run twice. */
  runNumber: z.int().min(1),
  activity: activitySchema,
  endedAt: z.iso.datetime(),
  practiceMsByDay: z.record(z.iso.date(), countSchema),
  /** Hits that matched a note, or every hit in free play. */
  hitCount: countSchema,
  /** Judged notes. */
  noteCount: countSchema,
  perfectCount: countSchema,
  score: countSchema,
  maxCombo: countSchema,
  accuracy: z.number().min(0).max(1),
  /** The standard deviation of `timedHitCount` hit errors. */
  spreadMs: z.number().min(0),
  timedHitCount: countSchema,
  laneTimings: laneTimingsSchema,
  /** The slowest playback rate of the run. */
  minRate: z.number().positive(),
  /** The fastest clean pass in the speed trainer: BPM for a rudiment, otherwise percent of the written tempo. */
  cleanTempo: z.number().positive().nullable(),
  isStepMode: z.boolean(),
  /** The run covered the piece from its first note to its last. */
  isWhole: z.boolean(),
});

/** Everything that progress takes from one run, as JSON data. */
export type RunRecord = z.infer<typeof runRecordSchema>;

/** The result of playing without written notes. */
export type FreePlayResult = { durationMs: number; hitCount: number };

/** What the player observed beside the engine's result. Without `practiceTime`, the run had no pause. */
export type RunContext = { practiceTime?: PracticeTime; cleanTempo?: number | null };

type RunMeasures = Omit<RunRecord, 'runNumber' | 'activity' | 'endedAt' | 'practiceMsByDay' | 'cleanTempo'>;

const FREE_PLAY_MEASURES: Omit<RunMeasures, 'hitCount'> = {
  noteCount: 0,
  perfectCount: 0,
  score: 0,
  maxCombo: 0,
  accuracy: 0,
  spreadMs: 0,
  timedHitCount: 0,
  laneTimings: {},
  minRate: 1,
  isStepMode: false,
  isWhole: false,
};

function measureResult(result: RunResult): RunMeasures {
  const { counts, score, maxCombo, accuracy, minRate, isStepMode } = result;
  const errorsMs = result.hitErrors.map(({ errorMs }) => errorMs);
  return {
    hitCount: counts.perfect + counts.good + result.stepHitCount,
    noteCount: getNoteCount(counts),
    perfectCount: counts.perfect,
    score,
    maxCombo,
    accuracy,
    spreadMs: errorsMs.length > 0 ? getStandardDeviation(errorsMs) : 0,
    timedHitCount: errorsMs.length,
    laneTimings: measureLaneTimings(result.performance.judgements),
    minRate,
    isStepMode,
    isWhole: result.isComplete,
  };
}

export function createRunRecord(
  activity: Activity,
  result: RunResult | FreePlayResult,
  options: RunContext & { runNumber: number; now: Date },
): RunRecord {
  const { runNumber, now, practiceTime = NO_PRACTICE_TIME, cleanTempo = null } = options;
  const stoppedAt = practiceTime.endedAt ?? now;
  const { practiceMsByDay } = extendPracticeTime(practiceTime, Math.max(MIN_PRACTICE_MS, result.durationMs), stoppedAt);
  const measures = 'counts' in result ? measureResult(result) : { ...FREE_PLAY_MEASURES, hitCount: result.hitCount };
  return { runNumber, activity, endedAt: stoppedAt.toISOString(), practiceMsByDay, cleanTempo, ...measures };
}

/** A run without a hit leaves no record: the user listened, or left during the count-in. */
export function isPracticeRun(run: RunRecord): boolean {
  return run.hitCount > 0;
}

/** Returns whether the run was played in time and with no aid that makes its notes easier. */
export function isUnassistedRun({ activity, isStepMode, minRate }: RunRecord): boolean {
  return !isStepMode && minRate >= 1 && !(activity.kind === 'sheet' && activity.hasAutomaticLanes);
}

/** Only such a run earns stars or a medal, or sets a piece's best. */
export function isScoredRun(run: RunRecord): boolean {
  return run.isWhole && isUnassistedRun(run);
}

/** A lesson's stars and XP come only from such a run; a faster one earns a medal. */
export function isBaseTempoRun(run: RunRecord): boolean {
  return isScoredRun(run) && run.minRate === 1;
}

export function isFullCombo(run: RunRecord): boolean {
  return isScoredRun(run) && run.noteCount > 0 && run.maxCombo === run.noteCount;
}

export function getOnTimeRatio(run: RunRecord): number {
  return run.perfectCount / Math.max(1, run.noteCount);
}

/** Returns the faster of two tempos, either of which can be absent. */
export function getFasterTempo(firstTempo: number | null, secondTempo: number | null): number | null {
  return secondTempo !== null && secondTempo > (firstTempo ?? 0) ? secondTempo : firstTempo;
}

/**
 * Returns the run's `cleanTempo`, or its slowest tempo without one: BPM for a rudiment, otherwise percent of the
 * written tempo.
 */
export function getRunTempo({ activity, minRate, cleanTempo }: RunRecord): number {
  return Math.round(cleanTempo ?? minRate * (activity.kind === 'rudiment' ? activity.scoreBpm : 100));
}
