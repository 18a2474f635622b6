import { clamp, getMedian } from '../math';
import { getHitGrade } from './grades';
import type { RecordedHit } from './performance';
import { findNearestTarget, getGradedErrorMs, type Target } from './target';

const BIAS_SAMPLE_COUNT = 5;
/** A hit leaves the next note in sequence for a neighbour once it is this far along the gap between them. */
const NEIGHBOR_GAP_RATIO = 2 / 3;
/** The bias moves that boundary by at most this part of the gap, so a hit on a note always ends a shift. */
const MAX_BIAS_GAP_RATIO = 1 / 6;

/** Returns the player's recent error on `laneTargets`. Without one it is Infinity, which favours the earliest note. */
export function getBiasMs(laneTargets: readonly Target[]): number {
  const errorsMs = laneTargets.map(getGradedErrorMs).filter((errorMs) => errorMs !== null);
  return errorsMs.length > 0 ? getMedian(errorsMs.slice(-BIAS_SAMPLE_COUNT)) : Infinity;
}

/** Returns true when `hit` was meant for `neighbour` and not for `expected`, the next note in sequence. */
function isIntendedForNeighbor(hit: RecordedHit, expected: Target, neighbour: Target, biasMs: number): boolean {
  const gapMs = neighbour.timeMs - expected.timeMs;
  const errorMs = hit.audioTimeMs - expected.timeMs;
  if (gapMs === 0 || getHitGrade(errorMs) === 'perfect') return false;
  const maxBiasMs = MAX_BIAS_GAP_RATIO * Math.abs(gapMs);
  return (errorMs - clamp(biasMs, -maxBiasMs, maxBiasMs)) / gapMs > NEIGHBOR_GAP_RATIO;
}

/** Returns the earliest of the unjudged `candidates`, unless `hit` shows that its stroke was omitted. */
export function selectUnjudgedTarget(
  candidates: readonly Target[],
  hit: RecordedHit,
  biasMs: number,
): Target | undefined {
  if (candidates.length === 0) return undefined;
  const match = candidates.reduce((expected, later) =>
    isIntendedForNeighbor(hit, expected, later, biasMs) ? later : expected,
  );
  // Within a chord, the note of the hit's own lane wins over one that only accepts that lane.
  return candidates.find((target) => target.timeMs === match.timeMs && target.acceptedLanes[0] === hit.lane) ?? match;
}

/** Returns the one of `candidates` that an extra stroke took although `hit` was meant for it, if any. */
export function selectProvisionalTarget(
  candidates: readonly Target[],
  expected: Target | undefined,
  { hit, biasMs }: { hit: RecordedHit; biasMs: number },
): Target | undefined {
  const target = findNearestTarget(candidates, hit);
  if (!target || (expected && !isIntendedForNeighbor(hit, expected, target, biasMs))) return undefined;
  const previousErrorMs = getGradedErrorMs(target);
  if (previousErrorMs === null) return target;
  // The earlier of the two hits loses when it is the further one from the note or from the player's bias.
  const midpointMs = (previousErrorMs + hit.audioTimeMs - target.timeMs) / 2;
  return midpointMs < Math.max(0, biasMs) ? target : undefined;
}
