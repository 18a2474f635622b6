import { getAccuracy, type RunResult } from '@/lib/engine/run-result';
import type { Activity } from '@/lib/progress/activity';
import { applyRun, getNextRunNumber } from '@/lib/progress/apply-run';
import { INITIAL_HISTORY } from '@/lib/progress/history';
import { INITIAL_PROFILE } from '@/lib/progress/profile';
import type { ProgressState } from '@/lib/progress/progress-state';
import { INITIAL_RUDIMENT_PROGRESS } from '@/lib/progress/rudiment-progress';
import { createRunRecord, type FreePlayResult, type RunContext } from '@/lib/progress/run-record';
import { practiceHistoryDefinition } from '@/storage/definitions/practice-history';
import { profileDefinition } from '@/storage/definitions/profile';
import { rudimentProgressDefinition } from '@/storage/definitions/rudiment-progress';

export const INITIAL_PROGRESS: ProgressState = {
  profile: INITIAL_PROFILE,
  history: INITIAL_HISTORY,
  rudiments: INITIAL_RUDIMENT_PROGRESS,
  fileProgress: [],
};

type RunOptions = Partial<RunResult> & {
  perfect?: number;
  good?: number;
  miss?: number;
  spreadMs?: number;
  biasesMs?: Record<string, number>;
};

/** Returns a complete one-minute run at full tempo whose hits are alternately `spreadMs` before and after a lane's bias. */
export function createRunResult({
  perfect = 40,
  good = 0,
  miss = 0,
  spreadMs = 10,
  biasesMs = { snare: 0 },
  ...overrides
}: RunOptions = {}): RunResult {
  const counts = { perfect, good, miss };
  const hitCount = perfect + good;
  const hitErrors = Array.from({ length: hitCount }, (_, index) => ({
    lane: 'snare' as const,
    errorMs: index % 2 === 0 ? -spreadMs : spreadMs,
  }));
  const judgements = Object.entries(biasesMs).flatMap(([lane, biasMs]) =>
    hitErrors.map(({ errorMs }) => ({ lane, errorMs: biasMs + errorMs })),
  );
  return {
    counts,
    strayCount: 0,
    score: 100 * perfect + 50 * good,
    combo: hitCount,
    maxCombo: hitCount,
    accuracy: getAccuracy(counts),
    hitErrors,
    performance: { judgements } as unknown as RunResult['performance'],
    barCounts: new Map(),
    durationMs: 60_000,
    minRate: 1,
    maxRate: 1,
    isStepMode: false,
    stepHitCount: 0,
    isComplete: true,
    ...overrides,
  };
}

export function createStepRunResult(overrides: Partial<RunResult> = {}): RunResult {
  return createRunResult({ perfect: 0, isStepMode: true, stepHitCount: 40, ...overrides });
}

/** Returns `state` after a run that ends at `now`. */
export function applyResult(
  state: ProgressState,
  activity: Activity,
  result: RunResult | FreePlayResult,
  now: Date,
  context: RunContext = {},
): ProgressState {
  return applyRun(state, createRunRecord(activity, result, { ...context, now, runNumber: getNextRunNumber(state) }));
}

/** Returns the stored records that hold `state`. */
export function listProgressRecords({ profile, history, rudiments }: ProgressState) {
  return [
    { name: profileDefinition.name, version: profileDefinition.version, state: profile },
    { name: practiceHistoryDefinition.name, version: practiceHistoryDefinition.version, state: history },
    { name: rudimentProgressDefinition.name, version: rudimentProgressDefinition.version, state: rudiments },
  ];
}
