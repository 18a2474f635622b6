import { useMemo } from 'react';

import { findFloorIndex } from '@/lib/binary-search';
import { isRunningStatus } from '@/lib/engine/engine-types';
import type { SheetLayout } from '@/lib/notation/layout-sheet';
import { findLinePreview, type SheetViewport } from '@/lib/notation/sheet-scroll';

import type { SheetScene } from './draw-sheet';
import type { NotationStyle } from './notation-style';
import { type DrawNoteheads, recordSystem } from './record-system';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

/** Returns the preview of the line that playback is about to jump to. A stopped page has none, so that it can be edited. */
export function useLinePreview(
  session: PracticeSession,
  { measured }: SheetLayout,
  viewport: SheetViewport,
  style: NotationStyle,
  drawNoteheads?: DrawNoteheads,
): SheetScene['preview'] {
  // The selector returns an index only when there is a preview, so other line changes cause no render.
  const visitIndex = useSessionState(session, ({ status, barIndex }) => {
    const index = findFloorIndex(viewport.visits, barIndex, (visit) => visit.startBar);
    return isRunningStatus(status) && findLinePreview(viewport, index) ? index : null;
  });
  return useMemo(() => {
    const preview = visitIndex === null ? null : findLinePreview(viewport, visitIndex);
    return preview && { system: recordSystem(measured, preview.frame, style, drawNoteheads), top: preview.top };
  }, [measured, viewport, style, drawNoteheads, visitIndex]);
}
