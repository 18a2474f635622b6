import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AnimatedCanvas } from '@/components/ui/animated-canvas';
import type { Size } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { layoutFittedSheet, layoutSheet, type PagePoint, type SheetLayout } from '@/lib/notation/layout-sheet';
import type { MeasuredScore } from '@/lib/notation/layout-types';
import { getNearbySystems, type ScrollMode } from '@/lib/notation/sheet-scroll';

import { drawSheet, type SheetScene } from './draw-sheet';
import type { NotationStyle } from './notation-style';
import { createSystemRecorder, type DrawNoteheads, type RecordedSystem } from './record-system';
import { pressOverlay, type SheetOverlay, useVisibleBars } from './sheet-overlay';
import { useLinePreview } from './use-line-preview';
import { useLoopSelection } from './use-loop-selection';
import { useSheetGestures } from './use-sheet-gestures';
import { useSheetScroll } from './use-sheet-scroll';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

/** The staff is sized for this share of the window's height, so that receding controls do not change the line breaks. */
const REFERENCE_HEIGHT_RATIO = 0.65;

export type SheetOptions = {
  session: PracticeSession;
  /** `page` turns ahead of the player; `scroll` moves continuously. */
  scrollMode: ScrollMode;
  /** From `MIN_ZOOM` to `MAX_ZOOM`. */
  zoom: number;
  /** Raises `zoom` until a short piece fills this many points. */
  pageHeight?: number;
  /** Takes no touches and omits the loop handles. */
  isReadOnly?: boolean;
  /** Called when a pinch ends. */
  onZoomChange?: (zoom: number) => void;
  /** Hides each bar until one beat before its downbeat. */
  isSightReading?: boolean;
  overlay?: SheetOverlay;
};

type SheetPageProps = SheetOptions & { measured: MeasuredScore; size: Size; notationStyle: NotationStyle };

/** The interactive page of `NotationSheet`, once its size, fonts and measurements are known. */
export function SheetPage(props: SheetPageProps): ReactElement {
  const { session, scrollMode, zoom, pageHeight, onZoomChange, isReadOnly = false, isSightReading = false } = props;
  const { measured, size, overlay, notationStyle: style } = props;
  const referenceHeight = useWindowLayout().height * REFERENCE_HEIGHT_RATIO;
  const { position, noteGrades } = session;
  const loop = useSessionState(session, (state) => state.loop);
  const layout = useMemo(
    () =>
      pageHeight
        ? layoutFittedSheet(measured, { width: size.width, height: referenceHeight, pageHeight }, zoom)
        : layoutSheet(measured, size.width, referenceHeight, zoom),
    [measured, size.width, referenceHeight, pageHeight, zoom],
  );
  const viewport = useMemo(
    () => ({ systems: layout.systems, visits: layout.visits, height: size.height / layout.staffSpace, loop }),
    [layout, size.height, loop],
  );
  const scroll = useSheetScroll(session, viewport, scrollMode);
  const selection = useLoopSelection(session, layout, loop);
  const handleTap = (point: PagePoint): void => {
    if (overlay) pressOverlay(overlay, layout, point);
    selection.seekToPoint(point);
  };
  const { gesture, pinchScale } = useSheetGestures({
    layout,
    viewport,
    scroll,
    selection,
    zoom,
    onZoomChange,
    onTap: handleTap,
  });

  const { scrollY } = scroll;
  const { displayedLoop, loopHandles } = selection;
  const systems = useNearbySystems(layout, style, scrollY, viewport.height, overlay?.drawNoteheads);
  useVisibleBars(layout, scrollY, viewport.height, overlay?.onVisibleBarsChange);
  const preview = useLinePreview(session, layout, viewport, style, overlay?.drawNoteheads);
  const scene = useMemo((): SheetScene => {
    const { staffSpace, margin } = layout;
    const barCount = layout.measured.playedBars.length;
    return {
      systems,
      preview,
      barCount,
      style,
      size,
      staffSpace,
      margin,
      loop: displayedLoop,
      loopHandles,
      isReadOnly,
      isSightReading,
    };
  }, [layout, systems, preview, style, size, displayedLoop, loopHandles, isReadOnly, isSightReading]);
  const frame = useDerivedValue(() => ({
    position: position.get(),
    grades: noteGrades.get(),
    scrollY: scrollY.get(),
    pinchScale: pinchScale.get(),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, isReadOnly && { pointerEvents: 'none' }]}>
        <AnimatedCanvas draw={drawSheet} scene={scene} frame={frame} />
      </View>
    </GestureDetector>
  );
}

/**
 * Returns the recorded systems from one view height above the viewport to one below it. Only they reach the UI
 * thread, and they change once per scrolled view height.
 */
function useNearbySystems(
  { measured, systems }: SheetLayout,
  style: NotationStyle,
  scrollY: SharedValue<number>,
  viewHeight: number,
  drawNoteheads: DrawNoteheads | undefined,
): RecordedSystem[] {
  const [pageIndex, setPageIndex] = useState(0);
  useAnimatedReaction(
    () => Math.floor(scrollY.get() / viewHeight),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setPageIndex, index);
    },
  );
  const recordSystems = useMemo(
    () => createSystemRecorder(measured, style, drawNoteheads),
    [measured, style, drawNoteheads],
  );
  return useMemo(
    () => recordSystems(getNearbySystems(systems, pageIndex, viewHeight)),
    [recordSystems, systems, pageIndex, viewHeight],
  );
}
