import { isJudgedNote } from './accepted-lanes';
import { GOOD_WINDOW_MS, isNoteJudged } from './grades';
import { STRAY_LOOKAHEAD_MS } from './judge';
import type { RecordedHit } from './performance';
import { getPlayableSpan } from './playable-span';
import type { Playback, PlaybackHost } from './playback';
import { getRunAccuracy } from './run-result';
import { BOUNDARY_EPSILON_MS } from './schedule-sounds';
import { CANCEL_EPSILON_MS, Scheduler } from './scheduler';
import type { Scorer } from './scorer';
import { TimedJudging } from './timed-judging';
import { convertToScoreTimeMs, type PlaybackPosition } from './timeline';
import type { TransportPlan } from './transport';

/** Changed settings apply this far ahead, so that no sound is replaced while it starts. */
const SETTINGS_DELAY_MS = 80;

/** Plays in tempo and judges each hit against the audio clock. */
export class TimedPlayback implements Playback {
  private readonly host: PlaybackHost;
  private readonly judging: TimedJudging;
  private readonly scheduler: Scheduler;
  private settledMs = -Infinity;
  private endMs: number;

  constructor(host: PlaybackHost, plan: TransportPlan) {
    this.host = host;
    this.endMs = plan.endMs;
    this.judging = new TimedJudging(host);
    this.scheduler = new Scheduler(host, (window) => this.judging.addWindow(window));
    host.transport.startPlan(plan);
  }

  advanceTime(nowMs: number, settledMs: number): void {
    this.settledMs = settledMs;
    this.scheduler.scheduleAhead(nowMs);
    this.judging.finalizeUntil(settledMs);
    this.closePasses();
  }

  handleHit(hit: RecordedHit): void {
    const { audioTimeMs } = hit;
    if (this.scheduler.scheduledUntilMs <= audioTimeMs + STRAY_LOOKAHEAD_MS) this.scheduler.scheduleAhead(audioTimeMs);
    this.judging.handleHit(hit);
  }

  changeRate(rate: number, afterMs: number): void {
    this.rescheduleFrom(this.host.transport.changeRate(rate, afterMs));
  }

  applySettings(nowMs: number): void {
    this.rescheduleFrom(nowMs + SETTINGS_DELAY_MS);
  }

  replaceNotes(nowMs: number): void {
    const audioTimeMs = nowMs + SETTINGS_DELAY_MS;
    this.host.getScorer().openPassIndex = this.host.transport.getSegment(audioTimeMs).passIndex;
    this.changeRange(audioTimeMs);
    this.rescheduleFrom(audioTimeMs);
    this.scheduler.discardSentStrokes();
    this.judging.reloadNotes();
  }

  splitScorer(): Scorer {
    return this.host.getScorer().splitScorer(this.judging.judge.findRegradableJudgements(this.settledMs));
  }

  isFinished(settledMs: number): boolean {
    return settledMs > this.host.transport.getEndTimeMs() + GOOD_WINDOW_MS;
  }

  stopPlayback(nowMs: number): PlaybackPosition {
    // After a long stall, the notes beyond `scheduledUntilMs` were neither sounded nor judged.
    const stopMs = Math.min(nowMs, this.scheduler.scheduledUntilMs);
    const { transport } = this.host;
    const segment = transport.getSegment(stopMs);
    const timeMs = segment.kind === 'play' ? convertToScoreTimeMs(segment, stopMs) : transport.entryMs;
    // A note whose hit may still be undelivered is judged after the resume, so the position must not pass it.
    const pending = this.judging.judge.findFirstUnjudgedTarget();
    if (pending && pending.timeMs < stopMs) {
      const noteTimeMs = this.host.getContext().notes[pending.noteIndex].timeMs;
      return { timeMs: noteTimeMs, scrollTimeMs: noteTimeMs, passIndex: pending.passIndex };
    }
    return { timeMs, scrollTimeMs: timeMs, passIndex: segment.passIndex };
  }

  /** Also moves the end of the piece, which depends on the recording. */
  private rescheduleFrom(audioTimeMs: number): void {
    if (getPlayableSpan(this.host.getContext()).endMs !== this.endMs) this.changeRange(audioTimeMs);
    this.scheduler.cancelFrom(audioTimeMs);
    this.judging.judge.removeTargetsFrom(audioTimeMs - CANCEL_EPSILON_MS);
  }

  private changeRange(audioTimeMs: number): void {
    const context = this.host.getContext();
    this.endMs = getPlayableSpan(context).endMs;
    this.host.transport.changeRange({ score: context.score, loop: context.loop, endMs: this.endMs }, audioTimeMs);
  }

  /** Reports each loop pass as soon as its last note is judged, which is usually before the loop point. */
  private closePasses(): void {
    while (this.isPassJudged(this.host.getScorer().openPassIndex)) {
      const pass = this.host.getScorer().closePass();
      this.host.reportPass({
        ...pass,
        accuracy: getRunAccuracy(pass, this.host.getContext().settings),
        isWhole: this.isFirstNoteJudged(pass.passIndex),
      });
    }
  }

  private isFirstNoteJudged(passIndex: number): boolean {
    const context = this.host.getContext();
    const { startMs } = getPlayableSpan(context);
    const noteIndex = context.notes.findIndex(
      (note) => note.timeMs >= startMs - BOUNDARY_EPSILON_MS && isJudgedNote(note),
    );
    return isNoteJudged(this.host.getScorer().noteGrades, noteIndex, passIndex);
  }

  private isPassJudged(passIndex: number): boolean {
    const isScheduled = this.host.transport.segments.some(
      (segment) => segment.passIndex > passIndex && segment.audioStartMs <= this.scheduler.scheduledUntilMs,
    );
    return isScheduled && !this.judging.judge.hasOpenTargets(passIndex, this.settledMs);
  }
}
