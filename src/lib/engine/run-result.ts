import type { EngineSettings } from './engine-settings';
import type { HitGrade } from './grades';
import type { Performance } from './performance';
import type { LaneId } from '../score/lanes';
import type { Hand } from '../score/score';

/** Number of notes per grade. Stray hits are not notes. */
export type GradeCounts = Record<HitGrade, number>;

export type RunTally = {
  counts: GradeCounts;
  /** Hits that matched no note. */
  strayCount: number;
  score: number;
  combo: number;
  maxCombo: number;
};

/** `accuracy` is 0 to 1, over the judged notes and, with `countsStraysAsMisses`, the stray hits. */
export type RunStats = RunTally & { accuracy: number };

/** `errorMs` is negative for an early hit. `hand` is the written sticking. */
export type HitError = { lane: LaneId; hand?: Hand; errorMs: number };

export type RunResult = RunStats & {
  performance: Performance;
  /** One entry per hit note. A looping run keeps the most recent ones. */
  hitErrors: readonly HitError[];
  /** Keyed by bar index; bars without a judged note are absent. */
  barCounts: ReadonlyMap<number, GradeCounts>;
  /** Real playing time, from the first hit, without pauses, demos, count-ins and long spans without a hit. */
  durationMs: number;
  /** The slowest and the fastest playback rate of the run. */
  minRate: number;
  maxRate: number;
  /** Step mode keeps no score, so its statistics stay 0. */
  isStepMode: boolean;
  /** Correct hits in step mode, which `counts` excludes. */
  stepHitCount: number;
  /** Every note of the piece was judged, without a loop. The intro and the outro need not have been heard. */
  isComplete: boolean;
};

/** The outcome of one pass through a loop. */
export type PassResult = {
  passIndex: number;
  counts: GradeCounts;
  strayCount: number;
  accuracy: number;
  /** False for a pass that the player joined after its first note. */
  isWhole: boolean;
};

export function createGradeCounts(): GradeCounts {
  return { perfect: 0, good: 0, miss: 0 };
}

export function getNoteCount({ perfect, good, miss }: GradeCounts): number {
  return perfect + good + miss;
}

/** Returns (Perfect + 0.5 × Good) / total notes, or 0 without notes. */
export function getAccuracy(counts: GradeCounts): number {
  const noteCount = getNoteCount(counts);
  return noteCount === 0 ? 0 : (counts.perfect + 0.5 * counts.good) / noteCount;
}

export function getRunAccuracy(
  { counts, strayCount }: Pick<RunTally, 'counts' | 'strayCount'>,
  { countsStraysAsMisses }: Pick<EngineSettings, 'countsStraysAsMisses'>,
): number {
  return getAccuracy(countsStraysAsMisses ? { ...counts, miss: counts.miss + strayCount } : counts);
}

export const COMBO_PER_MULTIPLIER = 10;
export const MAX_MULTIPLIER = 4;

export function getMultiplier(combo: number): number {
  return Math.min(MAX_MULTIPLIER, 1 + Math.floor(combo / COMBO_PER_MULTIPLIER));
}
