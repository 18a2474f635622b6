import { engraveSystem } from './engrave-system';
import { getSystemVisits, layoutNotation } from './layout-notation';
import type { MeasuredScore, SystemFrame, SystemVisit } from './layout-types';
import { findSystemAtY } from './sheet-scroll';
import { MAX_ZOOM } from './zoom';
import { clamp } from '../math';

// In points.
const MIN_STAFF_SPACE = 7;
const MAX_STAFF_SPACE = 10.5;
const MIN_MARGIN = 14;
const MAX_MARGIN = 28;

// In staff spaces. At zoom 1 the view holds a bar of sixteenths across and two lines down.
const MIN_VIEW_WIDTH = 46;
const MIN_VIEW_HEIGHT = 28;

const FIT_ZOOM_STEP = 0.1;

/** Page coordinates are in staff spaces, from the left end of the staves and the top of the first system. */
export type PagePoint = { x: number; y: number };

export type SheetLayout = {
  measured: MeasuredScore;
  /** In page order. */
  systems: SystemFrame[];
  /** In playback order. */
  visits: SystemVisit[];
  /** Points per staff space. */
  staffSpace: number;
  /** Points on each side of the staves. */
  margin: number;
};

/** Lays the score out for a view of `width` by `height` points. */
export function layoutSheet(measured: MeasuredScore, width: number, height: number, zoom: number): SheetLayout {
  const fittingSpace = Math.min(width / MIN_VIEW_WIDTH, height / MIN_VIEW_HEIGHT);
  const staffSpace = clamp(fittingSpace, MIN_STAFF_SPACE, MAX_STAFF_SPACE) * zoom;
  const margin = clamp(width / 36, MIN_MARGIN, MAX_MARGIN);
  const systems = layoutNotation(measured, Math.max(1, (width - 2 * margin) / staffSpace));
  return { measured, systems, visits: getSystemVisits(measured, systems), staffSpace, margin };
}

/** Like `layoutSheet`, but raises `minZoom` for as long as the whole piece fits `pageHeight` points. */
export function layoutFittedSheet(
  measured: MeasuredScore,
  { width, height, pageHeight }: { width: number; height: number; pageHeight: number },
  minZoom: number,
): SheetLayout {
  for (let zoom = MAX_ZOOM; zoom > minZoom; zoom -= FIT_ZOOM_STEP) {
    const layout = layoutSheet(measured, width, height, zoom);
    const { systems, staffSpace } = layout;
    const isFitting = systems.every(({ bottom, scale }) => scale === 1 && bottom * staffSpace <= pageHeight);
    if (isFitting) return layout;
  }
  return layoutSheet(measured, width, height, minZoom);
}

/**
 * Returns the played bar that is nearest to `point`, and how far across it the point is, from 0 to 1. Of the
 * playings of a repeated bar in a chart, it is the one nearest to `nearBarIndex`.
 */
export function findBarAtPoint(
  { measured, systems }: SheetLayout,
  point: PagePoint,
  nearBarIndex = 0,
): { barIndex: number; fraction: number } {
  const frame = systems[findSystemAtY(systems, point.y)];
  const { bars } = engraveSystem(measured, frame);
  const x = point.x / frame.scale;
  const left = bars.reduce((nearest, bar) => (bar.left <= x ? Math.max(nearest, bar.left) : nearest), 0);
  const { barIndex, right } = bars
    .filter((bar) => bar.left === left)
    .reduce((nearest, bar) =>
      Math.abs(bar.barIndex - nearBarIndex) < Math.abs(nearest.barIndex - nearBarIndex) ? bar : nearest,
    );
  return { barIndex, fraction: clamp((x - left) / (right - left), 0, 1) };
}
