import { formatPercent } from '@/lib/format-text';
import { BEST_TEMPO_MIN_HITS, BEST_TEMPO_MIN_ON_TIME_PCT, isQualifyingRun } from '@/lib/progress/rudiment-progress';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { getOnTimeRatio, getRunTempo, type RunRecord } from '@/lib/progress/run-record';

export function getResultTitle(run: RunRecord): string {
  const tempo = `${getRunTempo(run)} BPM`;
  return run.cleanTempo === null ? `${formatPercent(getOnTimeRatio(run))} on time at ${tempo}` : `Clean at ${tempo}`;
}

/** Compares the run with the best tempo, or gives the rule that it did not meet. */
export function describeBestTempo({ run, previousBest, isNewBest }: RunOutcome): string {
  if (!isQualifyingRun(run)) {
    return `A best tempo takes ${BEST_TEMPO_MIN_HITS} strokes with ${BEST_TEMPO_MIN_ON_TIME_PCT} % on time.`;
  }
  if (isNewBest) return previousBest > 0 ? `Up from ${previousBest} BPM.` : 'That’s your first tempo to beat.';
  return getRunTempo(run) === previousBest ? 'That equals your best tempo.' : `Your best tempo is ${previousBest} BPM.`;
}
