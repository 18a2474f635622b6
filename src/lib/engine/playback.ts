import type { HitGrade } from './grades';
import type { RecordedHit } from './performance';
import type { PassResult } from './run-result';
import type { ScheduleContext } from './schedule-sounds';
import type { Scorer } from './scorer';
import type { PlaybackPosition } from './timeline';
import type { Transport } from './transport';
import type { LaneId } from '../score/lanes';

/** What a player shows for one hit or missed note. */
export type Feedback = {
  lane: LaneId;
  /** `wrongLane` occurs only in step mode. */
  grade: HitGrade | 'wrongLane';
  /** Negative when early; null for a missed note, a stray hit, a roll stroke and step mode. */
  errorMs: number | null;
  /** The notes whose entry in `noteGrades` changed; empty for a stray hit or a wrong lane. */
  noteIndices: readonly number[];
  /** The hit that was graded, in timed playback. */
  hit?: RecordedHit | null;
  /** A nearer hit replaces the earlier feedback for the same notes. */
  isRegrade?: boolean;
};

/** What a playback mode reads from the engine and reports to it. */
export type PlaybackHost = {
  transport: Transport;
  getScorer(): Scorer;
  getContext(): ScheduleContext;
  reportFeedback(feedback: Feedback): void;
  reportPass(result: PassResult): void;
};

/** One uninterrupted stretch of playback, from Play to the next pause. Times are on the audio clock. */
export type Playback = {
  /** Schedules ahead of `nowMs`. Every hit up to `settledMs` has been delivered. */
  advanceTime(nowMs: number, settledMs: number): void;
  handleHit(hit: RecordedHit, nowMs: number): void;
  changeRate(rate: number, afterMs: number): void;
  applySettings(nowMs: number): void;
  /** Continues without a break in the context's new score and notes. */
  replaceNotes?(nowMs: number): void;
  /** Completes the current scorer and returns the one with which playback continues. */
  splitScorer?(): Scorer;
  isFinished(settledMs: number): boolean;
  /** Ends this playback and returns the position from which to resume. */
  stopPlayback(nowMs: number): PlaybackPosition;
};
