import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import type { GrooveRow } from '@/lib/groove/groove';

const LABEL_COLUMN_WIDTH = 68;
const SIXTEENTHS_PER_BAR = 16;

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

/** A `labelWidth` of 0 puts each row's name inside its first cell. `capacity` is the most columns that fit. */
export type GridLayout = { labelWidth: number; capacity: number };

/** Fills `height`. When the rows must scroll, the last visible one is cut in half to show that more follow. */
export function getRowHeight(height: number, rowCount: number): number {
  const fittingCount = height / TOUCH_TARGET_SIZE;
  const visibleCount = fittingCount >= rowCount ? rowCount : Math.floor(fittingCount - 0.5) + 0.5;
  return Math.max(TOUCH_TARGET_SIZE, Math.floor(height / visibleCount));
}

export function getGridLayout(width: number): GridLayout {
  const hasLabelColumn = width >= LABEL_COLUMN_WIDTH + SIXTEENTHS_PER_BAR * TOUCH_TARGET_SIZE;
  const labelWidth = hasLabelColumn ? LABEL_COLUMN_WIDTH : 0;
  return { labelWidth, capacity: Math.max(1, Math.floor((width - labelWidth) / TOUCH_TARGET_SIZE)) };
}
