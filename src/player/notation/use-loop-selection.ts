import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { findBarAtPoint, getLoopHandles, type PagePoint, type SheetLayout } from '@/lib/notation/layout-sheet';
import { getDraggedLoop, type LoopDrag } from '@/lib/notation/loop-drag';
import type { BarRange } from '@/lib/score/score';

import type { PracticeSession } from '../session/practice-session';

export type LoopSelection = {
  /** The range being dragged, or else the session's loop. */
  displayedLoop: BarRange | null;
  loopHandles: PagePoint[];
  updateDrag: (drag: LoopDrag) => void;
  /** Sets the loop of `drag`; null cancels the drag. */
  finishDrag: (drag: LoopDrag | null) => void;
  seekToPoint: (point: PagePoint) => void;
};

/** Turns drags and taps on the page into the loop and the position of `session`. */
export function useLoopSelection(session: PracticeSession, layout: SheetLayout, loop: BarRange | null): LoopSelection {
  const [draftLoop, setDraftLoop] = useState<BarRange | null>(null);
  const displayedLoop = draftLoop ?? loop;
  const loopHandles = useMemo(
    () => (displayedLoop ? getLoopHandles(layout, displayedLoop) : []),
    [layout, displayedLoop],
  );

  const updateDrag = useCallback(
    (drag: LoopDrag) => {
      const nextLoop = getDraggedLoop(layout, loop, drag);
      setDraftLoop((previous) => (shallow(previous, nextLoop) ? previous : nextLoop));
    },
    [layout, loop],
  );

  const finishDrag = useCallback(
    (drag: LoopDrag | null) => {
      const nextLoop = drag ? getDraggedLoop(layout, loop, drag) : loop;
      if (!shallow(nextLoop, loop)) session.setLoop(nextLoop);
      setDraftLoop(null);
    },
    [session, layout, loop],
  );

  const seekToPoint = useCallback(
    (point: PagePoint) => {
      const { barIndex } = findBarAtPoint(layout, point);
      // The engine keeps the playhead inside the loop.
      if (loop && (barIndex < loop.startBar || barIndex >= loop.endBar)) session.setLoop(null);
      session.seekToBar(barIndex);
    },
    [session, layout, loop],
  );

  return { displayedLoop, loopHandles, updateDrag, finishDrag, seekToPoint };
}
