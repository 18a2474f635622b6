import { GOOD_WINDOW_MS } from './grades';
import { InputWatermark } from './input-watermark';
import type { RecordedHit } from './performance';
import type { Playback } from './playback';
import type { Run } from './run';
import type { PlaybackPosition } from './timeline';
import type { Transport } from './transport';

const SEGMENT_RETENTION_MS = 1500;

/** Drives one `Playback` and records what happens in the current `Run`. Times are on the audio clock. */
export class ActivePlayback {
  readonly playback: Playback;

  private readonly transport: Transport;
  private readonly watermark: InputWatermark;
  private updateTimeMs: number;
  /** Every hit up to this time has been delivered. */
  private settledMs = -Infinity;

  constructor(playback: Playback, transport: Transport, nowMs: number) {
    this.playback = playback;
    this.transport = transport;
    this.watermark = new InputWatermark(nowMs);
    this.updateTimeMs = nowMs;
  }

  handleHit(run: Run, hit: RecordedHit, nowMs: number): void {
    run.recordHit(hit);
    if (hit.kind === 'hit' && this.transport.getSegment(hit.audioTimeMs + GOOD_WINDOW_MS).kind === 'play')
      run.resetIdleTime();
    this.playback.handleHit(hit, nowMs);
  }

  /** Schedules sounds and finalises misses. Returns the time up to which input with `latencyMs` has settled. */
  advanceTime(run: Run, nowMs: number, latencyMs: number): number {
    run.countPlayingTime(this.transport.getSegment(nowMs), nowMs - this.updateTimeMs);
    this.updateTimeMs = nowMs;
    const settledMs = this.watermark.advanceWatermark(nowMs) - latencyMs;
    this.settledMs = Math.max(this.settledMs, settledMs);
    this.playback.advanceTime(nowMs, settledMs);
    this.transport.discardSegmentsBefore(settledMs - SEGMENT_RETENTION_MS);
    return settledMs;
  }

  /** Returns the position from which to resume. */
  stopPlayback(run: Run, stopTimeMs: number): PlaybackPosition {
    const position = this.playback.stopPlayback(stopTimeMs);
    run.recordTransportEvent({ kind: 'stop', settledMs: this.settledMs });
    this.transport.clearPlan();
    return position;
  }
}
