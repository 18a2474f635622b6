import { useState } from 'react';

import { announceAchievements } from '@/components/progress/announce-achievements';
import type { RunResult } from '@/lib/engine/run-result';
import type { RunOutcome } from '@/stores/progress/record-runs';

import type { RunEndHandler } from './use-run-end';

/**
 * Returns the outcome of the last finished run and a session's `onRunEnd`. An abandoned run has no
 * results sheet, so its achievements are announced in a toast.
 */
export function useRunOutcome<Outcome extends RunOutcome>(
  recordRun: (result: RunResult, isFinished: boolean) => Outcome,
): [Outcome | null, RunEndHandler] {
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  function handleRunEnd(result: RunResult, isFinished: boolean): void {
    const runOutcome = recordRun(result, isFinished);
    if (isFinished) setOutcome(runOutcome);
    else announceAchievements(runOutcome.newAchievements);
  }

  return [outcome, handleRunEnd];
}
