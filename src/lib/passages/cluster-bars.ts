import type { Task } from '../task';
import { type BarPattern, type Features, getSimilarity, serializeFeatures } from './bar-pattern';

/** Bounds the number of comparisons in a piece whose bars all differ. */
const MAX_CLUSTER_COUNT = 150;

export type Cluster = {
  /** The most frequent pattern. */
  features: Features;
  /** The bars that have exactly `features`. */
  typicalBars: number[];
  bars: number[];
};

export type MergeRule = {
  /** Merging stops at this many clusters, except for those with fewer than `minBarCount` bars. */
  maxCount: number;
  minBarCount: number;
  minSimilarity: number;
};

function sortBySize(clusters: Iterable<Cluster>): Cluster[] {
  return [...clusters].sort((first, second) => second.bars.length - first.bars.length);
}

function findMostSimilar(features: Features, candidates: readonly Cluster[], minSimilarity: number): Cluster | null {
  let nearest: Cluster | null = null;
  let nearestSimilarity = -1;
  for (const candidate of candidates) {
    const similarity = getSimilarity(features, candidate.features);
    if (similarity < minSimilarity || similarity <= nearestSimilarity) continue;
    nearest = candidate;
    nearestSimilarity = similarity;
  }
  return nearest;
}

function groupEqualPatterns(patterns: readonly BarPattern[]): Cluster[] {
  const clusters = new Map<string, Cluster>();
  for (const { barIndex, features } of patterns) {
    const key = serializeFeatures(features);
    const cluster = clusters.get(key) ?? { features, typicalBars: [], bars: [] };
    cluster.typicalBars.push(barIndex);
    cluster.bars.push(barIndex);
    clusters.set(key, cluster);
  }
  return sortBySize(clusters.values());
}

/** Assigns each pattern to a more frequent one that is at least `minSimilarity` similar. Largest cluster first. */
export function* clusterBars(patterns: readonly BarPattern[], minSimilarity: number): Task<Cluster[]> {
  const clusters: Cluster[] = [];
  for (const group of groupEqualPatterns(patterns)) {
    const nearest = findMostSimilar(group.features, clusters, clusters.length < MAX_CLUSTER_COUNT ? minSimilarity : 0);
    if (nearest) nearest.bars.push(...group.bars);
    else clusters.push(group);
    yield 1;
  }
  return sortBySize(clusters);
}

/** Merges the smallest clusters into their most similar larger ones, as far as `rule` requires and allows. */
export function* mergeClusters(clusters: readonly Cluster[], rule: MergeRule): Task<Cluster[]> {
  const merged = sortBySize(clusters);
  for (let index = merged.length - 1; index > 0; index--) {
    const { features, bars } = merged[index];
    if (bars.length >= rule.minBarCount && merged.length <= rule.maxCount) continue;
    const nearest = findMostSimilar(features, merged.slice(0, index), rule.minSimilarity);
    nearest?.bars.push(...bars);
    if (nearest) merged.splice(index, 1);
    yield 1;
  }
  return sortBySize(merged);
}

function countAdjacentBars(cluster: Cluster, otherBars: ReadonlySet<number>): number {
  return cluster.bars.filter((bar) => otherBars.has(bar - 1) || otherBars.has(bar + 1)).length;
}

/** The share of each half's bars that must be next to the other half. */
const MIN_ALTERNATION_SHARE = 0.7;

function isAlternating(first: Cluster, second: Cluster): boolean {
  return (
    second.bars.length > 1 &&
    countAdjacentBars(second, new Set(first.bars)) >= MIN_ALTERNATION_SHARE * second.bars.length &&
    countAdjacentBars(first, new Set(second.bars)) >= MIN_ALTERNATION_SHARE * first.bars.length
  );
}

/** Joins the two halves of each two-bar groove. */
export function* joinAlternatingClusters(clusters: readonly Cluster[]): Task<Cluster[]> {
  const joined: Cluster[] = [];
  for (const cluster of clusters) {
    const firstHalf = joined.find((other) => isAlternating(other, cluster));
    if (firstHalf) {
      firstHalf.bars.push(...cluster.bars);
      firstHalf.typicalBars.push(...cluster.typicalBars);
    } else {
      joined.push(cluster);
    }
    yield 1;
  }
  return joined;
}
