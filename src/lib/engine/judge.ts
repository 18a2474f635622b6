import { type ExemptSpan, isInsideSpan } from './exempt-spans';
import { getHitGrade, GOOD_WINDOW_MS, PERFECT_WINDOW_MS } from './grades';
import type { NoteJudgement, RecordedHit } from './performance';
import { getBiasMs, selectProvisionalTarget, selectUnjudgedTarget } from './select-target';
import {
  findNearestTarget,
  getDistanceMs,
  getGradedErrorMs,
  isInWindow,
  isWrongHand,
  SIMULTANEOUS_MS,
  type Target,
  type TargetNote,
} from './target';
import type { LaneId } from '../score/lanes';

/** A stray hit was meant for the nearest note of its lane when that is at most this far away. */
export const STRAY_LOOKAHEAD_MS = 200;
/** Grace strokes can precede their note by this much without a penalty. */
const GRACE_WINDOW_MS = 160;
/** One stroke satisfies the written strokes of a roll for this long. */
const ROLL_STROKE_SPAN_MS = 250;
/** Judged targets stay this long, for the nearest-note rule and for late input. */
const RETENTION_MS = 1000;

/** `previous` is the judgement of the same note that `judgement` replaces. */
export type JudgementChange = { judgement: NoteJudgement; previous: NoteJudgement | null; isScored: boolean };

/** `strayHit` belongs to no note. It is the judged hit, or the earlier one that it displaced. */
type HitOutcome = { changes: JudgementChange[]; strayHit: RecordedHit | null };

/** Matches hits to the notes near the playhead. Its memory and work do not depend on the score's length. */
export class Judge {
  private targets: Target[] = [];
  private exemptSpans: ExemptSpan[] = [];
  private readonly lastHitTimesMs: Partial<Record<LaneId, number>> = {};

  /** Spans must be added before the notes inside them. */
  addExemptSpans(spans: readonly ExemptSpan[]): void {
    this.exemptSpans.push(...spans);
  }

  /** Notes must be added in time order. */
  addTarget(note: TargetNote): void {
    const lane = note.acceptedLanes[0];
    const laneTargets = this.targets.filter((target) => target.acceptedLanes[0] === lane);
    // A note that was hit early survives `removeTargetsFrom` and must not be added twice.
    const isAdded = laneTargets.some(
      (target) => target.passIndex === note.passIndex && target.noteIndices.includes(note.noteIndex),
    );
    if (isAdded) return;
    // Roll strokes fall inside the window of the next note, which must grade the nearest of them.
    const hitCount = note.rollRole || this.isExempt(lane, note.timeMs) ? Infinity : 1 + note.graceCount;
    const simultaneous = laneTargets.find((target) => Math.abs(note.timeMs - target.timeMs) < SIMULTANEOUS_MS);
    if (simultaneous) {
      simultaneous.noteIndices = [...simultaneous.noteIndices, note.noteIndex];
      simultaneous.remainingHitCount += hitCount;
      simultaneous.isSoft ||= note.isSoft;
      return;
    }
    const noteIndices = [note.noteIndex];
    this.targets.push({ ...note, noteIndices, judgement: null, remainingHitCount: hitCount, isProvisional: false });
  }

  /** Removes the unjudged targets and the exempt spans at or after `timeMs`. */
  removeTargetsFrom(timeMs: number): void {
    this.targets = this.targets.filter((target) => target.timeMs < timeMs || target.judgement !== null);
    this.exemptSpans = this.exemptSpans
      .filter((span) => span.startMs < timeMs)
      .map((span) => ({ ...span, endMs: Math.min(span.endMs, timeMs) }));
  }

  /** Call when the notes are replaced. The remaining targets still take their hits, but are not scored. */
  detachTargets(): void {
    this.targets = this.targets.map((target) => ({ ...target, noteIndices: [], isScored: false }));
  }

  findFirstUnjudgedTarget(): Readonly<TargetNote> | undefined {
    return this.targets.find((target) => target.judgement === null && target.isScored);
  }

  /** Returns the judgements that a hit at `timeMs` or later can replace with a better one. */
  findRegradableJudgements(timeMs: number): NoteJudgement[] {
    return this.targets
      .filter((target) => acceptsFurtherHit(target) && timeMs <= target.timeMs + GOOD_WINDOW_MS)
      .flatMap(({ judgement }) => judgement ?? []);
  }

  /** Returns true while a hit at `timeMs` or later can still set or improve a grade in `passIndex`. */
  hasOpenTargets(passIndex: number, timeMs: number): boolean {
    return this.targets.some((target) => {
      if (target.passIndex !== passIndex || target.judgement?.grade === 'perfect') return false;
      const isRegradable = acceptsFurtherHit(target) || target.isProvisional;
      return target.judgement === null || (isRegradable && timeMs <= target.timeMs + GOOD_WINDOW_MS);
    });
  }

  /** Judges every note that a hit at `timeMs` or later can no longer reach. */
  expireTargets(timeMs: number): JudgementChange[] {
    const changes: JudgementChange[] = [];
    for (const target of this.targets) {
      if (target.timeMs >= timeMs) break;
      if (target.judgement !== null || getHitGrade(timeMs - target.timeMs) !== 'miss') continue;
      changes.push(setJudgement(target, { grade: this.isRolled(target) ? 'perfect' : 'miss' }));
    }
    if (this.targets.length > 0 && this.targets[0].timeMs < timeMs - 2 * RETENTION_MS) {
      this.targets = this.targets.filter((target) => target.timeMs >= timeMs - RETENTION_MS);
    }
    while (this.exemptSpans.length > 0 && this.exemptSpans[0].endMs < timeMs - RETENTION_MS) this.exemptSpans.shift();
    return changes;
  }

  /** Call `expireTargets(hit.audioTimeMs)` first, so that misses and hits are scored in time order. */
  judgeHit(hit: RecordedHit): HitOutcome {
    const laneTargets = this.findLaneTargets(hit).filter((target) => hit.kind === 'hit' || target.isSoft);
    if (hit.kind === 'hit') this.lastHitTimesMs[hit.lane] = hit.audioTimeMs;
    const { changes, strayHit } = this.matchHit(
      laneTargets.filter((target) => target.rollRole !== 'stroke'),
      hit,
    );
    for (const target of laneTargets) {
      const isDue = target.timeMs <= hit.audioTimeMs + PERFECT_WINDOW_MS;
      if (target.rollRole === 'stroke' && target.judgement === null && isDue) {
        changes.push(setJudgement(target, { grade: 'perfect', hit }));
      }
    }
    return { changes, strayHit };
  }

  /** Attributes the stray `hit` to the note that it was meant for, if any. A note that it anticipated is a Miss. */
  judgeStray(hit: RecordedHit): JudgementChange[] {
    const nearest = findNearestTarget(this.findLaneTargets(hit), hit);
    if (!nearest || getDistanceMs(nearest, hit) > STRAY_LOOKAHEAD_MS) return [];
    const { judgement, timeMs } = nearest;
    const isUnplayed = judgement ? judgement.grade === 'miss' && !judgement.hit : timeMs > hit.audioTimeMs;
    return isUnplayed ? [setJudgement(nearest, { grade: 'miss', hit, errorMs: hit.audioTimeMs - timeMs })] : [];
  }

  /** Omits the targets that may have been discarded, because the frame rate decides when that happens. */
  private findLaneTargets({ lane, audioTimeMs }: RecordedHit): Target[] {
    return this.targets.filter(
      (target) => target.timeMs >= audioTimeMs - RETENTION_MS && target.acceptedLanes.includes(lane),
    );
  }

  private matchHit(laneTargets: readonly Target[], hit: RecordedHit): HitOutcome {
    const reachable = laneTargets.filter((target) => isInWindow(target, hit));
    const biasMs = reachable.length > 1 ? getBiasMs(laneTargets) : 0;
    const unjudged = reachable.filter((target) => target.judgement === null);
    const match = selectUnjudgedTarget(unjudged, hit, biasMs);

    const ornament = findNearestTarget(reachable.filter(acceptsFurtherHit), hit);
    if (ornament && (!match || getDistanceMs(ornament, hit) < getDistanceMs(match, hit))) {
      return { changes: judgeFurtherHit(ornament, hit), strayHit: null };
    }
    const provisional = reachable.filter((target) => target.isProvisional && !isWrongHand(target, hit));
    const reclaimed = selectProvisionalTarget(provisional, match, { hit, biasMs });
    if (reclaimed) {
      const strayHit = reclaimed.judgement?.hit ?? null;
      return { changes: [gradeHit(reclaimed, hit)], strayHit: hit.kind === 'hit' ? strayHit : null };
    }
    if ((!match || isWrongHand(match, hit)) && this.isOrnamentStroke(hit)) return { changes: [], strayHit: null };
    if (!match) return { changes: [], strayHit: hit };
    const changes = judgeFirstHit(match, hit);
    match.isProvisional =
      changes.length > 0 && reachable.some((target) => target.timeMs < match.timeMs && target.judgement?.hit);
    return { changes, strayHit: null };
  }

  private isExempt(lane: LaneId, timeMs: number): boolean {
    return this.exemptSpans.some((span) => isInsideSpan(span, lane, timeMs));
  }

  /** Returns true for a roll or free-play stroke, and for a grace stroke outside the window or lane of its note. */
  private isOrnamentStroke(hit: RecordedHit): boolean {
    return this.isExempt(hit.lane, hit.audioTimeMs) || this.targets.some((target) => isGraceStroke(target, hit));
  }

  private isRolled({ rollRole, acceptedLanes, timeMs }: Target): boolean {
    const isRecentlyHit = (lane: LaneId): boolean =>
      timeMs - (this.lastHitTimesMs[lane] ?? -Infinity) <= ROLL_STROKE_SPAN_MS;
    return rollRole === 'stroke' && acceptedLanes.some(isRecentlyHit);
  }
}

function isGraceStroke(target: Target, hit: RecordedHit): boolean {
  if (target.graceCount === 0 || target.graceLane !== hit.lane) return false;
  const leadMs = target.timeMs - hit.audioTimeMs;
  const minLeadMs = target.acceptedLanes.includes(hit.lane) ? GOOD_WINDOW_MS : -GOOD_WINDOW_MS;
  return leadMs <= GRACE_WINDOW_MS && leadMs >= minLeadMs;
}

function acceptsFurtherHit(target: Target): boolean {
  return getGradedErrorMs(target) !== null && target.remainingHitCount > 0;
}

function setJudgement(
  target: Target,
  { grade, hit = null, errorMs = null }: Pick<NoteJudgement, 'grade'> & Partial<NoteJudgement>,
): JudgementChange {
  const { noteIndices, passIndex, bar, hand, acceptedLanes, timeMs, isScored, judgement: previous } = target;
  const lane = acceptedLanes[0];
  const judgement = { noteIndices, passIndex, bar, lane, hand, audioTimeMs: timeMs, grade, hit, errorMs };
  target.judgement = judgement;
  return { judgement, previous, isScored };
}

function gradeHit(target: Target, hit: RecordedHit): JudgementChange {
  const errorMs = hit.audioTimeMs - target.timeMs;
  return setJudgement(target, { grade: getHitGrade(errorMs), hit, errorMs });
}

/** An exempt hit may be crosstalk, so the note still accepts the player's own stroke. */
function countHit(target: Target, hit: RecordedHit): void {
  if (!hit.isPenaltyExempt) target.remainingHitCount--;
}

function judgeFirstHit(target: Target, hit: RecordedHit): JudgementChange[] {
  countHit(target, hit);
  if (!isWrongHand(target, hit)) return [gradeHit(target, hit)];
  // Grace strokes use the opposite hand, so the note keeps waiting for its main stroke.
  return target.graceCount > 0 && target.remainingHitCount > 0 ? [] : [setJudgement(target, { grade: 'miss', hit })];
}

/** Of the hits on one note, the nearest is graded. */
function judgeFurtherHit(target: Target, hit: RecordedHit): JudgementChange[] {
  countHit(target, hit);
  const isNearer = getDistanceMs(target, hit) < Math.abs(getGradedErrorMs(target) ?? 0);
  return isNearer && !isWrongHand(target, hit) ? [gradeHit(target, hit)] : [];
}
