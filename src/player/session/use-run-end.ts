import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import type { RunResult } from '@/lib/engine/run-result';
import { type DayKey, getDayKey } from '@/lib/progress/calendar-days';
import { applyReversibleChange } from '@/storage/persistent-store';

import type { PracticeSession } from './practice-session';

export type RunEndHandler = (result: RunResult, isFinished: boolean) => void;

/**
 * Reports each run of `session` to `onRunEnd`. The system can kill a backgrounded app without notice, so a
 * paused run is also reported when the app leaves the foreground, and that record is rolled back on return.
 */
export function useRunEnd(session: PracticeSession, onRunEnd: RunEndHandler | undefined): void {
  const handleRunEnd = useEffectEvent<RunEndHandler>((result, isFinished) => onRunEnd?.(result, isFinished));
  useEffect(() => subscribeToRunEnds(session, (result, isFinished) => handleRunEnd(result, isFinished)), [session]);
}

function subscribeToRunEnds(session: PracticeSession, onRunEnd: RunEndHandler): () => void {
  /** Set while the paused run is already recorded. */
  let checkpoint: { rollBackRecord: () => void; dayKey: DayKey } | null = null;

  function reportPausedRun(): void {
    session.pausePlayback();
    if (checkpoint || session.getState().status !== 'paused') return;
    const rollBackRecord = applyReversibleChange(() => onRunEnd(session.getResult(), false));
    checkpoint = { rollBackRecord, dayKey: getDayKey(Date.now()) };
  }

  function reopenPausedRun(): void {
    if (!checkpoint) return;
    // A loop's practice stays on the day on which it happened. A piece stays one run, so that it can be scored.
    if (session.getState().loop && checkpoint.dayKey !== getDayKey(Date.now())) session.splitRun();
    else checkpoint.rollBackRecord();
    checkpoint = null;
  }

  const appStateSubscription = AppState.addEventListener('change', (appState: AppStateStatus) =>
    appState === 'active' ? reopenPausedRun() : reportPausedRun(),
  );
  const subscriptions = [
    () => appStateSubscription.remove(),
    // A kit gesture can resume or restart while the app is inactive.
    session.store.subscribe(({ isStarting }) => {
      if (isStarting) reopenPausedRun();
    }),
    session.events.on('finish', (result) => onRunEnd(result, true)),
    session.events.on('reset', (result) => {
      if (result && !checkpoint) onRunEnd(result, false);
      checkpoint = null;
    }),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    reportPausedRun();
  };
}
