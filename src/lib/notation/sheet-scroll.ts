import type { SystemFrame, SystemVisit } from './layout-types';
import { findFloorIndex } from '../binary-search';
import { clamp } from '../math';
import type { BarRange } from '../score/score';

export type ScrollMode = 'page' | 'scroll';

/** The lines in page order and in playback order. */
type SheetLines = { systems: readonly SystemFrame[]; visits: readonly SystemVisit[] };

/** Lengths are in staff spaces. */
export type SheetViewport = SheetLines & { height: number; loop: BarRange | null };

/** The next line to play, drawn at page y `top` instead of the lines from there on. */
export type LinePreview = { frame: SystemFrame; top: number };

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

/** Returns the line that is played after the visit at `visitIndex`: at the end of the loop, the loop's first line. */
function getNextSystem(viewport: SheetViewport, visitIndex: number): SystemFrame {
  'worklet';
  const { systems, visits, loop } = viewport;
  if (loop && visits[visitIndex].endBar >= loop.endBar) return findSystemOfBar(viewport, loop.startBar);
  return systems[visits[Math.min(visitIndex + 1, visits.length - 1)].systemIndex];
}

function isJump(current: SystemFrame, next: SystemFrame): boolean {
  'worklet';
  return next.top < current.top || next.top > current.bottom;
}

function getCombinedExtent(first: SystemFrame, second: SystemFrame): { top: number; bottom: number } {
  'worklet';
  return { top: Math.min(first.top, second.top), bottom: Math.max(first.bottom, second.bottom) };
}

/**
 * Returns the preview to draw while the visit at `visitIndex` plays. It is null unless a loop, repeat or jump leads
 * to a line that the viewport cannot show together with the current one.
 */
export function findLinePreview(viewport: SheetViewport, visitIndex: number): LinePreview | null {
  'worklet';
  const current = viewport.systems[viewport.visits[visitIndex].systemIndex];
  const next = getNextSystem(viewport, visitIndex);
  const { top, bottom } = getCombinedExtent(current, next);
  return isJump(current, next) && bottom - top > viewport.height ? { frame: next, top: current.bottom } : null;
}

/**
 * Returns the scroll position that follows the playhead from `scrollY`. A page turns as soon as the line after
 * the current one is not fully visible. A loop that fits the viewport stays still in both modes. The result exceeds
 * `getMaxScrollY` only to show a preview below the last line.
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
  const preview = findLinePreview(viewport, index);
  if (preview) {
    const previewBottom = preview.top + preview.frame.bottom - preview.frame.top;
    return Math.min(current.top, Math.max(0, scrollY, previewBottom - height));
  }
  const next = getNextSystem(viewport, index);
  if (isJump(current, next)) {
    const { top, bottom } = getCombinedExtent(current, next);
    return clamp(revealRange(scrollY, height, top, bottom), 0, maxScrollY);
  }
  if (mode === 'page') return clamp(revealRange(scrollY, height, current.top, next.bottom), 0, maxScrollY);
  // The current line rises from the second row to the first while it plays.
  const previous = systems[visits[Math.max(0, index - 1)].systemIndex];
  const progress = clamp((timeMs - startMs) / Math.max(1, endMs - startMs), 0, 1);
  const startY = clamp(next.bottom - height, previous.bottom === current.top ? previous.top : current.top, current.top);
  return clamp(startY + (current.top - startY) * progress, 0, maxScrollY);
}
