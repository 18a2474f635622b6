import { getAcceptedLanes, isJudgedNote } from './accepted-lanes';
import { getNoteGrade, GOOD_WINDOW_MS } from './grades';
import { Judge, type Judgement, STRAY_LOOKAHEAD_MS, type TimedHit } from './judge';
import type { Playback, PlaybackHost } from './playback';
import { type ScheduleWindow, visitEvents } from './schedule-sounds';
import { CANCEL_EPSILON_MS, Scheduler } from './scheduler';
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
  private openPassIndex: number;
  private isJudging: boolean;

  constructor(host: PlaybackHost, plan: TransportPlan) {
    this.host = host;
    this.plan = plan;
    this.scheduler = new Scheduler(host, (window) => this.addTargets(window));
    this.openPassIndex = plan.passIndex;
    this.isJudging = !host.getContext().settings.startsJudgingAtFirstHit;
    host.transport.startPlan(plan);
  }

  advanceTime(nowMs: number, settledMs: number): void {
    this.scheduler.scheduleAhead(nowMs);
    this.expireTargets(settledMs);
    this.closePasses(settledMs);
  }

  handleHit(hit: TimedHit): void {
    if (this.scheduler.scheduledUntilMs <= hit.timeMs + STRAY_LOOKAHEAD_MS) this.scheduler.scheduleAhead(hit.timeMs);
    this.expireTargets(hit.timeMs);
    const segment = this.host.transport.getSegment(hit.timeMs);
    const isInsidePiece =
      segment.kind === 'play' && hit.timeMs >= segment.audioStartMs && hit.timeMs < segment.audioEndMs;
    const judgements = this.judge.judgeHit(isInsidePiece ? hit : { ...hit, isPenaltyExempt: true });
    if (judgements.length > 0) this.isJudging = true;
    for (const judgement of judgements) this.applyJudgement(judgement, segment.passIndex);
  }

  changeRate(rate: number, afterMs: number): void {
    this.cancelFrom(this.host.transport.changeRate(rate, afterMs));
  }

  applySettings(nowMs: number): void {
    this.cancelFrom(nowMs + SETTINGS_DELAY_MS);
  }

  isFinished(settledMs: number): boolean {
    return settledMs > this.host.transport.getEndTimeMs() + GOOD_WINDOW_MS;
  }

  stopPlayback(nowMs: number): PlaybackPosition {
    this.expireTargets(nowMs);
    const segment = this.host.transport.getSegment(nowMs);
    const timeMs = segment.kind === 'play' ? convertToScoreTimeMs(segment, nowMs) : this.plan.startMs;
    // A note that is still inside its window is judged after the resume, so the position must not pass it.
    const pending = this.judge.findFirstUnjudgedTarget();
    if (pending && pending.timeMs < nowMs) {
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
    visitEvents(notes, window, (note, timeMs, noteIndex) => {
      if (!isJudgedNote(note)) return;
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
        isScored: getNoteGrade(this.host.getScorer().noteGrades, noteIndex, segment.passIndex) === null,
      });
    });
  }

  private expireTargets(timeMs: number): void {
    const misses = this.judge.expireTargets(timeMs);
    if (!this.isJudging) return;
    for (const miss of misses) this.applyJudgement(miss, this.openPassIndex);
  }

  private applyJudgement(judgement: Judgement, hitPassIndex: number): void {
    const scorer = this.host.getScorer();
    if (judgement.kind === 'stray') {
      scorer.scoreStray(hitPassIndex);
      this.host.reportFeedback({ lane: judgement.lane, grade: 'miss', errorMs: null, noteIndices: [] });
      return;
    }
    const { target, grade } = judgement;
    if (!target.isScored) return;
    if (judgement.kind === 'note') scorer.scoreNote(target, grade);
    else scorer.regradeNote(target, grade, judgement.previousGrade);
    const { errorMs, noteIndices } = target;
    this.host.reportFeedback({ lane: target.acceptedLanes[0], grade, errorMs, noteIndices });
  }

  /** Reports each loop pass as soon as its last note is judged, which is usually before the loop point. */
  private closePasses(settledMs: number): void {
    while (this.isPassScheduled(this.openPassIndex) && !this.judge.hasOpenTargets(this.openPassIndex, settledMs)) {
      this.host.reportPass(this.host.getScorer().closePass(this.openPassIndex++));
    }
  }

  private isPassScheduled(passIndex: number): boolean {
    return this.host.transport.segments.some(
      (segment) => segment.passIndex > passIndex && segment.audioStartMs <= this.scheduler.scheduledUntilMs,
    );
  }
}
