import { getAcceptedLanes, isJudgedNote, isSoftNote } from './accepted-lanes';
import { getDueTimeMs } from './aligned-notes';
import { getExemptSpans, getRollRole, isRoll, type Roll } from './exempt-spans';
import { isNoteJudged } from './grades';
import { Judge, type JudgementChange } from './judge';
import { PendingStrays } from './pending-strays';
import type { RecordedHit } from './performance';
import type { PlaybackHost } from './playback';
import { type ScheduleWindow, visitEvents } from './schedule-sounds';
import { getGraceCount } from './strokes';
import { SIMULTANEOUS_MS } from './target';
import { convertToAudioTimeMs } from './timeline';
import { getAutomaticLanes } from '../score/automatic-notes';
import type { LaneId } from '../score/lanes';

type JudgingHost = Omit<PlaybackHost, 'reportPass'>;

/** Feeds one timed playback's notes and hits to the judge, and its judgements to the scorer. It makes no sound. */
export class TimedJudging {
  readonly judge = new Judge();

  private readonly host: JudgingHost;
  private readonly pendingStrays = new PendingStrays();
  private rolls: Roll[] = [];
  private automaticLanes: LaneId[] = [];
  /** Unplayed notes that were due before this audio time are not scored. */
  private scoringStartMs: number;

  constructor(host: JudgingHost) {
    this.host = host;
    this.scoringStartMs = host.getContext().settings.startsJudgingAtFirstHit ? Infinity : -Infinity;
    this.reloadNotes();
  }

  addWindow(window: ScheduleWindow): void {
    const { segment, fromMs, toMs } = window;
    if (segment.kind !== 'play') return;
    const context = this.host.getContext();
    const { notes, settings } = context;
    const { noteGrades } = this.host.getScorer();
    const rolls = this.rolls.filter((roll) => roll.timeMs < toMs && roll.rollEndMs >= fromMs);
    this.judge.addExemptSpans(getExemptSpans(context, { rolls, automaticLanes: this.automaticLanes }, window));
    visitEvents(notes, window, (note, _, noteIndex) => {
      if (!isJudgedNote(note)) return;
      const graceLane = note.graceLane ?? note.lane;
      this.judge.addTarget({
        noteIndex,
        timeMs: convertToAudioTimeMs(segment, getDueTimeMs(note)),
        passIndex: segment.passIndex,
        bar: note.bar,
        hand: note.hand,
        acceptedLanes: getAcceptedLanes(note, settings),
        graceCount: getGraceCount(note),
        graceLane: settings.laneSubstitutions[graceLane] ?? graceLane,
        isSoft: isSoftNote(note),
        rollRole: getRollRole(note, rolls),
        isScored: !isNoteJudged(noteGrades, noteIndex, segment.passIndex),
      });
    });
  }

  /** Call after the context's notes were replaced. */
  reloadNotes(): void {
    const { notes } = this.host.getContext();
    this.judge.detachTargets();
    this.rolls = notes.filter(isRoll);
    this.automaticLanes = getAutomaticLanes(notes);
  }

  /** The windows up to `STRAY_LOOKAHEAD_MS` after `hit` must have been added. */
  handleHit(hit: RecordedHit): void {
    if (hit.kind === 'pedal') {
      this.pendingStrays.exemptCrosstalk(hit.audioTimeMs);
      return;
    }
    this.finalizeUntil(hit.audioTimeMs);
    const { changes, strayHit } = this.judge.judgeHit(hit);
    if (strayHit) this.handleStray(strayHit);
    this.applyChanges(changes);
  }

  /** Scores the strays and misses that no input at audio time `timeMs` or later can change. */
  finalizeUntil(timeMs: number): void {
    for (const hit of this.pendingStrays.removeFinalHits(timeMs)) this.penalizeStray(hit);
    this.applyChanges(this.judge.expireTargets(timeMs));
  }

  private handleStray(hit: RecordedHit): void {
    const { kind, audioStartMs, audioEndMs } = this.host.transport.getSegment(hit.audioTimeMs);
    const isInsidePiece = kind === 'play' && hit.audioTimeMs >= audioStartMs && hit.audioTimeMs < audioEndMs;
    if (hit.isPenaltyExempt || !isInsidePiece) return;
    if (hit.lane === 'hihat' && hit.source === 'kit') this.pendingStrays.addHit(hit);
    else this.penalizeStray(hit);
  }

  private penalizeStray(hit: RecordedHit): void {
    this.scoringStartMs = Math.min(this.scoringStartMs, hit.audioTimeMs);
    this.host.getScorer().scoreStray(hit);
    this.host.reportFeedback({ lane: hit.lane, grade: 'miss', errorMs: null, noteIndices: [] });
    this.applyChanges(this.judge.judgeStray(hit));
  }

  private applyChanges(changes: readonly JudgementChange[]): void {
    for (const { judgement, previous, isScored } of changes) {
      const { lane, grade, hit, noteIndices, audioTimeMs } = judgement;
      if (hit && !previous) this.scoringStartMs = Math.min(this.scoringStartMs, audioTimeMs - SIMULTANEOUS_MS);
      if (!isScored || audioTimeMs < this.scoringStartMs) continue;
      if (previous) this.host.getScorer().replaceJudgement(previous, judgement);
      else this.host.getScorer().scoreNote(judgement);
      if (previous && grade === 'miss') continue;
      const errorMs = grade === 'miss' ? null : judgement.errorMs;
      this.host.reportFeedback({ lane, grade, errorMs, noteIndices, hit, isRegrade: previous !== null });
    }
  }
}
