import { presentUndoToast } from '@/components/ui/toast-store';

import type { PracticeSession } from './session/practice-session';

/** Clears the loop of `session`, if it has one, and offers to restore it. */
export function clearLoop(session: PracticeSession): void {
  const { loop } = session.getState();
  if (!loop) return;
  session.setLoop(null);
  presentUndoToast('Loop cleared', () => session.setLoop(loop));
}
