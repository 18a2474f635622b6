import type { Bar, BarRange } from './score';
import { formatOrdinal } from '../format-text';

/** How the source names one playing of a bar: by its printed number and its one-based pass. */
type BarLabel = { number: number; pass: number };

export type BarRangeLabel = { first: BarLabel; last: BarLabel };

/** Returns the number that the source prints on the bar at `barIndex`. */
export function getWrittenBarNumber(bars: readonly Bar[], barIndex: number): number {
  return bars[barIndex].written?.number ?? barIndex + 1;
}

export function getBarLabel(bars: readonly Bar[], barIndex: number): BarLabel {
  return { number: getWrittenBarNumber(bars, barIndex), pass: bars[barIndex].pass ?? 1 };
}

export function getBarRangeLabel(bars: readonly Bar[], { startBar, endBar }: BarRange): BarRangeLabel {
  return { first: getBarLabel(bars, startBar), last: getBarLabel(bars, endBar - 1) };
}

/** Formats "17", or "17 (2nd)" for a later pass. */
export function formatBarLabel({ number, pass }: BarLabel): string {
  return pass > 1 ? `${number} (${formatOrdinal(pass)})` : String(number);
}

/** Formats "Bar 3", "Bars 3–4", "Bars 3–4 (2nd time)", or "Bars 3–4 (1st to 2nd time)" for a range across passes. */
export function formatBarRangeLabel({ first, last }: BarRangeLabel): string {
  const numbers = first.number === last.number ? `Bar ${first.number}` : `Bars ${first.number}–${last.number}`;
  if (first.pass === last.pass) return first.pass > 1 ? `${numbers} (${formatOrdinal(first.pass)} time)` : numbers;
  if (first.pass > last.pass) return `Bars ${formatBarLabel(first)}–${formatBarLabel(last)}`;
  return `${numbers} (${formatOrdinal(first.pass)} to ${formatOrdinal(last.pass)} time)`;
}

/** Formats `range` with the source's own bar numbers. */
export function formatBarRange(bars: readonly Bar[], range: BarRange): string {
  return formatBarRangeLabel(getBarRangeLabel(bars, range));
}
