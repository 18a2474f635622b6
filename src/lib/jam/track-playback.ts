import type { RecordingSpan } from '../audio/recording-span';

/** The next pass of a loop is scheduled this far ahead, which outlasts a JavaScript stall. */
const LOOKAHEAD_MS = 1500;
/** A shorter track is padded with silence, which bounds the number of spans in the lookahead. */
const MIN_PASS_DURATION_MS = 250;

type Track = { durationMs: number; scheduleSpan(span: RecordingSpan): void; endSpans(timeMs: number): void };

/** One uninterrupted playback of a backing track. Every time is on the audio clock. */
export class TrackPlayback {
  private readonly track: Track;
  private readonly startPositionMs: number;
  private readonly passDurationMs: number;
  /** The time of position 0 in the first pass. */
  private readonly originMs: number;
  private scheduledPassCount = 1;

  /** Schedules `track` from `positionMs`, to start at `timeMs`. */
  constructor(track: Track, timeMs: number, positionMs: number) {
    this.track = track;
    this.startPositionMs = positionMs;
    this.passDurationMs = Math.max(track.durationMs, MIN_PASS_DURATION_MS);
    this.originMs = timeMs - positionMs;
    track.scheduleSpan({ rate: 1, timeMs, positionMs, durationMs: track.durationMs - positionMs });
  }

  /** Schedules the upcoming passes while `isLooping`; otherwise cancels those that have not started. */
  updateSchedule(nowMs: number, isLooping: boolean): void {
    const { track } = this;
    while (isLooping && this.getEndTimeMs() < nowMs + LOOKAHEAD_MS) {
      track.scheduleSpan({ rate: 1, timeMs: this.getEndTimeMs(), positionMs: 0, durationMs: track.durationMs });
      this.scheduledPassCount++;
    }
    const startedPassCount = Math.floor(this.getElapsedMs(nowMs) / this.passDurationMs) + 1;
    if (!isLooping && startedPassCount < this.scheduledPassCount) {
      this.scheduledPassCount = startedPassCount;
      track.endSpans(this.getEndTimeMs());
    }
  }

  getPositionMs(nowMs: number): number {
    if (this.isFinished(nowMs)) return 0;
    return Math.min(this.getElapsedMs(nowMs) % this.passDurationMs, this.track.durationMs);
  }

  isFinished(nowMs: number): boolean {
    return nowMs >= this.getEndTimeMs();
  }

  stopPlayback(nowMs: number): void {
    this.track.endSpans(nowMs);
  }

  private getElapsedMs(nowMs: number): number {
    return Math.max(this.startPositionMs, nowMs - this.originMs);
  }

  private getEndTimeMs(): number {
    return this.originMs + this.scheduledPassCount * this.passDurationMs;
  }
}
