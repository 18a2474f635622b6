import type { RunResult } from '@/lib/engine/run-result';
import { type Activity, getPieceKey } from '@/lib/progress/activity';
import { applyRun, getNextRunNumber } from '@/lib/progress/apply-run';
import { createPieceHistory, mergePieceHistories } from '@/lib/progress/piece-history';
import type { ProgressState } from '@/lib/progress/progress-state';
import { getRunOutcome, type RunOutcome } from '@/lib/progress/run-outcome';
import {
  createRunRecord,
  type FreePlayResult,
  isPracticeRun,
  type RunContext,
  type RunRecord,
} from '@/lib/progress/run-record';
import { pendingRunDefinition } from '@/storage/definitions/pending-run';
import { getPersistentStore } from '@/storage/persistent-store';

import { pieceHistoryStore, useHistoryStore, useProfileStore, useRudimentProgressStore } from './progress-stores';
import { getFileProgress, songProgressStore } from './song-progress-store';
import { commitPlanRun } from '../plan/commit-plan-run';
import { getSheetFile, updateSheetFile } from '../sheet-file-store';

const usePendingRunStore = getPersistentStore(pendingRunDefinition);

function readProgress(activity: Activity): ProgressState {
  return {
    profile: useProfileStore.getState(),
    history: useHistoryStore.getState(),
    rudiments: useRudimentProgressStore.getState(),
    fileProgress: 'part' in activity ? getFileProgress(activity.storageKey) : [],
  };
}

function createRun(activity: Activity, result: RunResult | FreePlayResult, context: RunContext): RunRecord {
  const runNumber = getNextRunNumber(readProgress(activity));
  return createRunRecord(activity, result, { ...context, runNumber, now: new Date() });
}

function setPendingRun(run: RunRecord | null): void {
  if (run !== usePendingRunStore.getState().run) usePendingRunStore.setState({ run });
}

function addPieceDay(run: RunRecord): void {
  const piece = isPracticeRun(run) ? createPieceHistory(run) : null;
  if (!piece) return;
  const pieceKey = getPieceKey(piece);
  pieceHistoryStore.setValue(pieceKey, mergePieceHistories(pieceHistoryStore.getValue(pieceKey), piece));
}

/** A store whose state `applyRun` returns unchanged is not written. */
function commitRun(run: RunRecord): RunOutcome {
  const { activity, cleanTempo } = run;
  const previousState = readProgress(activity);
  const state = applyRun(previousState, run);
  // The profile is the first to be safe from an app kill, and the pending run remains until the last write.
  useProfileStore.setState(state.profile);
  useRudimentProgressStore.setState(state.rudiments);
  if ('part' in activity && state.fileProgress !== previousState.fileProgress) {
    songProgressStore.setValue(activity.storageKey, state.fileProgress);
  }
  if (activity.kind === 'sheet' && (cleanTempo ?? 0) > (getSheetFile(activity.storageKey).bestCleanTempo ?? 0)) {
    updateSheetFile(activity.storageKey, { bestCleanTempo: cleanTempo });
  }
  addPieceDay(run);
  commitPlanRun(run, previousState, state);
  useHistoryStore.setState(state.history);
  setPendingRun(null);
  return getRunOutcome(run, previousState, state);
}

/** The only writer of history, bests, XP and achievements. Call it once, when the run can no longer continue. */
export function recordRun(
  activity: Activity,
  result: RunResult | FreePlayResult,
  context: RunContext = {},
): RunOutcome {
  return commitRun(createRun(activity, result, context));
}

/** Stores a run that can still continue. `recordRun` replaces it, or else `commitPendingRun` records it. */
export function savePendingRun(activity: Activity, result: RunResult, context: RunContext): void {
  const run = createRun(activity, result, context);
  setPendingRun(isPracticeRun(run) ? run : null);
}

/** Records the run that was paused when the app was last killed. Returns null without one. */
export function commitPendingRun(): RunOutcome | null {
  const { run } = usePendingRunStore.getState();
  return run && commitRun(run);
}
