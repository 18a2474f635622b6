import { useEffect, useEffectEvent, useState } from 'react';

import { isRunningStatus } from '@/lib/engine/engine-types';

import type { PracticeSession, SessionState } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

const REVEAL_TIMEOUT_MS = 4000;

export type RecedingControls = {
  isReceded: boolean;
  /** Shows the controls during playback, until `REVEAL_TIMEOUT_MS` after the last call. */
  revealControls: () => void;
};

function isPlaybackRequested({ status, isStarting }: SessionState): boolean {
  return isStarting || isRunningStatus(status);
}

/** Hides a player's controls while `session` plays. */
export function useRecedingControls(session: PracticeSession, { isEnabled = true } = {}): RecedingControls {
  const isRunning = useSessionState(session, isPlaybackRequested);
  // Each reveal increments the count, which restarts the timeout.
  const [revealCount, setRevealCount] = useState(0);

  function revealControls(): void {
    if (isPlaybackRequested(session.store.getState())) setRevealCount((count) => count + 1);
  }

  useEffect(() => {
    if (revealCount === 0) return undefined;
    const timeout = setTimeout(() => setRevealCount(0), REVEAL_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [revealCount]);

  const handleStateChange = useEffectEvent((state: SessionState, previous: SessionState) => {
    if (revealCount === 0) return;
    if (!isPlaybackRequested(state)) setRevealCount(0);
    // A drag of the tempo slider can outlast the timeout.
    else if (state.rate !== previous.rate) revealControls();
  });
  useEffect(() => session.store.subscribe((state, previous) => handleStateChange(state, previous)), [session]);

  return { isReceded: isEnabled && isRunning && revealCount === 0, revealControls };
}
