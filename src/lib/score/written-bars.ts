import type { Bar } from './score';

/** Returns the number that the source prints on the bar at `barIndex`. */
export function getWrittenBarNumber(bars: readonly Bar[], barIndex: number): number {
  return bars[barIndex].written?.number ?? barIndex + 1;
}
