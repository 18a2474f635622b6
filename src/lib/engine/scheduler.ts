import { DrumScheduler } from './drum-scheduler';
import type { PlaybackHost } from './playback';
import { scheduleRecording } from './schedule-recording';
import { getScheduleWindows, scheduleSounds, type ScheduleWindow } from './schedule-sounds';

/** Sounds are always scheduled this far ahead, which outlasts a 300 ms JavaScript stall. */
const MIN_LOOKAHEAD_MS = 500;
/** Each scheduling step covers at least this span, so that most updates do no work. */
const BATCH_MS = 100;
/** Matches the tolerance of `getScheduleWindows`, so that a sound on the boundary is cancelled too. */
export const CANCEL_EPSILON_MS = 1e-6;

/** Sends each span of the transport to the audio output exactly once. */
export class Scheduler {
  scheduledUntilMs = -Infinity;

  private readonly host: PlaybackHost;
  private readonly onWindow?: (window: ScheduleWindow) => void;
  private drumScheduler = new DrumScheduler();
  private recordingUntilMs = -Infinity;

  constructor(host: PlaybackHost, onWindow?: (window: ScheduleWindow) => void) {
    this.host = host;
    this.onWindow = onWindow;
  }

  scheduleAhead(nowMs: number): void {
    if (this.scheduledUntilMs >= nowMs + MIN_LOOKAHEAD_MS) return;
    const { transport } = this.host;
    const context = this.host.getContext();
    const untilMs = nowMs + MIN_LOOKAHEAD_MS + BATCH_MS;
    transport.extendSegments(untilMs);
    for (const window of getScheduleWindows(transport.segments, this.scheduledUntilMs, untilMs)) {
      this.onWindow?.(window);
    }
    // After a stall longer than the lookahead, overdue sounds are dropped instead of played in a burst.
    const audibleFromMs = Math.max(this.scheduledUntilMs, context.output.getCurrentTimeMs() - BATCH_MS);
    for (const window of getScheduleWindows(transport.segments, audibleFromMs, untilMs)) {
      scheduleSounds(context, window);
      this.drumScheduler.scheduleWindow(context, window);
      if (this.recordingUntilMs < window.segment.audioEndMs) {
        scheduleRecording(context, window.segment, audibleFromMs);
        this.recordingUntilMs = window.segment.audioEndMs;
      }
    }
    this.drumScheduler.discardPastSounds(nowMs);
    this.scheduledUntilMs = untilMs;
  }

  /** Cancels the sounds from `audioTimeMs` on; the next `scheduleAhead` schedules that span again. */
  cancelFrom(audioTimeMs: number): void {
    const { output } = this.host.getContext();
    output.cancelScheduledSounds(audioTimeMs - CANCEL_EPSILON_MS);
    this.drumScheduler.handleCancellation(output, audioTimeMs - CANCEL_EPSILON_MS);
    this.scheduledUntilMs = Math.min(this.scheduledUntilMs, audioTimeMs);
    this.recordingUntilMs = Math.min(this.recordingUntilMs, audioTimeMs);
  }

  /** Call when the notes are replaced, because sent strokes are tracked by note index. */
  discardSentStrokes(): void {
    this.drumScheduler = new DrumScheduler();
  }
}
