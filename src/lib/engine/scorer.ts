import { encodeNoteGrade, type HitGrade, type NoteGrades } from './grades';
import type { Target } from './judge';
import {
  createGradeCounts,
  getAccuracy,
  getMultiplier,
  type GradeCounts,
  type HitError,
  type PassResult,
  type RunStats,
} from './run-result';

const GRADE_POINTS: Record<HitGrade, number> = { perfect: 100, good: 50, miss: 0 };

/** An endless loop keeps at least this many hit errors. */
const MIN_HIT_ERROR_CAPACITY = 2000;

type PassTally = { counts: GradeCounts; strayCount: number };

type ScoredHit = { grade: HitGrade; multiplier: number; hitError: HitError };

/** Accumulates the judgements of one run. */
export class Scorer {
  readonly noteGrades: NoteGrades;
  readonly hitErrors: HitError[] = [];
  readonly barCounts = new Map<number, GradeCounts>();
  stepHitCount = 0;
  /** The earliest loop pass that `closePass` has not reported. */
  openPassIndex = 0;

  private readonly stats: RunStats = { counts: createGradeCounts(), strayCount: 0, score: 0, combo: 0, maxCombo: 0 };
  private readonly passTallies = new Map<number, PassTally>();
  /** The hits that a further stroke of the same ornament can regrade. */
  private readonly regradableHits = new WeakMap<Target, ScoredHit>();

  constructor(noteCount: number) {
    this.noteGrades = new Uint32Array(noteCount);
  }

  getStats(): RunStats {
    return { ...this.stats, counts: { ...this.stats.counts } };
  }

  scoreNote(target: Target, grade: HitGrade): void {
    const multiplier = getMultiplier(this.stats.combo);
    this.countGrade(target, grade);
    this.stats.score += GRADE_POINTS[grade] * multiplier;
    this.stats.combo = grade === 'miss' ? 0 : this.stats.combo + 1;
    this.stats.maxCombo = Math.max(this.stats.maxCombo, this.stats.combo);
    if (target.errorMs === null) return;
    const hitError = { lane: target.acceptedLanes[0], hand: target.hand, errorMs: target.errorMs };
    this.hitErrors.push(hitError);
    if (this.hitErrors.length > Math.max(MIN_HIT_ERROR_CAPACITY, this.noteGrades.length)) this.hitErrors.shift();
    if (target.remainingHitCount > 0) this.regradableHits.set(target, { grade, multiplier, hitError });
  }

  regradeNote(target: Target, grade: HitGrade): void {
    const scoredHit = this.regradableHits.get(target);
    if (!scoredHit || target.errorMs === null) return;
    this.subtractHit(target, scoredHit);
    this.countGrade(target, grade);
    this.stats.score += GRADE_POINTS[grade] * scoredHit.multiplier;
    scoredHit.grade = grade;
    scoredHit.hitError.errorMs = target.errorMs;
  }

  scoreStepHit(noteIndices: readonly number[], passIndex: number): void {
    this.stepHitCount++;
    for (const index of noteIndices) this.noteGrades[index] = encodeNoteGrade('perfect', passIndex);
  }

  scoreStray(passIndex: number): void {
    this.stats.strayCount++;
    this.stats.combo = 0;
    this.getPassTally(Math.max(passIndex, this.openPassIndex)).strayCount++;
  }

  /** Returns the result of `openPassIndex`, releases its tally and opens the next pass. */
  closePass(): Omit<PassResult, 'isWhole'> {
    const passIndex = this.openPassIndex++;
    const { counts, strayCount } = this.getPassTally(passIndex);
    for (const index of this.passTallies.keys()) {
      if (index <= passIndex) this.passTallies.delete(index);
    }
    return { passIndex, counts, strayCount, accuracy: getAccuracy(counts) };
  }

  /** Returns an empty scorer that continues this playback, and moves `regradableTargets` to it. */
  splitScorer(regradableTargets: readonly Target[]): Scorer {
    const next = new Scorer(this.noteGrades.length);
    next.noteGrades.set(this.noteGrades);
    next.openPassIndex = this.openPassIndex;
    for (const target of regradableTargets) {
      const scoredHit = this.regradableHits.get(target);
      if (!scoredHit) continue;
      this.subtractHit(target, scoredHit);
      this.hitErrors.splice(this.hitErrors.lastIndexOf(scoredHit.hitError), 1);
      next.scoreNote(target, scoredHit.grade);
    }
    return next;
  }

  private subtractHit(target: Target, { grade, multiplier }: ScoredHit): void {
    for (const counts of this.getAffectedCounts(target)) counts[grade]--;
    this.stats.score -= GRADE_POINTS[grade] * multiplier;
  }

  private countGrade(target: Target, grade: HitGrade): void {
    for (const counts of this.getAffectedCounts(target)) counts[grade]++;
    for (const index of target.noteIndices) this.noteGrades[index] = encodeNoteGrade(grade, target.passIndex);
  }

  private getAffectedCounts({ bar, passIndex }: Target): GradeCounts[] {
    const barCounts = this.barCounts.get(bar) ?? createGradeCounts();
    this.barCounts.set(bar, barCounts);
    return [this.stats.counts, barCounts, this.getPassTally(passIndex).counts];
  }

  private getPassTally(passIndex: number): PassTally {
    const tally = this.passTallies.get(passIndex) ?? { counts: createGradeCounts(), strayCount: 0 };
    this.passTallies.set(passIndex, tally);
    return tally;
  }
}
