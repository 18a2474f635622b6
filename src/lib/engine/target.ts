import { getHitGrade } from './grades';
import type { NoteJudgement, RecordedHit } from './performance';
import type { LaneId } from '../score/lanes';
import type { Hand } from '../score/score';

/** Notes of one lane that are closer than the default retrigger interval cannot be played separately. */
export const SIMULTANEOUS_MS = 15;

/** One occurrence of a note, on the audio clock. */
export type TargetNote = {
  noteIndex: number;
  passIndex: number;
  bar: number;
  timeMs: number;
  /** The first entry is the note's own lane. */
  acceptedLanes: readonly LaneId[];
  hand?: Hand;
  graceCount: number;
  graceLane: LaneId;
  /** A hit under the trigger filter's minimum velocity can match it. */
  isSoft: boolean;
  /** The note starts a roll, or is a later stroke of a roll whose strokes are separate notes. */
  rollRole: 'start' | 'stroke' | null;
  /** False for a note that was judged before a pause and is replayed after it. */
  isScored: boolean;
};

export type Target = TargetNote & {
  /** `noteIndex` and the simultaneous notes of the same lane. */
  noteIndices: readonly number[];
  judgement: NoteJudgement | null;
  remainingHitCount: number;
  /** Its hit could also be an extra stroke on the previous note, so a nearer hit can still replace it. */
  isProvisional: boolean;
};

export function getDistanceMs(target: Target, hit: RecordedHit): number {
  return Math.abs(hit.audioTimeMs - target.timeMs);
}

export function isInWindow(target: Target, hit: RecordedHit): boolean {
  return getHitGrade(hit.audioTimeMs - target.timeMs) !== 'miss';
}

export function isWrongHand(target: Target, hit: RecordedHit): boolean {
  return hit.hand !== undefined && target.hand !== undefined && hit.hand !== target.hand;
}

/** Returns the error of the hit that earned `target` a Perfect or a Good, or null. */
export function getGradedErrorMs({ judgement }: Target): number | null {
  return judgement && judgement.grade !== 'miss' ? judgement.errorMs : null;
}

export function findNearestTarget(targets: readonly Target[], hit: RecordedHit): Target | undefined {
  let nearest: Target | undefined;
  for (const target of targets) {
    if (!nearest || getDistanceMs(target, hit) < getDistanceMs(nearest, hit)) nearest = target;
  }
  return nearest;
}
