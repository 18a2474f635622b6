import { BoundedList } from './bounded-list';
import { encodeNoteGrade, getNoteGrade, type HitGrade, type NoteGrades } from './grades';
import { getRecordCapacity, type NoteJudgement, type RecordedHit } from './performance';
import { createGradeCounts, getMultiplier, type GradeCounts, type PassResult, type RunTally } from './run-result';
import { SIMULTANEOUS_MS } from './target';

const GRADE_POINTS: Record<HitGrade, number> = { perfect: 100, good: 50, miss: 0 };

type PassTally = { counts: GradeCounts; strayCount: number };

type ScoredNote = { judgement: NoteJudgement; multiplier: number };

/** The unplayed notes since the last hit. `countsByBar` also covers those that `notes` has discarded. */
type TrailingMisses = { notes: BoundedList<ScoredNote>; countsByBar: Map<number, number>; previousCombo: number };

/** Accumulates the judgements of one run. */
export class Scorer {
  readonly noteGrades: NoteGrades;
  readonly barCounts = new Map<number, GradeCounts>();
  readonly strayHits: BoundedList<RecordedHit>;
  /** How many different notes this run has graded. */
  gradedNoteCount = 0;
  stepHitCount = 0;
  /** The earliest loop pass that `closePass` has not reported. */
  openPassIndex = 0;

  private readonly tally: RunTally = { counts: createGradeCounts(), strayCount: 0, score: 0, combo: 0, maxCombo: 0 };
  private readonly passTallies = new Map<number, PassTally>();
  private readonly capacity: number;
  private readonly scoredNotes: BoundedList<ScoredNote>;
  private trailingMisses: TrailingMisses | null = null;
  /** The audio time of the latest stray hit or played note. */
  private lastPlayedMs = -Infinity;

  constructor(noteCount: number) {
    this.noteGrades = new Uint32Array(noteCount);
    this.capacity = getRecordCapacity(noteCount);
    this.scoredNotes = new BoundedList(this.capacity);
    this.strayHits = new BoundedList(this.capacity);
  }

  get isTruncated(): boolean {
    return this.scoredNotes.isTruncated || this.strayHits.isTruncated;
  }

  getTally(): RunTally {
    return { ...this.tally, counts: { ...this.tally.counts } };
  }

  getJudgements(): NoteJudgement[] {
    const trailingNotes = this.trailingMisses?.notes.entries ?? [];
    return [...this.scoredNotes.entries, ...trailingNotes].map(({ judgement }) => judgement);
  }

  scoreNote(judgement: NoteJudgement): void {
    const { grade, hit, audioTimeMs } = judgement;
    const scoredNote = { judgement, multiplier: getMultiplier(this.tally.combo) };
    if (hit || grade !== 'miss') this.markPlayed(audioTimeMs);
    if (audioTimeMs < this.lastPlayedMs + SIMULTANEOUS_MS) this.scoredNotes.addEntry(scoredNote);
    else this.addTrailingMiss(scoredNote);
    this.countNote(scoredNote, 1);
    this.setGrades(judgement);
    this.tally.combo = grade === 'miss' ? 0 : this.tally.combo + 1;
    this.tally.maxCombo = Math.max(this.tally.maxCombo, this.tally.combo);
  }

  /** The note keeps its multiplier and its part in the combo. Does nothing when this run did not score `previous`. */
  replaceJudgement(previous: NoteJudgement, judgement: NoteJudgement): void {
    const scoredNote = this.findScoredNote(previous);
    if (!scoredNote) return;
    this.countNote(scoredNote, -1);
    scoredNote.judgement = judgement;
    this.countNote(scoredNote, 1);
    this.setGrades(judgement);
  }

  scoreStepHit(noteIndices: readonly number[], passIndex: number): void {
    this.stepHitCount++;
    this.setGrades({ noteIndices, passIndex, grade: 'perfect' });
  }

  scoreStray(hit: RecordedHit): void {
    this.markPlayed(hit.audioTimeMs);
    this.strayHits.addEntry(hit);
    this.tally.strayCount++;
    this.tally.combo = 0;
    this.getPassTally(Math.max(hit.passIndex, this.openPassIndex)).strayCount++;
  }

  clearGrades(noteIndices: readonly number[]): void {
    for (const index of noteIndices) {
      if (this.noteGrades[index] !== 0) this.gradedNoteCount--;
      this.noteGrades[index] = 0;
    }
  }

  /**
   * Removes the notes after the last hit from the run. They stay in their pass, for the speed trainer, except for
   * those that playback repeats when it resumes at `resumeAt`.
   */
  discardTrailingMisses(resumeAt?: { passIndex: number; bar: number }): void {
    if (!this.trailingMisses) return;
    const { notes, countsByBar, previousCombo } = this.trailingMisses;
    for (const [bar, missCount] of countsByBar) {
      this.tally.counts.miss -= missCount;
      const barCounts = this.getBarCounts(bar);
      barCounts.miss -= missCount;
      if (Object.values(barCounts).every((count) => count === 0)) this.barCounts.delete(bar);
    }
    for (const { judgement } of notes.entries) {
      const { noteIndices, passIndex, bar } = judgement;
      if (getNoteGrade(this.noteGrades, noteIndices[0], passIndex)) this.clearGrades(noteIndices);
      if (passIndex === resumeAt?.passIndex && bar >= resumeAt.bar) this.getPassTally(passIndex).counts.miss--;
    }
    this.tally.combo = previousCombo;
    this.trailingMisses = null;
  }

  /** Returns the result of `openPassIndex`, releases its tally and opens the next pass. */
  closePass(): Omit<PassResult, 'isWhole' | 'accuracy'> {
    const passIndex = this.openPassIndex++;
    const { counts, strayCount } = this.getPassTally(passIndex);
    for (const index of this.passTallies.keys()) {
      if (index <= passIndex) this.passTallies.delete(index);
    }
    return { passIndex, counts, strayCount };
  }

  /** Returns an empty scorer that continues this playback, and moves `regradableJudgements` to it. */
  splitScorer(regradableJudgements: readonly NoteJudgement[]): Scorer {
    const next = new Scorer(this.noteGrades.length);
    next.noteGrades.set(this.noteGrades);
    next.openPassIndex = this.openPassIndex;
    for (const judgement of regradableJudgements) {
      const scoredNote = this.findScoredNote(judgement);
      if (!scoredNote) continue;
      this.countNote(scoredNote, -1);
      this.scoredNotes.entries.splice(this.scoredNotes.entries.lastIndexOf(scoredNote), 1);
      next.scoreNote(judgement);
    }
    return next;
  }

  private markPlayed(audioTimeMs: number): void {
    this.lastPlayedMs = Math.max(this.lastPlayedMs, audioTimeMs);
    for (const scoredNote of this.trailingMisses?.notes.entries ?? []) this.scoredNotes.addEntry(scoredNote);
    this.trailingMisses = null;
  }

  private addTrailingMiss(scoredNote: ScoredNote): void {
    const previousCombo = this.tally.combo;
    this.trailingMisses ??= { notes: new BoundedList(this.capacity), countsByBar: new Map(), previousCombo };
    const { notes, countsByBar } = this.trailingMisses;
    const { bar } = scoredNote.judgement;
    notes.addEntry(scoredNote);
    countsByBar.set(bar, (countsByBar.get(bar) ?? 0) + 1);
  }

  private findScoredNote(judgement: NoteJudgement): ScoredNote | undefined {
    return this.scoredNotes.entries.findLast((scoredNote) => scoredNote.judgement === judgement);
  }

  private countNote({ judgement: { grade, bar, passIndex }, multiplier }: ScoredNote, sign: 1 | -1): void {
    for (const counts of [this.tally.counts, this.getBarCounts(bar), this.getPassTally(passIndex).counts]) {
      counts[grade] += sign;
    }
    this.tally.score += sign * GRADE_POINTS[grade] * multiplier;
  }

  private setGrades({
    noteIndices,
    passIndex,
    grade,
  }: Pick<NoteJudgement, 'noteIndices' | 'passIndex' | 'grade'>): void {
    for (const index of noteIndices) {
      if (this.noteGrades[index] === 0) this.gradedNoteCount++;
      this.noteGrades[index] = encodeNoteGrade(grade, passIndex);
    }
  }

  private getBarCounts(bar: number): GradeCounts {
    const counts = this.barCounts.get(bar) ?? createGradeCounts();
    this.barCounts.set(bar, counts);
    return counts;
  }

  private getPassTally(passIndex: number): PassTally {
    const tally = this.passTallies.get(passIndex) ?? { counts: createGradeCounts(), strayCount: 0 };
    this.passTallies.set(passIndex, tally);
    return tally;
  }
}
