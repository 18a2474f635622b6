import { announceAchievements } from '@/components/progress/announce-achievements';
import type { RunResult } from '@/lib/engine/run-result';
import type { Activity } from '@/lib/progress/activity';
import { extendPracticeTime, NO_PRACTICE_TIME } from '@/lib/progress/practice-time';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import type { RunContext } from '@/lib/progress/run-record';
import type { FileStore } from '@/services/files/file-store';
import { recordRun, savePendingRun } from '@/stores/progress/record-run';
import { saveTake } from '@/stores/takes/takes-store';

import type { PracticeSession } from './practice-session';

type RunRecorderOptions = {
  session: PracticeSession;
  fileStore: FileStore;
  getActivity: (result: RunResult) => Activity;
  /** Returns the fastest clean speed-trainer pass of the run in progress. */
  getCleanTempo: () => number | null;
  /** `outcome` is null for a run that a seek, a restart or leaving abandoned. */
  onRunEnd: (outcome: RunOutcome | null) => void;
};

/**
 * Records each run of `session` once, with its take. A paused run can still continue, so it is only saved as pending, in case the
 * system kills the app. Returns the function that records the run in progress and detaches.
 */
export function attachRunRecorder(options: RunRecorderOptions): () => void {
  const { session, fileStore, getActivity, getCleanTempo, onRunEnd } = options;
  let practiceTime = NO_PRACTICE_TIME;

  function updateContext({ durationMs }: RunResult): RunContext {
    practiceTime = extendPracticeTime(practiceTime, durationMs, new Date());
    return { practiceTime, cleanTempo: getCleanTempo() };
  }

  function endRun(result: RunResult): RunOutcome {
    const outcome = recordRun(getActivity(result), result, updateContext(result));
    void saveTake(fileStore, { outcome, result, score: session.score, notes: session.notes });
    practiceTime = NO_PRACTICE_TIME;
    return outcome;
  }

  /** An abandoned run has no results sheet, so its achievements are announced in a toast. */
  function abandonRun(result: RunResult): void {
    announceAchievements(endRun(result).newAchievements);
    onRunEnd(null);
  }

  const subscriptions = [
    session.store.subscribe(({ status }, previous) => {
      if (status !== 'paused' || previous.status === 'paused') return;
      const result = session.getResult();
      savePendingRun(getActivity(result), result, updateContext(result));
    }),
    session.events.on('finish', (result) => onRunEnd(endRun(result))),
    session.events.on('reset', (result) => {
      if (result) abandonRun(result);
    }),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    session.pausePlayback();
    if (session.getState().status === 'paused') abandonRun(session.getResult());
  };
}
