import { placeBars } from './engrave-system';
import { getClefWidth, measureLine } from './layout-notation';
import type { MeasuredScore, PrintedBar, SystemFrame } from './layout-types';
import { LABEL_BASELINE } from './metrics';

// In staff spaces.
const LINE_MARGIN = 0.7;
const UNLABELLED_MARGIN = 0.4;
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
  const { printedBars: bars, options } = measured;
  if (!options.hasClef && bars.length === 1 && isSingleEvent(bars[0])) return layoutSymbol(measured, size);
  const { idealWidth, top } = measureLine(bars, options);
  const staffSpace = Math.min(getMaxStaffSpace(measured, top, size.height), size.width / idealWidth);
  return centerLine(measured, size, staffSpace, top, Math.min(size.width / staffSpace, idealWidth * MAX_STRETCH));
}

/** Returns the staff spaces that show any `barCount` adjacent bars of a line of `lineWidth` beside its fixed start. */
function getVisibleWidth({ printedBars, options }: MeasuredScore, lineWidth: number, barCount: number): number {
  const bars = placeBars(printedBars, getClefWidth(options), lineWidth);
  const widths = bars.slice(barCount - 1).map(({ right }, index) => right - bars[index].musicLeft);
  return bars[0].musicLeft + Math.max(0, ...widths);
}

/**
 * Fits all bars to `size` if they stay readable; otherwise the line is wider than `size` and must scroll, with at
 * least `minVisibleBarCount` bars in view.
 */
export function layoutStripLine(measured: MeasuredScore, size: Size, minVisibleBarCount = 0): LineLayout {
  const { idealWidth, top } = measureLine(measured.printedBars, measured.options);
  const maxStaffSpace = getMaxStaffSpace(measured, top - 2 * LINE_MARGIN, size.height);
  const scrollingWidth = idealWidth * SCROLLING_STRETCH;
  const barsWidth = minVisibleBarCount > 0 ? getVisibleWidth(measured, scrollingWidth, minVisibleBarCount) : 0;
  const scrollingSpace = Math.min(maxStaffSpace, size.width / Math.max(MIN_VISIBLE_STRIP_WIDTH, barsWidth));
  const staticSpace = Math.min(maxStaffSpace, size.width / idealWidth);
  const minStaticSpace = Math.max(Math.min(scrollingSpace, MIN_STATIC_STAFF_SPACE), scrollingSpace * MIN_STATIC_SHRINK);
  return staticSpace >= minStaticSpace
    ? centerLine(measured, size, staticSpace, top, size.width / staticSpace)
    : centerLine(measured, size, scrollingSpace, top, scrollingWidth);
}

function isSingleEvent({ content, columns, opening }: PrintedBar): boolean {
  return content === 'notes' && columns.length === 1 && !opening.opensRepeat;
}

function layoutSymbol(measured: MeasuredScore, size: Size): LineLayout {
  const [bar] = measured.printedBars;
  const { left, right } = bar.columns[0];
  const centered = { ...measured, printedBars: [{ ...bar, padding: (SYMBOL_WIDTH - left - right) / 2 }] };
  const top = Math.min(SYMBOL_TOP, bar.top);
  const width = bar.meterWidth + SYMBOL_WIDTH;
  const staffSpace = Math.min(getMaxStaffSpace(measured, top, size.height), size.width / width);
  return centerLine(centered, size, staffSpace, top, width);
}

function getLineBottom({ printedBars, options }: MeasuredScore): number {
  return options.labels ? LABEL_BASELINE + 0.3 : measureLine(printedBars, options).musicBottom + UNLABELLED_MARGIN;
}

function getMaxStaffSpace(measured: MeasuredScore, top: number, height: number): number {
  return Math.min(MAX_STAFF_SPACE, height / (getLineBottom(measured) - top));
}

function centerLine(measured: MeasuredScore, size: Size, staffSpace: number, top: number, width: number): LineLayout {
  const lineBottom = getLineBottom(measured);
  const staffY = (size.height / staffSpace - top - lineBottom) / 2;
  const frame = {
    startIndex: 0,
    endIndex: measured.printedBars.length,
    top: staffY + top,
    bottom: staffY + lineBottom,
    staffY,
    scale: 1,
    width,
  };
  return { measured, frame, staffSpace, left: Math.max(0, (size.width / staffSpace - width) / 2) };
}
