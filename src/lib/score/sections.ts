import type { Bar, BarRange } from './score';
import { formatBarRange } from './written-bars';

export type Section = BarRange & { name: string };

/** Returns the named sections in order. Each lasts until the next one or the end of the piece. */
export function getSections(bars: readonly Bar[]): Section[] {
  const starts = bars.flatMap(({ section }, startBar) => (section ? [{ name: section, startBar }] : []));
  return starts.map((start, index) => ({ ...start, endBar: starts[index + 1]?.startBar ?? bars.length }));
}

/** Returns sections that cover every bar. The bars before the first named section are named by their numbers. */
export function getOverviewSections(bars: readonly Bar[]): Section[] {
  const sections = getSections(bars);
  const unnamedRange = { startBar: 0, endBar: sections.at(0)?.startBar ?? bars.length };
  if (unnamedRange.endBar === 0) return sections;
  return [{ ...unnamedRange, name: formatBarRange(bars, unnamedRange) }, ...sections];
}
