import type { RhythmBar, RhythmEvent } from '../notation/rhythm-types';
import { CYMBAL_LANES, LANE_IDS, type LaneId } from '../score/lanes';
import type { NoteEvent } from '../score/score';

/** The kick and the backbeat identify a groove more than its cymbal or its ghost notes do. */
const CYMBAL_WEIGHT = 0.5;
const GHOST_WEIGHT = 0.25;
/** The share of a stroke's weight that a stroke at the same position on a related lane also matches. */
const LANE_GROUP_SHARE = 0.5;
/** Feature indices after the lanes. */
const CYMBAL_GROUP = LANE_IDS.length;
const HAND_DRUM_GROUP = LANE_IDS.length + 1;
const FEATURES_PER_POSITION = LANE_IDS.length + 2;

export type Stroke = { position: number; beatPosition: number; note: NoteEvent };

/** Weights by position and lane. */
export type Features = ReadonlyMap<number, number>;

export type BarPattern = { barIndex: number; features: Features };

export function isCymbal(lane: LaneId): boolean {
  return CYMBAL_LANES.includes(lane);
}

function listEventStrokes({ position, beatPosition, noteheads }: RhythmEvent): Stroke[] {
  return noteheads.flatMap(({ note, symbol: { lane }, isTied }) =>
    lane === null || isTied ? [] : [{ position, beatPosition, note: { ...note, lane } }],
  );
}

/** Returns the strokes of `bar` without the hi-hat pedal, which is not judged. */
export function listStrokes(bar: RhythmBar): Stroke[] {
  return bar.events.flatMap(listEventStrokes).filter(({ note }) => note.articulation !== 'pedal');
}

function getStrokeWeight({ lane, dynamic }: NoteEvent): number {
  if (isCymbal(lane)) return CYMBAL_WEIGHT;
  return dynamic === 'ghost' ? GHOST_WEIGHT : 1;
}

/** Ignores the cymbals on the downbeat, so that a bar with an opening crash equals the bar without it. */
export function getFeatures(strokes: readonly Stroke[]): Features {
  const features = new Map<number, number>();
  for (const { position, note } of strokes) {
    if (position === 0 && isCymbal(note.lane)) continue;
    const offset = position * FEATURES_PER_POSITION;
    const weight = getStrokeWeight(note);
    const groupShare = note.lane === 'kick' ? 0 : LANE_GROUP_SHARE;
    features.set(offset + LANE_IDS.indexOf(note.lane), weight * (1 - groupShare));
    if (groupShare > 0)
      features.set(offset + (isCymbal(note.lane) ? CYMBAL_GROUP : HAND_DRUM_GROUP), weight * groupShare);
  }
  return features;
}

/** Returns the weighted Jaccard index: 1 for equal patterns, 0 for patterns without a common stroke. */
export function getSimilarity(first: Features, second: Features): number {
  let sharedWeight = 0;
  let totalWeight = 0;
  for (const [feature, weight] of first) {
    sharedWeight += Math.min(weight, second.get(feature) ?? 0);
    totalWeight += weight;
  }
  for (const weight of second.values()) totalWeight += weight;
  return totalWeight === 0 ? 0 : sharedWeight / (totalWeight - sharedWeight);
}

/** Returns a string that is equal for equal features. */
export function serializeFeatures(features: Features): string {
  return [...features]
    .sort(([first], [second]) => first - second)
    .map(([feature, weight]) => `${feature}:${weight}`)
    .join();
}

export function countOnsets(strokes: readonly Stroke[]): number {
  return new Set(strokes.map(({ position }) => position)).size;
}
