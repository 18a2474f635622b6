import { BassBand } from './bass-band';
import { findTrebleAttack, findTrebleRise, measureTrebleRisesDb } from './treble-band';
import { convertMsToFrames, type PcmSource } from '../audio/pcm-source';

/** Hits that are closer than this, such as a tight flam, are one onset. */
export const MIN_ONSET_GAP_MS = 25;
/** Detection reads the source at most this far before its start and after the requested end. */
export const ONSET_MARGIN_MS = 260;

/** A strength is the treble's rise plus this share of the bass's, which also varies more without a hit. */
const BASS_WEIGHT = 0.5;
/** A hop is measured again when its estimated strength reaches this and is the highest within `PEAK_RADIUS` hops. */
const MIN_ESTIMATE_DB = 1.5;
const PEAK_RADIUS = 3;
const MIN_STRENGTH_DB = 1.8;
/** From this rise on the treble locates the attack, which it does more exactly than the bass. */
const MIN_TREBLE_RISE_DB = 1;
/** A weak rise that is this near a stronger one is part of that hit. */
const MAX_WEAK_STRENGTH_DB = 4;
const WEAK_ONSET_GAP_MS = 60;
/** An attack starts at most this far from its hop. */
const MAX_ATTACK_OFFSET_MS = 16;

type Candidate = { frame: number; strengthDb: number };

/**
 * Finds the frames at which a hit or note starts, in consecutive ranges of `source`. The evidence of the treble and the
 * bass is added, because a hit in a dense mix can be too weak in each band alone.
 */
export class OnsetDetector {
  /** The start of the next range. */
  nextFrame: number;

  private readonly source: PcmSource;
  private readonly bass: BassBand;
  /** A candidate can suppress the onsets within this distance of its hop. */
  private readonly contextFrameCount: number;
  private candidates: Candidate[] = [];
  private nextHop: number;

  constructor(source: PcmSource, startFrame: number) {
    this.source = source;
    this.nextFrame = startFrame;
    this.bass = new BassBand(source);
    this.contextFrameCount = convertMsToFrames(source, WEAK_ONSET_GAP_MS + MAX_ATTACK_OFFSET_MS);
    this.nextHop = Math.floor((startFrame - this.contextFrameCount) / this.bass.hopFrameCount);
  }

  /** Returns the onsets in `[nextFrame, endFrame)` in ascending order. They do not depend on earlier ranges' lengths. */
  findOnsetsUntil(endFrame: number): number[] {
    const { nextFrame: startFrame, contextFrameCount } = this;
    this.candidates = [
      ...this.candidates.filter(({ frame }) => frame >= startFrame - contextFrameCount),
      ...this.findCandidatesUntil(Math.ceil((endFrame + contextFrameCount) / this.bass.hopFrameCount)),
    ];
    this.nextFrame = endFrame;
    return this.candidates
      .filter(({ frame }, index) => frame >= startFrame && frame < endFrame && !this.isSuppressed(index))
      .map(({ frame }) => frame)
      .sort((first, second) => first - second);
  }

  private findCandidatesUntil(endHop: number): Candidate[] {
    const { hopFrameCount } = this.bass;
    const firstHop = this.nextHop - PEAK_RADIUS;
    const bassRisesDb = this.bass.measureRisesDb(firstHop, endHop + PEAK_RADIUS);
    const hops = { startFrame: firstHop * hopFrameCount, frameCount: hopFrameCount, count: bassRisesDb.length };
    const estimatesDb = measureTrebleRisesDb(this.source, hops).map(
      (riseDb, index) => riseDb + BASS_WEIGHT * bassRisesDb[index],
    );
    this.nextHop = endHop;
    return findPeakIndices(estimatesDb).flatMap((index) => {
      const bassIndex = findHighestNeighbor(bassRisesDb, index);
      const treble = findTrebleRise(this.source, (firstHop + index) * hopFrameCount);
      const strengthDb = treble.riseDb + BASS_WEIGHT * bassRisesDb[bassIndex];
      if (strengthDb < MIN_STRENGTH_DB) return [];
      const frame =
        treble.riseDb >= MIN_TREBLE_RISE_DB
          ? findTrebleAttack(this.source, treble.frame)
          : this.bass.findAttack(firstHop + bassIndex);
      return { frame, strengthDb };
    });
  }

  /** Returns true when a stronger candidate, or an equal and earlier one, is too near the candidate at `index`. */
  private isSuppressed(index: number): boolean {
    const { frame, strengthDb } = this.candidates[index];
    const gapMs = strengthDb < MAX_WEAK_STRENGTH_DB ? WEAK_ONSET_GAP_MS : MIN_ONSET_GAP_MS;
    const gapFrameCount = convertMsToFrames(this.source, gapMs);
    return this.candidates.some(
      (other, otherIndex) =>
        Math.abs(other.frame - frame) < gapFrameCount &&
        (other.strengthDb > strengthDb || (other.strengthDb === strengthDb && otherIndex < index)),
    );
  }
}

/** Returns the indices of the peaks of `estimatesDb`, whose first and last `PEAK_RADIUS` values are only compared. */
function findPeakIndices(estimatesDb: Float32Array): number[] {
  const indices: number[] = [];
  for (let index = PEAK_RADIUS; index < estimatesDb.length - PEAK_RADIUS; index++) {
    if (estimatesDb[index] >= MIN_ESTIMATE_DB && findHighestNeighbor(estimatesDb, index) === index) indices.push(index);
  }
  return indices;
}

/** Returns the index of the first highest value within `PEAK_RADIUS` of `index`. */
function findHighestNeighbor(values: Float32Array, index: number): number {
  const neighbors = values.subarray(index - PEAK_RADIUS, index + PEAK_RADIUS + 1);
  return index - PEAK_RADIUS + neighbors.indexOf(Math.max(...neighbors));
}
