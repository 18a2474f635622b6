import { measureLine } from './layout-notation';
import type { MeasuredScore, SystemFrame } from './layout-types';
import { LABEL_BASELINE } from './metrics';

// In staff spaces.
const LINE_MARGIN = 0.7;
const UNLABELLED_BOTTOM = 5.1;
/** Holds any one chord with a mark above it, so that all single symbols get the same staff size. */
const SYMBOL_TOP = -5;
const SYMBOL_WIDTH = 7;
const MIN_VISIBLE_STRIP_WIDTH = 38;

// Points per staff space.
const MAX_STAFF_SPACE = 18;
const MIN_STATIC_STAFF_SPACE = 7;

/** A strip shrinks to this share of the staff size that its height allows before it scrolls instead. */
const MIN_STATIC_SHRINK = 0.72;
const SCROLLING_STRETCH = 1.3;
const MAX_STRETCH = 2.2;

type Size = { width: number; height: number };

/** All bars on one line in a view. The line's frame is in staff spaces from the top left of the view. */
type LineLayout = { measured: MeasuredScore; frame: SystemFrame; staffSpace: number; left: number };

/** Scales and centres all bars so that they fit `size`. */
export function layoutPreviewLine(measured: MeasuredScore, size: Size): LineLayout {
  const { bars, options } = measured;
  if (!options.hasClef && bars.length === 1 && bars[0].columns.length === 1) return layoutSymbol(measured, size);
  const { idealWidth, musicTop } = measureLine(bars, options);
  const staffSpace = Math.min(getMaxStaffSpace(measured, musicTop, size.height), size.width / idealWidth);
  return centerLine(measured, size, staffSpace, musicTop, Math.min(size.width / staffSpace, idealWidth * MAX_STRETCH));
}

/** Fits all bars to `size` if they stay readable; otherwise the line is wider than `size` and must scroll. */
export function layoutStripLine(measured: MeasuredScore, size: Size): LineLayout {
  const { idealWidth, musicTop } = measureLine(measured.bars, measured.options);
  const maxStaffSpace = getMaxStaffSpace(measured, musicTop - 2 * LINE_MARGIN, size.height);
  const scrollingSpace = Math.min(maxStaffSpace, size.width / MIN_VISIBLE_STRIP_WIDTH);
  const staticSpace = Math.min(maxStaffSpace, size.width / idealWidth);
  const minStaticSpace = Math.max(Math.min(scrollingSpace, MIN_STATIC_STAFF_SPACE), scrollingSpace * MIN_STATIC_SHRINK);
  return staticSpace >= minStaticSpace
    ? centerLine(measured, size, staticSpace, musicTop, size.width / staticSpace)
    : centerLine(measured, size, scrollingSpace, musicTop, idealWidth * SCROLLING_STRETCH);
}

function layoutSymbol(measured: MeasuredScore, size: Size): LineLayout {
  const [bar] = measured.bars;
  const { left, right } = bar.columns[0].shape;
  const centered = { ...measured, bars: [{ ...bar, padding: (SYMBOL_WIDTH - left - right) / 2 }] };
  const top = Math.min(SYMBOL_TOP, bar.top);
  const width = bar.meterWidth + SYMBOL_WIDTH;
  const staffSpace = Math.min(getMaxStaffSpace(measured, top, size.height), size.width / width);
  return centerLine(centered, size, staffSpace, top, width);
}

function getLineBottom({ options }: MeasuredScore): number {
  return options.labels ? LABEL_BASELINE + 0.3 : UNLABELLED_BOTTOM;
}

function getMaxStaffSpace(measured: MeasuredScore, top: number, height: number): number {
  return Math.min(MAX_STAFF_SPACE, height / (getLineBottom(measured) - top));
}

function centerLine(measured: MeasuredScore, size: Size, staffSpace: number, top: number, width: number): LineLayout {
  const { bars } = measured;
  const lineBottom = getLineBottom(measured);
  const staffY = (size.height / staffSpace - top - lineBottom) / 2;
  const frame = {
    startBar: 0,
    endBar: bars.length,
    startMs: 0,
    endMs: bars[bars.length - 1].bar.endMs,
    top: staffY + top,
    bottom: staffY + lineBottom,
    staffY,
    scale: 1,
    width,
  };
  return { measured, frame, staffSpace, left: Math.max(0, (size.width / staffSpace - width) / 2) };
}
