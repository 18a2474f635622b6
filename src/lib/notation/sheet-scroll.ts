import type { SystemFrame } from './layout-types';
import { findFloorIndex } from '../binary-search';
import { clamp } from '../math';
import type { BarRange } from '../score/score';

export type ScrollMode = 'page' | 'scroll';

/** Lengths are in staff spaces. `height` excludes the part of the view that a floating control covers. */
export type SheetViewport = { systems: readonly SystemFrame[]; height: number; loop: BarRange | null };

export function findSystemAtY(systems: readonly SystemFrame[], y: number): number {
  'worklet';
  return findFloorIndex(systems, y, (system) => system.top);
}

export function findSystemOfBar(systems: readonly SystemFrame[], barIndex: number): number {
  'worklet';
  return findFloorIndex(systems, barIndex, (system) => system.startBar);
}

export function isSystemVisible({ top, bottom }: SystemFrame, scrollY: number, viewHeight: number): boolean {
  'worklet';
  return bottom > scrollY && top < scrollY + viewHeight;
}

/** Returns the systems within `viewHeight` of a view whose top is on page `pageIndex`, a page being one view high. */
export function getNearbySystems(
  systems: readonly SystemFrame[],
  pageIndex: number,
  viewHeight: number,
): SystemFrame[] {
  const firstIndex = findSystemAtY(systems, (pageIndex - 1) * viewHeight);
  return systems.slice(firstIndex, findSystemAtY(systems, (pageIndex + 3) * viewHeight) + 1);
}

export function getMaxScrollY({ systems, height }: SheetViewport): number {
  'worklet';
  return Math.max(0, systems[systems.length - 1].bottom - height);
}

/** Returns the top of the system in `next` that has the first bar of the system at `scrollY` in `previous`. */
export function convertScrollY(
  previous: readonly SystemFrame[],
  next: readonly SystemFrame[],
  scrollY: number,
): number {
  const { startBar } = previous[findSystemAtY(previous, scrollY)];
  return next[findSystemOfBar(next, startBar)].top;
}

/** Returns `scrollY` if it shows everything from `top` to `bottom`, and otherwise `top`. */
function revealRange(scrollY: number, height: number, top: number, bottom: number): number {
  'worklet';
  return top >= scrollY && bottom <= scrollY + height ? scrollY : top;
}

/**
 * Returns the scroll position that follows the playhead from `scrollY`. A page turns as soon as the line after
 * the current one is not fully visible. A loop that fits the viewport stays still in both modes.
 */
export function getFollowScrollY(viewport: SheetViewport, mode: ScrollMode, timeMs: number, scrollY: number): number {
  'worklet';
  const { systems, height, loop } = viewport;
  const maxScrollY = getMaxScrollY(viewport);
  if (loop) {
    const { top } = systems[findSystemOfBar(systems, loop.startBar)];
    const { bottom } = systems[findSystemOfBar(systems, loop.endBar - 1)];
    if (bottom - top <= height) return clamp(revealRange(scrollY, height, top, bottom), 0, maxScrollY);
  }
  const index = findFloorIndex(systems, timeMs, (system) => system.startMs);
  const current = systems[index];
  const next = systems[Math.min(index + 1, systems.length - 1)];
  if (mode === 'page') return clamp(revealRange(scrollY, height, current.top, next.bottom), 0, maxScrollY);
  // The current line rises from the second row to the first while it plays.
  const previousTop = systems[Math.max(0, index - 1)].top;
  const progress = clamp((timeMs - current.startMs) / Math.max(1, current.endMs - current.startMs), 0, 1);
  const startY = clamp(next.bottom - height, previousTop, current.top);
  return clamp(startY + (current.top - startY) * progress, 0, maxScrollY);
}
