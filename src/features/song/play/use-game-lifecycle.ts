import { useFocusEffect } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';

import type { PracticeSession, SessionState } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { useSuspension } from '@/player/session/use-suspension';

type GameLifecycle = {
  isPauseMenuOpen: boolean;
  pauseGame: () => void;
  resumeGame: () => void;
  restartGame: () => void;
};

/** A finished run and a lost kit each have a sheet of their own. */
function isIdleSession({ status, isStarting, isKitLost }: SessionState): boolean {
  return (status === 'ready' || status === 'paused') && !isStarting && !isKitLost;
}

/** Starts `session` as soon as the audio is ready, and opens the pause menu whenever anything stops it. */
export function useGameLifecycle(session: PracticeSession, isAudioReady: boolean): GameLifecycle {
  const [isStartPending, setIsStartPending] = useState(true);
  const isIdle = useSessionState(session, isIdleSession);
  const isFinished = useSessionState(session, ({ status }) => status === 'finished');
  const isPauseMenuOpen = isIdle && !isStartPending;

  const pauseGame = useCallback(() => {
    setIsStartPending(false);
    session.pausePlayback();
  }, [session]);

  useEffect(
    () =>
      session.store.subscribe(({ isStarting }) => {
        if (isStarting) setIsStartPending(false);
      }),
    [session],
  );
  useFocusEffect(
    useCallback(() => {
      if (isStartPending && isAudioReady) void session.startPlayback();
    }, [session, isStartPending, isAudioReady]),
  );
  // The session pauses running playback, but not a start that is waiting for the audio.
  useSuspension(pauseGame);
  // The Android back button pauses a run instead of discarding it.
  usePreventRemove(!isPauseMenuOpen && !isFinished, pauseGame);

  return {
    isPauseMenuOpen,
    pauseGame,
    resumeGame: () => setIsStartPending(true),
    restartGame: () => {
      session.resetPlayback();
      setIsStartPending(true);
    },
  };
}
