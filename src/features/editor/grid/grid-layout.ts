import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import type { GrooveRow } from '@/lib/groove/groove';

const LABEL_COLUMN_WIDTH = 68;
/** A bar of sixteenths, or else one of eighths, takes priority over the label column. */
const PREFERRED_COLUMN_COUNTS = [16, 8];

/** The height of a row's name when it is above the row. It is part of the touch targets of the row's cells. */
export const ROW_CAPTION_HEIGHT = 16;
const MIN_CAPTIONED_ROW_HEIGHT = 54;

/** The most used drums come first, because a phone may have to scroll to the last rows. */
export const PHONE_ROWS: readonly GrooveRow[] = [
  'hihat',
  'snare',
  'kick',
  'tom1',
  'tom2',
  'tom3',
  'crash',
  'ride',
  'pedal',
];

/** A `labelWidth` of 0 puts each row's name above the row. `capacity` is the most columns that fit. */
export type GridLayout = { labelWidth: number; capacity: number };

/** Fills `height`. When the rows must scroll, the last visible one is cut in half to show that more follow. */
export function getRowHeight(height: number, rowCount: number, hasCaptions: boolean): number {
  const minHeight = hasCaptions ? MIN_CAPTIONED_ROW_HEIGHT : TOUCH_TARGET_SIZE;
  const fittingCount = height / minHeight;
  const visibleCount = fittingCount >= rowCount ? rowCount : Math.floor(fittingCount - 0.5) + 0.5;
  return Math.max(minHeight, Math.floor(height / visibleCount));
}

export function getGridLayout(width: number): GridLayout {
  const columnCount = PREFERRED_COLUMN_COUNTS.find((count) => count * TOUCH_TARGET_SIZE <= width) ?? Infinity;
  const labelWidth = width >= LABEL_COLUMN_WIDTH + columnCount * TOUCH_TARGET_SIZE ? LABEL_COLUMN_WIDTH : 0;
  return { labelWidth, capacity: Math.max(1, Math.floor((width - labelWidth) / TOUCH_TARGET_SIZE)) };
}
