import { getHitGrade, GOOD_WINDOW_MS, type HitGrade } from './grades';
import type { LaneHit } from './lane-hit';
import type { LaneId } from '../score/lanes';
import type { Hand } from '../score/score';

/** Past this distance, the earliest note yields to a nearer one. */
const EARLIEST_NOTE_PRIORITY_MS = 65;
/** A stray hit turns an unjudged note at most this far ahead into a Miss. */
export const STRAY_LOOKAHEAD_MS = 200;
/** Notes of one lane that are closer than the default retrigger interval cannot be played separately. */
const SIMULTANEOUS_MS = 15;
/** Grace strokes can precede their note by this much without a penalty. */
const GRACE_WINDOW_MS = 160;
/** Judged targets stay this long, for the nearest-note rule and for late input. */
const RETENTION_MS = 1000;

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
  /** Equals `timeMs` for a note that is not a roll. */
  rollEndMs: number;
  /** False for a note that was judged before a pause and is replayed after it. */
  isScored: boolean;
};

export type Target = TargetNote & {
  /** `noteIndex` and the simultaneous notes of the same lane. */
  noteIndices: number[];
  grade: HitGrade | null;
  /** Signed error of the graded hit; null without one. */
  errorMs: number | null;
  remainingHitCount: number;
};

export type TimedHit = Pick<LaneHit, 'lane' | 'source' | 'hand' | 'isPenaltyExempt'> & { timeMs: number };

/** A `regrade` means that a later stroke of an ornament was nearer to the note than the graded one. */
export type Judgement = { kind: 'note' | 'regrade'; target: Target; grade: HitGrade };

/** Matches hits to the notes near the playhead. Its memory and work do not depend on the score's length. */
export class Judge {
  private targets: Target[] = [];

  /** Notes must be added in time order. */
  addTarget(note: TargetNote): void {
    const lane = note.acceptedLanes[0];
    const laneTargets = this.targets.filter((target) => target.acceptedLanes[0] === lane);
    // A note that was hit early survives `removeTargetsFrom` and must not be added twice.
    const isAdded = laneTargets.some(
      (target) => target.passIndex === note.passIndex && target.noteIndices.includes(note.noteIndex),
    );
    if (isAdded) return;
    const simultaneous = laneTargets.find((target) => Math.abs(note.timeMs - target.timeMs) < SIMULTANEOUS_MS);
    if (simultaneous) {
      simultaneous.noteIndices.push(note.noteIndex);
      simultaneous.remainingHitCount += 1 + note.graceCount;
      simultaneous.rollEndMs = isRoll(note) ? note.rollEndMs : simultaneous.rollEndMs;
      return;
    }
    // Roll strokes fall inside the window of the next note, which must grade the nearest of them.
    const followsRoll = laneTargets.some((target) => isInsideRoll(target, note.timeMs));
    const remainingHitCount = followsRoll || isRoll(note) ? Infinity : 1 + note.graceCount;
    this.targets.push({ ...note, noteIndices: [note.noteIndex], grade: null, errorMs: null, remainingHitCount });
  }

  /** Removes the unjudged targets at or after `timeMs`. */
  removeTargetsFrom(timeMs: number): void {
    this.targets = this.targets.filter((target) => target.timeMs < timeMs || target.grade !== null);
  }

  /** Call when the notes are replaced. The remaining targets still take their hits, but are not scored. */
  detachTargets(): void {
    this.targets = this.targets.map((target) => ({ ...target, noteIndices: [], isScored: false }));
  }

  findFirstUnjudgedTarget(): Target | undefined {
    return this.targets.find((target) => target.grade === null && target.noteIndices.length > 0);
  }

  /** Returns the ornaments that a hit at `timeMs` or later can regrade. */
  findRegradableTargets(timeMs: number): Target[] {
    return this.targets.filter((target) => isRegradable(target, timeMs));
  }

  /** Returns true while a hit at `timeMs` or later can still set or improve a grade in `passIndex`. */
  hasOpenTargets(passIndex: number, timeMs: number): boolean {
    const canImprove = (target: Target): boolean => target.grade === 'good' && isRegradable(target, timeMs);
    return this.targets.some(
      (target) => target.passIndex === passIndex && (target.grade === null || canImprove(target)),
    );
  }

  /** Judges as Miss every note that a hit at `timeMs` or later can no longer reach. */
  expireTargets(timeMs: number): Judgement[] {
    const judgements: Judgement[] = [];
    for (const target of this.targets) {
      if (target.timeMs >= timeMs) break;
      if (target.grade === null && getHitGrade(timeMs - target.timeMs) === 'miss') judgements.push(markMiss(target));
    }
    if (this.targets.length > 0 && this.targets[0].timeMs < timeMs - 2 * RETENTION_MS) {
      this.targets = this.targets.filter((target) => target.rollEndMs >= timeMs - RETENTION_MS);
    }
    return judgements;
  }

  /**
   * Returns null for a stray hit, which belongs to no note.
   * Call `expireTargets(hit.timeMs)` first, so that misses and hits are scored in time order.
   */
  judgeHit(hit: TimedHit): Judgement[] | null {
    const reachable = this.findNearbyTargets(hit).filter(
      (target) => getHitGrade(hit.timeMs - target.timeMs) !== 'miss',
    );
    const match = selectMatch(
      reachable.filter((target) => target.grade === null),
      hit,
    );
    const ornament = findNearest(reachable.filter(canAbsorbHit), hit);
    if (ornament && (!match || getDistanceMs(ornament, hit) < getDistanceMs(match, hit))) {
      return absorbHit(ornament, hit);
    }
    if (match && !isWrongHand(match, hit)) return gradeMatch(match, hit);
    if (this.targets.some((target) => isOrnamentStroke(target, hit))) return [];
    return match ? judgeWrongHand(match) : null;
  }

  /** Judges as Miss the note that the stray `hit` anticipated, if any. */
  judgeStray(hit: TimedHit): Judgement[] {
    const nearest = findNearest(this.findNearbyTargets(hit), hit);
    return nearest?.grade === null && nearest.timeMs > hit.timeMs ? [markMiss(nearest)] : [];
  }

  private findNearbyTargets(hit: TimedHit): Target[] {
    return this.targets.filter(
      (target) => getDistanceMs(target, hit) <= STRAY_LOOKAHEAD_MS && target.acceptedLanes.includes(hit.lane),
    );
  }
}

function getDistanceMs(target: Target, hit: TimedHit): number {
  return Math.abs(hit.timeMs - target.timeMs);
}

function findNearest(targets: readonly Target[], hit: TimedHit): Target | undefined {
  let nearest: Target | undefined;
  for (const target of targets) {
    if (!nearest || getDistanceMs(target, hit) < getDistanceMs(nearest, hit)) nearest = target;
  }
  return nearest;
}

function selectMatch(candidates: readonly Target[], hit: TimedHit): Target | undefined {
  const earliest: Target | undefined = candidates[0];
  const isEarliestNear = earliest && getDistanceMs(earliest, hit) <= EARLIEST_NOTE_PRIORITY_MS;
  const match = isEarliestNear ? earliest : findNearest(candidates, hit);
  // Within a chord, the note of the hit's own lane wins over one that only accepts that lane.
  return candidates.find((target) => target.timeMs === match?.timeMs && target.acceptedLanes[0] === hit.lane) ?? match;
}

function isRoll(note: TargetNote): boolean {
  return note.rollEndMs > note.timeMs;
}

function isInsideRoll(target: Target, timeMs: number): boolean {
  return isRoll(target) && timeMs >= target.timeMs && timeMs <= target.rollEndMs + GOOD_WINDOW_MS;
}

/** Returns true for a roll stroke, and for a grace stroke that its note cannot absorb as a graded hit. */
function isOrnamentStroke(target: Target, hit: TimedHit): boolean {
  const isAcceptedLane = target.acceptedLanes.includes(hit.lane);
  if (isAcceptedLane && isInsideRoll(target, hit.timeMs)) return true;
  if (target.graceCount === 0 || target.graceLane !== hit.lane) return false;
  const leadMs = target.timeMs - hit.timeMs;
  return leadMs <= GRACE_WINDOW_MS && leadMs >= (isAcceptedLane ? GOOD_WINDOW_MS : -GOOD_WINDOW_MS);
}

function isWrongHand(target: Target, hit: TimedHit): boolean {
  return hit.hand !== undefined && target.hand !== undefined && hit.hand !== target.hand;
}

function canAbsorbHit(target: Target): boolean {
  return target.errorMs !== null && target.remainingHitCount > 0;
}

function isRegradable(target: Target, timeMs: number): boolean {
  return canAbsorbHit(target) && timeMs <= target.timeMs + GOOD_WINDOW_MS;
}

function markMiss(target: Target): Judgement {
  target.grade = 'miss';
  return { kind: 'note', target, grade: 'miss' };
}

function judgeWrongHand(target: Target): Judgement[] {
  target.remainingHitCount--;
  // Grace strokes use the opposite hand, so the note keeps waiting for its main stroke.
  return target.graceCount > 0 && target.remainingHitCount > 0 ? [] : [markMiss(target)];
}

function gradeMatch(target: Target, hit: TimedHit): Judgement[] {
  target.remainingHitCount--;
  target.errorMs = hit.timeMs - target.timeMs;
  target.grade = getHitGrade(target.errorMs);
  return [{ kind: 'note', target, grade: target.grade }];
}

function absorbHit(target: Target, hit: TimedHit): Judgement[] {
  target.remainingHitCount--;
  const previousErrorMs = target.errorMs;
  if (previousErrorMs === null || isWrongHand(target, hit)) return [];
  if (getDistanceMs(target, hit) >= Math.abs(previousErrorMs)) return [];
  target.errorMs = hit.timeMs - target.timeMs;
  target.grade = getHitGrade(target.errorMs);
  return [{ kind: 'regrade', target, grade: target.grade }];
}
