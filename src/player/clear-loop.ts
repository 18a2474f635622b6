import { presentUndoToast } from '@/components/ui/toast-store';

import type { PracticeSession } from './session/practice-session';

/** Clears the loop of `session`, if it has one, and offers to restore it. */
export function clearLoop(session: PracticeSession): void {
  const { loop } = session.getState();
  if (!loop) return;
  session.setLoop(null);
  presentUndoToast('Loop cleared', () => session.setLoop(loop));
}

/** Seeks to `barIndex`, and clears a loop that excludes it, because the engine keeps the playhead inside the loop. */
export function seekToAnyBar(session: PracticeSession, barIndex: number): void {
  const { loop } = session.getState();
  if (loop && (barIndex < loop.startBar || barIndex >= loop.endBar)) clearLoop(session);
  session.seekToBar(barIndex);
}
