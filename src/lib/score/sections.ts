import type { Bar, BarRange } from './score';

export type Section = BarRange & { name: string };

/** Returns the named sections in order. Each lasts until the next one or the end of the piece. */
export function getSections(bars: readonly Bar[]): Section[] {
  const starts = bars.flatMap(({ section }, startBar) => (section ? [{ name: section, startBar }] : []));
  return starts.map((start, index) => ({ ...start, endBar: starts[index + 1]?.startBar ?? bars.length }));
}
