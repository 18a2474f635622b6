import { getNoteCount, getRunAccuracy, type PassResult } from '../engine/run-result';

export const CLEAN_PASS_ACCURACY = 0.9;
export const POOR_PASS_ACCURACY = 0.7;
/** This many consecutive poor passes lower the tempo. */
export const POOR_PASS_LIMIT = 2;

/** All three values share one unit, percent or BPM. */
export type TrainerPlan = { startTempo: number; targetTempo: number; tempoStep: number };

export type TrainerState = {
  plan: TrainerPlan;
  /** The lowest tempo that poor passes lead to, which can be under `plan.startTempo`. */
  minTempo: number;
  tempo: number;
  poorPassCount: number;
  /** The fastest tempo of a clean pass; null before the first one. */
  bestCleanTempo: number | null;
  /** The latest pass was clean and at `plan.targetTempo`. */
  isCleanAtTarget: boolean;
};

export function createTrainerState(plan: TrainerPlan, minTempo: number): TrainerState {
  return { plan, minTempo, tempo: plan.startTempo, poorPassCount: 0, bestCleanTempo: null, isCleanAtTarget: false };
}

/** Returns the state after a pass at `state.tempo`. Stray hits count as misses; a pass without notes is ignored. */
export function applyPass(
  state: TrainerState,
  { counts, strayCount }: Pick<PassResult, 'counts' | 'strayCount'>,
): TrainerState {
  if (getNoteCount(counts) === 0) return state;
  const { plan, minTempo, tempo } = state;
  const accuracy = getRunAccuracy({ counts, strayCount }, { countsStraysAsMisses: true });
  if (accuracy >= CLEAN_PASS_ACCURACY) {
    return {
      ...state,
      tempo: Math.min(plan.targetTempo, tempo + plan.tempoStep),
      poorPassCount: 0,
      bestCleanTempo: Math.max(tempo, state.bestCleanTempo ?? tempo),
      isCleanAtTarget: tempo === plan.targetTempo,
    };
  }
  const poorPassCount = accuracy < POOR_PASS_ACCURACY ? state.poorPassCount + 1 : 0;
  if (poorPassCount < POOR_PASS_LIMIT) return { ...state, poorPassCount, isCleanAtTarget: false };
  return { ...state, tempo: Math.max(minTempo, tempo - plan.tempoStep), poorPassCount: 0, isCleanAtTarget: false };
}
