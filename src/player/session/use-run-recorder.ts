import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { RunResult } from '@/lib/engine/run-result';
import type { Activity } from '@/lib/progress/activity';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { getFasterTempo } from '@/lib/progress/run-record';

import type { PracticeSession } from './practice-session';
import { attachRunRecorder } from './run-recorder';

export type RunRecorder = {
  /** The outcome of the last finished run. */
  outcome: RunOutcome | null;
  /** The fastest clean speed-trainer pass of the run in progress, which is not stored yet. */
  cleanTempo: number | null;
  addCleanTempo: (tempo: number) => void;
};

/**
 * Records each run of `session`. A session keeps the `getActivity` that it was created with, so that its last run
 * is not credited to the part or the piece that replaces it.
 */
export function useRunRecorder(session: PracticeSession, getActivity: (result: RunResult) => Activity): RunRecorder {
  const { fileStore } = useServices();
  const [outcome, setOutcome] = useState<RunOutcome | null>(null);
  const [cleanTempo, setCleanTempo] = useState<number | null>(null);
  // A run can end before the render that follows its last pass.
  const cleanTempoRef = useRef<number | null>(null);

  function updateCleanTempo(tempo: number | null): void {
    cleanTempoRef.current = tempo;
    setCleanTempo(tempo);
  }

  const attachRecorder = useEffectEvent((attachedSession: PracticeSession) =>
    attachRunRecorder({
      session: attachedSession,
      fileStore,
      getActivity,
      getCleanTempo: () => cleanTempoRef.current,
      onRunEnd: (runOutcome) => {
        updateCleanTempo(null);
        if (runOutcome) setOutcome(runOutcome);
      },
    }),
  );
  useEffect(() => attachRecorder(session), [session]);

  return {
    outcome,
    cleanTempo,
    addCleanTempo: (tempo) => updateCleanTempo(getFasterTempo(cleanTempoRef.current, tempo)),
  };
}
