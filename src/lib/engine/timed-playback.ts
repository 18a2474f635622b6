import { getAcceptedLanes, isJudgedNote } from './accepted-lanes';
import { getDueTimeMs } from './aligned-notes';
import { GOOD_WINDOW_MS, isNoteJudged } from './grades';
import { Judge, type Judgement, STRAY_LOOKAHEAD_MS, type TimedHit } from './judge';
import { PendingStrays } from './pending-strays';
import { getPlayableSpan } from './playable-span';
import type { Playback, PlaybackHost } from './playback';
import { type ScheduleWindow, visitEvents } from './schedule-sounds';
import { CANCEL_EPSILON_MS, Scheduler } from './scheduler';
import type { Scorer } from './scorer';
import { getGraceCount } from './strokes';
import { convertToAudioTimeMs, convertToScoreTimeMs, type PlaybackPosition } from './timeline';
import type { TransportPlan } from './transport';

/** Changed settings apply this far ahead, so that no sound is replaced while it starts. */
const SETTINGS_DELAY_MS = 80;

/** Plays in tempo and judges each hit against the audio clock. */
export class TimedPlayback implements Playback {
  private readonly host: PlaybackHost;
  private readonly plan: TransportPlan;
  private readonly judge = new Judge();
  private readonly scheduler: Scheduler;
  private readonly pendingStrays = new PendingStrays();
  private settledMs = -Infinity;
  private isJudging: boolean;

  constructor(host: PlaybackHost, plan: TransportPlan) {
    this.host = host;
    this.plan = plan;
    this.scheduler = new Scheduler(host, (window) => this.addTargets(window));
    this.isJudging = !host.getContext().settings.startsJudgingAtFirstHit;
    host.transport.startPlan(plan);
  }

  advanceTime(nowMs: number, settledMs: number): void {
    this.settledMs = settledMs;
    this.scheduler.scheduleAhead(nowMs);
    this.settleInput(settledMs);
    this.closePasses();
  }

  handleHit(hit: TimedHit): void {
    if (this.scheduler.scheduledUntilMs <= hit.timeMs + STRAY_LOOKAHEAD_MS) this.scheduler.scheduleAhead(hit.timeMs);
    this.settleInput(hit.timeMs);
    const judgements = this.judge.judgeHit(hit);
    if (judgements) {
      this.applyJudgements(judgements);
      return;
    }
    const segment = this.host.transport.getSegment(hit.timeMs);
    const isInsidePiece =
      segment.kind === 'play' && hit.timeMs >= segment.audioStartMs && hit.timeMs < segment.audioEndMs;
    if (hit.isPenaltyExempt || !isInsidePiece) return;
    if (hit.lane === 'hihat' && hit.source === 'kit') this.pendingStrays.addHit(hit);
    else this.penalizeStray(hit);
  }

  handlePedal(timeMs: number): void {
    this.pendingStrays.exemptCrosstalk(timeMs);
  }

  changeRate(rate: number, afterMs: number): void {
    this.cancelFrom(this.host.transport.changeRate(rate, afterMs));
  }

  applySettings(nowMs: number): void {
    this.cancelFrom(nowMs + SETTINGS_DELAY_MS);
  }

  replaceNotes(nowMs: number): void {
    const context = this.host.getContext();
    const { transport } = this.host;
    const audioTimeMs = nowMs + SETTINGS_DELAY_MS;
    const { rate, passIndex } = transport.getSegment(audioTimeMs);
    this.cancelFrom(audioTimeMs);
    this.scheduler.discardSentStrokes();
    this.judge.detachTargets();
    this.host.getScorer().openPassIndex = passIndex;
    transport.changeRange({ ...context, endMs: getPlayableSpan(context, rate).endMs }, audioTimeMs);
  }

  splitScorer(): Scorer {
    return this.host.getScorer().splitScorer(this.judge.findRegradableTargets(this.settledMs));
  }

  isFinished(settledMs: number): boolean {
    return settledMs > this.host.transport.getEndTimeMs() + GOOD_WINDOW_MS;
  }

  stopPlayback(nowMs: number): PlaybackPosition {
    // After a long stall, the notes beyond `scheduledUntilMs` were neither sounded nor judged.
    const stopMs = Math.min(nowMs, this.scheduler.scheduledUntilMs);
    const segment = this.host.transport.getSegment(stopMs);
    const timeMs = segment.kind === 'play' ? convertToScoreTimeMs(segment, stopMs) : this.plan.startMs;
    // A note whose hit may still be undelivered is judged after the resume, so the position must not pass it.
    const pending = this.judge.findFirstUnjudgedTarget();
    if (pending && pending.timeMs < stopMs) {
      const noteTimeMs = this.host.getContext().notes[pending.noteIndex].timeMs;
      return { timeMs: noteTimeMs, scrollTimeMs: noteTimeMs, passIndex: pending.passIndex };
    }
    return { timeMs, scrollTimeMs: timeMs, passIndex: segment.passIndex };
  }

  private cancelFrom(audioTimeMs: number): void {
    this.scheduler.cancelFrom(audioTimeMs);
    this.judge.removeTargetsFrom(audioTimeMs - CANCEL_EPSILON_MS);
  }

  private addTargets(window: ScheduleWindow): void {
    const { segment } = window;
    if (segment.kind !== 'play') return;
    const { notes, settings } = this.host.getContext();
    const { noteGrades, openPassIndex } = this.host.getScorer();
    visitEvents(notes, window, (note, _, noteIndex) => {
      if (!isJudgedNote(note)) return;
      const timeMs = convertToAudioTimeMs(segment, getDueTimeMs(note));
      const graceLane = note.graceLane ?? note.lane;
      this.judge.addTarget({
        noteIndex,
        timeMs,
        passIndex: segment.passIndex,
        bar: note.bar,
        hand: note.hand,
        acceptedLanes: getAcceptedLanes(note, settings),
        graceCount: getGraceCount(note),
        graceLane: settings.laneSubstitutions[graceLane] ?? graceLane,
        rollEndMs: note.rollEndMs === undefined ? timeMs : convertToAudioTimeMs(segment, note.rollEndMs),
        isScored: segment.passIndex >= openPassIndex && !isNoteJudged(noteGrades, noteIndex, segment.passIndex),
      });
    });
  }

  /** Scores the strays and misses that no input at `timeMs` or later can change. */
  private settleInput(timeMs: number): void {
    for (const hit of this.pendingStrays.takeSettledHits(timeMs)) this.penalizeStray(hit);
    const misses = this.judge.expireTargets(timeMs);
    if (this.isJudging) this.applyJudgements(misses);
  }

  private penalizeStray(hit: TimedHit): void {
    this.isJudging = true;
    this.host.getScorer().scoreStray(this.host.transport.getSegment(hit.timeMs).passIndex);
    this.host.reportFeedback({ lane: hit.lane, grade: 'miss', errorMs: null, noteIndices: [] });
    this.applyJudgements(this.judge.judgeStray(hit));
  }

  private applyJudgements(judgements: readonly Judgement[]): void {
    for (const { kind, target, grade } of judgements) {
      this.isJudging = true;
      if (!target.isScored) continue;
      if (kind === 'note') this.host.getScorer().scoreNote(target, grade);
      else this.host.getScorer().regradeNote(target, grade);
      const { errorMs, noteIndices } = target;
      this.host.reportFeedback({ lane: target.acceptedLanes[0], grade, errorMs, noteIndices });
    }
  }

  /** Reports each loop pass as soon as its last note is judged, which is usually before the loop point. */
  private closePasses(): void {
    while (this.isPassJudged(this.host.getScorer().openPassIndex)) {
      const pass = this.host.getScorer().closePass();
      this.host.reportPass({ ...pass, isWhole: this.isFirstNoteJudged(pass.passIndex) });
    }
  }

  private isFirstNoteJudged(passIndex: number): boolean {
    const { notes, loop } = this.host.getContext();
    const noteIndex = notes.findIndex((note) => note.bar >= (loop?.startBar ?? 0) && isJudgedNote(note));
    return isNoteJudged(this.host.getScorer().noteGrades, noteIndex, passIndex);
  }

  private isPassJudged(passIndex: number): boolean {
    const isScheduled = this.host.transport.segments.some(
      (segment) => segment.passIndex > passIndex && segment.audioStartMs <= this.scheduler.scheduledUntilMs,
    );
    return isScheduled && !this.judge.hasOpenTargets(passIndex, this.settledMs);
  }
}
