import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { isRunningStatus } from '@/lib/engine/engine-types';
import { findBarAtPoint, type PagePoint, type SheetLayout } from '@/lib/notation/layout-sheet';
import { getDraggedLoop, type LoopDrag } from '@/lib/notation/loop-drag';
import { getLoopHandles } from '@/lib/notation/loop-handles';
import type { Loop } from '@/lib/score/loop';

import { seekToAnyBar } from '../clear-loop';
import type { PracticeSession } from '../session/practice-session';

export type LoopSelection = {
  /** The range being dragged, or else the session's loop. */
  displayedLoop: Loop | null;
  loopHandles: PagePoint[];
  updateDrag: (drag: LoopDrag) => void;
  /** Sets the loop of `drag`; null cancels the drag. */
  finishDrag: (drag: LoopDrag | null) => void;
  seekToPoint: (point: PagePoint) => void;
};

function isRunning(session: PracticeSession): boolean {
  return isRunningStatus(session.getState().status);
}

/**
 * Turns drags and taps on the page into the loop and the position of `session`. Both start a new run, so they are
 * ignored during playback, when a touch on the page is likely to have missed a pad.
 */
export function useLoopSelection(session: PracticeSession, layout: SheetLayout, loop: Loop | null): LoopSelection {
  const [draftLoop, setDraftLoop] = useState<Loop | null>(null);
  const displayedLoop = draftLoop ?? loop;
  const loopHandles = useMemo(
    () => (displayedLoop ? getLoopHandles(layout, displayedLoop) : []),
    [layout, displayedLoop],
  );

  const updateDrag = useCallback(
    (drag: LoopDrag) => {
      if (isRunning(session)) return;
      const nextLoop = getDraggedLoop(layout, loop, drag);
      setDraftLoop((previous) => (shallow(previous, nextLoop) ? previous : nextLoop));
    },
    [session, layout, loop],
  );

  const finishDrag = useCallback(
    (drag: LoopDrag | null) => {
      const nextLoop = drag && !isRunning(session) ? getDraggedLoop(layout, loop, drag) : loop;
      if (!shallow(nextLoop, loop)) session.setLoop(nextLoop);
      setDraftLoop(null);
    },
    [session, layout, loop],
  );

  const seekToPoint = useCallback(
    (point: PagePoint) => {
      if (!isRunning(session)) seekToAnyBar(session, findBarAtPoint(layout, point).barIndex);
    },
    [session, layout],
  );

  return { displayedLoop, loopHandles, updateDrag, finishDrag, seekToPoint };
}
