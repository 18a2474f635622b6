import type { SystemFrame, SystemVisit } from './layout-types';
import { findFloorIndex } from '../binary-search';
import { clamp } from '../math';
import type { BarRange } from '../score/score';

export type ScrollMode = 'page' | 'scroll';

/** The lines in page order and in playback order. */
export type SheetLines = { systems: readonly SystemFrame[]; visits: readonly SystemVisit[] };

/** Lengths are in staff spaces. `height` excludes the part of the view that a floating control covers. */
export type SheetViewport = SheetLines & { height: number; loop: BarRange | null };

export function findSystemAtY(systems: readonly SystemFrame[], y: number): number {
  'worklet';
  return findFloorIndex(systems, y, (system) => system.top);
}

/** Returns the line that shows the played bar `barIndex`. */
export function findSystemOfBar({ systems, visits }: SheetLines, barIndex: number): SystemFrame {
  'worklet';
  return systems[visits[findFloorIndex(visits, barIndex, (visit) => visit.startBar)].systemIndex];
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
export function convertScrollY(previous: SheetLines, next: SheetLines, scrollY: number): number {
  const systemIndex = findSystemAtY(previous.systems, scrollY);
  return findSystemOfBar(next, previous.visits.find((visit) => visit.systemIndex === systemIndex)?.startBar ?? 0).top;
}

/** Returns the page range of the lines of `loop`, or of as many of them as exceed the viewport. */
function getLoopExtent({ systems, visits, height }: SheetViewport, loop: BarRange): { top: number; bottom: number } {
  'worklet';
  let top = Infinity;
  let bottom = -Infinity;
  let index = findFloorIndex(visits, loop.startBar, (visit) => visit.startBar);
  for (; index < visits.length && visits[index].startBar < loop.endBar && bottom - top <= height; index++) {
    top = Math.min(top, systems[visits[index].systemIndex].top);
    bottom = Math.max(bottom, systems[visits[index].systemIndex].bottom);
  }
  return { top, bottom };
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
  const { systems, visits, height, loop } = viewport;
  const maxScrollY = getMaxScrollY(viewport);
  if (loop) {
    const { top, bottom } = getLoopExtent(viewport, loop);
    if (bottom - top <= height) return clamp(revealRange(scrollY, height, top, bottom), 0, maxScrollY);
  }
  const index = findFloorIndex(visits, timeMs, (visit) => visit.startMs);
  const { systemIndex, startMs, endMs } = visits[index];
  const current = systems[systemIndex];
  const next = systems[visits[Math.min(index + 1, visits.length - 1)].systemIndex];
  if (next.top < current.top || next.top > current.bottom) {
    // A repeat or jump follows. Its target is shown too if both lines fit.
    const top = Math.min(current.top, next.top);
    const bottom = Math.max(current.bottom, next.bottom);
    const range = bottom - top <= height ? { top, bottom } : current;
    return clamp(revealRange(scrollY, height, range.top, range.bottom), 0, maxScrollY);
  }
  if (mode === 'page') return clamp(revealRange(scrollY, height, current.top, next.bottom), 0, maxScrollY);
  // The current line rises from the second row to the first while it plays.
  const previous = systems[visits[Math.max(0, index - 1)].systemIndex];
  const progress = clamp((timeMs - startMs) / Math.max(1, endMs - startMs), 0, 1);
  const startY = clamp(next.bottom - height, previous.bottom === current.top ? previous.top : current.top, current.top);
  return clamp(startY + (current.top - startY) * progress, 0, maxScrollY);
}
