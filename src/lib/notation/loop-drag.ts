import { findBarAtPoint, type PagePoint, type SheetLayout } from './layout-sheet';
import { findBeatAtPoint } from './loop-handles';
import {
  type BeatPosition,
  createLoop,
  getLastBeat,
  getLoopEnd,
  getLoopStart,
  getNextBeat,
  type Loop,
} from '../score/loop';

/** A handle sits below its staff, so its line is looked up this many staff spaces above the finger. */
const HANDLE_OFFSET_Y = 4;

/** `target` is what the drag moves: a new range of bars, or one end of the existing loop. */
export type LoopDrag = { target: 'range' | 'startHandle' | 'endHandle'; origin: PagePoint; point: PagePoint };

function isBefore(first: BeatPosition, second: BeatPosition): boolean {
  return (first.barIndex - second.barIndex || first.beatIndex - second.beatIndex) < 0;
}

/** Moves one end of `loop` to the beat that is nearest to the finger, at least one beat from the other end. */
function moveLoopEnd(layout: SheetLayout, loop: Loop, { target, point }: LoopDrag): Loop {
  const { score } = layout.measured;
  const start = getLoopStart(loop);
  const end = getLoopEnd(loop);
  const staffPoint = { x: point.x, y: point.y - HANDLE_OFFSET_Y };
  const beat = findBeatAtPoint(layout, staffPoint, target === 'startHandle' ? loop.startBar : loop.endBar - 1);
  return target === 'startHandle'
    ? createLoop(isBefore(beat, end) ? beat : getLastBeat(score, loop), end)
    : createLoop(start, isBefore(start, beat) ? beat : getNextBeat(score, start));
}

/** Returns the loop that `drag` selects. A new range has whole bars. */
export function getDraggedLoop(layout: SheetLayout, loop: Loop | null, drag: LoopDrag): Loop {
  const { target, origin, point } = drag;
  if (loop && target !== 'range') return moveLoopEnd(layout, loop, drag);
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
