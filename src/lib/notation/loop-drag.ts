import { findBarAtPoint, type PagePoint, type SheetLayout } from './layout-sheet';
import type { BarRange } from '../score/score';

/** A handle sits below its staff, so its line is looked up this many staff spaces above the finger. */
const HANDLE_OFFSET_Y = 4;

/** `target` is what the drag moves: a new range of bars, or one end of the existing loop. */
export type LoopDrag = { target: 'range' | 'startHandle' | 'endHandle'; origin: PagePoint; point: PagePoint };

/** Returns the loop that `drag` selects. A handle snaps to the nearest bar line, at least one bar from the other. */
export function getDraggedLoop(
  layout: SheetLayout,
  loop: BarRange | null,
  { target, origin, point }: LoopDrag,
): BarRange {
  if (loop && target !== 'range') {
    const handleBar = target === 'startHandle' ? loop.startBar : loop.endBar - 1;
    const { barIndex, fraction } = findBarAtPoint(layout, { x: point.x, y: point.y - HANDLE_OFFSET_Y }, handleBar);
    const barLine = barIndex + Math.round(fraction);
    return target === 'startHandle'
      ? { startBar: Math.min(barLine, loop.endBar - 1), endBar: loop.endBar }
      : { startBar: loop.startBar, endBar: Math.max(barLine, loop.startBar + 1) };
  }
  const originBar = findBarAtPoint(layout, origin).barIndex;
  const pointBar = findBarAtPoint(layout, point, originBar).barIndex;
  return { startBar: Math.min(originBar, pointBar), endBar: Math.max(originBar, pointBar) + 1 };
}

/**
 * Classifies a drag by its first movement, from `origin` to `point`. One that starts within `handleRadius` of a
 * handle moves the nearer handle, a sideways one selects bars, and any other scrolls, for which the result is null.
 */
export function startLoopDrag(
  origin: PagePoint,
  point: PagePoint,
  handles: readonly PagePoint[],
  handleRadius: number,
): LoopDrag | null {
  'worklet';
  const distances = handles.map(({ x, y }) => Math.hypot(x - origin.x, y - origin.y));
  if (distances.some((distance) => distance <= handleRadius)) {
    return { target: distances[0] < distances[1] ? 'startHandle' : 'endHandle', origin, point };
  }
  return Math.abs(point.x - origin.x) > Math.abs(point.y - origin.y) ? { target: 'range', origin, point } : null;
}
