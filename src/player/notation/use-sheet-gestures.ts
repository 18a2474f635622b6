import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, type SharedValue, useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useFrameWorklet } from '@/hooks/use-frame-worklet';
import { clamp } from '@/lib/math';
import type { PagePoint, SheetLayout } from '@/lib/notation/layout-sheet';
import { type LoopDrag, startLoopDrag } from '@/lib/notation/loop-drag';
import { getMaxScrollY, type SheetViewport } from '@/lib/notation/sheet-scroll';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/notation/zoom';

import type { LoopSelection } from './use-loop-selection';
import type { SheetScroll } from './use-sheet-scroll';

const DRAG_THRESHOLD = 10;
const HANDLE_TOUCH_RADIUS = 0.6 * TOUCH_TARGET_SIZE;
const FOLLOW_DELAY_MS = 3000;
/** A loop drag within this many staff spaces of the top or bottom edge scrolls the page. */
const EDGE_HEIGHT = 3;
const EDGE_SCROLL_SPACES_PER_MS = 0.03;

type SheetGestureOptions = {
  layout: SheetLayout;
  viewport: SheetViewport;
  scroll: SheetScroll;
  selection: LoopSelection;
  zoom: number;
  onZoomChange?: (zoom: number) => void;
  onTap: (point: PagePoint) => void;
};

type SheetGestures = { gesture: ComposedGesture; pinchScale: SharedValue<number> };

/** One pan gesture both scrolls and selects the loop, so the two never compete. */
export function useSheetGestures({
  layout,
  viewport,
  scroll,
  selection,
  zoom,
  onZoomChange,
  onTap,
}: SheetGestureOptions): SheetGestures {
  // The worklets capture these values, not the objects that hold the whole score.
  const { staffSpace, margin } = layout;
  const { scrollY, followDelayMs } = scroll;
  const { loopHandles, updateDrag, finishDrag } = selection;
  const viewHeight = viewport.height;
  const maxScrollY = getMaxScrollY(viewport);
  const touchOrigin = useSharedValue({ x: 0, y: 0 });
  const loopDrag = useSharedValue<LoopDrag | null>(null);
  const isDecelerating = useSharedValue(false);
  const wasDecelerating = useSharedValue(false);
  const pinchScale = useSharedValue(1);

  const convertToPagePoint = (touch: { x: number; y: number }): PagePoint => {
    'worklet';
    return { x: (touch.x - margin) / staffSpace, y: touch.y / staffSpace + scrollY.get() };
  };

  const moveLoopDrag = (drag: LoopDrag, point: PagePoint): void => {
    'worklet';
    const movedDrag = { target: drag.target, origin: drag.origin, point };
    loopDrag.set(movedDrag);
    scheduleOnRN(updateDrag, movedDrag);
  };

  useFrameWorklet(({ timeSincePreviousFrame }) => {
    'worklet';
    const drag = loopDrag.get();
    if (!drag) return;
    const viewY = drag.point.y - scrollY.get();
    const edgeDepth = clamp((viewY - clamp(viewY, EDGE_HEIGHT, viewHeight - EDGE_HEIGHT)) / EDGE_HEIGHT, -1, 1);
    const step = edgeDepth * EDGE_SCROLL_SPACES_PER_MS * (timeSincePreviousFrame ?? 0);
    if (step === 0) return;
    scrollY.set(clamp(scrollY.get() + step, 0, maxScrollY));
    moveLoopDrag(drag, { x: drag.point.x, y: viewY + scrollY.get() });
  });

  const pan = Gesture.Pan()
    .withTestId('sheet-pan')
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      touchOrigin.set({ x, y });
      wasDecelerating.set(isDecelerating.get());
      cancelAnimation(scrollY);
    })
    .onStart((event) => {
      const origin = convertToPagePoint(touchOrigin.get());
      followDelayMs.set(Infinity);
      loopDrag.set(startLoopDrag(origin, convertToPagePoint(event), loopHandles, HANDLE_TOUCH_RADIUS / staffSpace));
    })
    .onChange((event) => {
      const drag = loopDrag.get();
      if (drag) moveLoopDrag(drag, convertToPagePoint(event));
      else scrollY.set(clamp(scrollY.get() - event.changeY / staffSpace, 0, maxScrollY));
    })
    .onEnd(({ velocityY }, isCompleted) => {
      const drag = loopDrag.get();
      loopDrag.set(null);
      followDelayMs.set(FOLLOW_DELAY_MS);
      if (drag) {
        scheduleOnRN(finishDrag, isCompleted ? drag : null);
      } else if (isCompleted) {
        isDecelerating.set(true);
        scrollY.set(
          withDecay({ velocity: -velocityY / staffSpace, clamp: [0, maxScrollY] }, () => isDecelerating.set(false)),
        );
      }
    });

  const tap = Gesture.Tap()
    .withTestId('sheet-tap')
    .maxDistance(DRAG_THRESHOLD)
    .onEnd((event, isCompleted) => {
      // A tap on a moving page only stops it.
      if (isCompleted && !wasDecelerating.get()) scheduleOnRN(onTap, convertToPagePoint(event));
    });

  const pinch = Gesture.Pinch()
    .withTestId('sheet-pinch')
    .onUpdate(({ scale }) => pinchScale.set(clamp(zoom * scale, MIN_ZOOM, MAX_ZOOM) / zoom))
    .onEnd((_, isCompleted) => {
      if (isCompleted && onZoomChange) scheduleOnRN(onZoomChange, Math.round(zoom * pinchScale.get() * 100) / 100);
      pinchScale.set(1);
    });

  return { gesture: Gesture.Race(pinch, pan, tap), pinchScale };
}
