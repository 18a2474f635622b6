import { type Features, getSimilarity } from './bar-pattern';
import type { Cluster } from './cluster-bars';
import type { BarRange } from '../score/score';

/** Bounds the comparisons for a medoid. */
const MAX_SAMPLE_COUNT = 24;

/** Returns the bar, of an evenly spaced sample of `bars`, that is most similar to the rest of the sample. */
function findMedoid(bars: readonly number[], featuresByBar: readonly Features[]): number {
  const stride = Math.ceil(bars.length / MAX_SAMPLE_COUNT);
  const sample = bars.filter((_, index) => index % stride === 0);
  const totals = sample.map((bar) =>
    sample.reduce((sum, otherBar) => sum + getSimilarity(featuresByBar[bar], featuresByBar[otherBar]), 0),
  );
  return sample[totals.indexOf(Math.max(...totals))];
}

/** Returns one typical occurrence of `cluster`, preferring one whose lead-in bar is among `leadInBars`. */
export function selectExample(
  cluster: Cluster,
  featuresByBar: readonly Features[],
  leadInBars: ReadonlySet<number>,
): BarRange {
  const typicalBars = new Set(cluster.typicalBars);
  // In a played part no pattern may repeat exactly, which leaves an arbitrary bar as the typical one.
  const isArbitrary = typicalBars.size === 1 && cluster.bars.length > 2;
  const candidates = isArbitrary
    ? [findMedoid(cluster.bars, featuresByBar)]
    : [...typicalBars].sort((first, second) => first - second);
  const pairStart = candidates.find(
    (bar) => !isArbitrary && typicalBars.has(bar + 1) && getSimilarity(featuresByBar[bar], featuresByBar[bar + 1]) < 1,
  );
  if (pairStart !== undefined) return { startBar: pairStart, endBar: pairStart + 2 };
  const startBar = candidates.find((bar) => leadInBars.has(bar - 1)) ?? candidates[0];
  return { startBar, endBar: startBar + 1 };
}
