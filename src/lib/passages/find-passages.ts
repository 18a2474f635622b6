import { hashText } from '../library/hash';
import { getMean } from '../math';
import { quantizeNotes } from '../notation/quantize';
import { analyzeTimingFeel } from '../notation/timing-feel';
import type { BarRange, NoteEvent, Score } from '../score/score';
import type { Task } from '../task';
import {
  type BarPattern,
  countOnsets,
  type Features,
  getFeatures,
  listStrokes,
  serializeFeatures,
} from './bar-pattern';
import { type Cluster, clusterBars, joinAlternatingClusters, mergeClusters, type MergeRule } from './cluster-bars';
import { createFillFinder } from './find-fills';
import { getDifficulty } from './get-difficulty';
import type { PassageKind, PassageReference } from './passage-reference';
import { selectExample } from './select-example';

/** A bar with fewer onsets, such as a final crash, has nothing to practise. */
const MIN_ONSET_COUNT = 3;
/** No two played bars are equal, so bars this similar count as equal. */
const MIN_PLAYED_SIMILARITY = 0.65;

/** Applied in order. A rare bar is a variation of the groove that it resembles. */
const GROOVE_MERGE_RULES: readonly MergeRule[] = [
  { maxCount: Infinity, minBarCount: 3, minSimilarity: 0.5 },
  { maxCount: 5, minBarCount: 0, minSimilarity: 0.7 },
  { maxCount: 8, minBarCount: 0, minSimilarity: 0.5 },
  { maxCount: 10, minBarCount: 0, minSimilarity: 0.3 },
];
const FILL_MERGE_RULES: readonly MergeRule[] = [
  { maxCount: 6, minBarCount: 0, minSimilarity: 0.6 },
  { maxCount: 10, minBarCount: 0, minSimilarity: 0.4 },
  { maxCount: 14, minBarCount: 0, minSimilarity: 0.25 },
];

export type Passage = PassageReference & {
  /** Ascending indices of the bars in which the passage occurs. */
  bars: number[];
  /** One typical occurrence: one bar, or two for a two-bar groove. */
  example: BarRange;
  /** Comparable within one piece. */
  difficulty: number;
};

function* applyMergeRules(clusters: Cluster[], rules: readonly MergeRule[]): Task<Cluster[]> {
  let merged = clusters;
  for (const rule of rules) merged = yield* mergeClusters(merged, rule);
  return merged;
}

function sortByFirstBar(clusters: readonly Cluster[]): Cluster[] {
  return [...clusters].sort((first, second) => Math.min(...first.bars) - Math.min(...second.bars));
}

/** Returns the distinct grooves and fills of `notes`, the hardest first. A bar belongs to at most one passage. */
export function* findPassages(score: Score, notes: readonly NoteEvent[]): Task<Passage[]> {
  const feel = analyzeTimingFeel(notes, score.ticksPerQuarter);
  const strokesByBar = (yield* quantizeNotes(score, { notes }, feel)).map(listStrokes);
  const findFill = createFillFinder(strokesByBar);
  const groovePatterns: BarPattern[] = [];
  const fillPatterns: BarPattern[] = [];
  const featuresByBar: Features[] = [];
  for (const [barIndex, strokes] of strokesByBar.entries()) {
    const fill = findFill(barIndex);
    const features = fill ?? getFeatures(strokes);
    featuresByBar.push(features);
    if (fill) fillPatterns.push({ barIndex, features });
    else if (countOnsets(strokes) >= MIN_ONSET_COUNT) groovePatterns.push({ barIndex, features });
    yield 1;
  }

  const minSimilarity = feel.isExact ? 1 : MIN_PLAYED_SIMILARITY;
  const oneBarGrooves = yield* clusterBars(groovePatterns, minSimilarity);
  const mergedGrooves = yield* applyMergeRules(yield* joinAlternatingClusters(oneBarGrooves), GROOVE_MERGE_RULES);
  // The halves of a two-bar groove with many variations alternate only after those are merged.
  const candidates = yield* joinAlternatingClusters(mergedGrooves);
  // Beside a groove that repeats, a bar that resembles no other is a break, and is listed with the fills.
  const breaks = candidates.filter(({ bars }) => bars.length === 1 && candidates[0].bars.length > 2);
  const grooves = candidates.filter((cluster) => !breaks.includes(cluster));
  const oneBarFills = yield* clusterBars(fillPatterns, minSimilarity);
  const fills = yield* applyMergeRules([...oneBarFills, ...breaks], FILL_MERGE_RULES);

  function createPassage(kind: PassageKind, cluster: Cluster, index: number, leadInBars: ReadonlySet<number>): Passage {
    const example = selectExample(cluster, featuresByBar, leadInBars);
    const difficulties = score.bars
      .slice(example.startBar, example.endBar)
      .map(({ startMs, endMs }, offset) => getDifficulty(strokesByBar[example.startBar + offset], endMs - startMs));
    return {
      id: hashText(`${kind}/${serializeFeatures(cluster.features)}`),
      kind,
      number: index + 1,
      bars: [...cluster.bars].sort((first, second) => first - second),
      example,
      difficulty: getMean(difficulties),
    };
  }

  const grooveBars = new Set(grooves.flatMap(({ bars }) => bars));
  return [
    ...sortByFirstBar(grooves).map((cluster, index) => createPassage('groove', cluster, index, new Set(cluster.bars))),
    ...sortByFirstBar(fills).map((cluster, index) => createPassage('fill', cluster, index, grooveBars)),
  ].sort((first, second) => second.difficulty - first.difficulty);
}
