import { useActiveSessionStore } from '@/player/session/active-session';

import type { FakeMidiInput } from './fake-midi-input';
import { replayNotes, type ReplayOptions } from './replay-notes';

/** Plays along with whichever player is focused. Returns the function that stops it. */
export function replayActiveSession(midiInput: FakeMidiInput, options?: ReplayOptions): () => void {
  let stopReplay: (() => void) | undefined;

  function restartReplay(): void {
    const { session } = useActiveSessionStore.getState();
    stopReplay?.();
    stopReplay = session ? replayNotes(midiInput, session, options) : undefined;
  }

  restartReplay();
  const unsubscribe = useActiveSessionStore.subscribe(restartReplay);
  return () => {
    unsubscribe();
    stopReplay?.();
  };
}
