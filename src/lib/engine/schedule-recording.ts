import type { EngineSettings } from './engine-settings';
import type { ScheduleContext } from './schedule-sounds';
import { convertToScoreTimeMs, type Segment } from './timeline';

export function hasRecording(settings: EngineSettings): boolean {
  return settings.recordingDurationMs > 0;
}

/** Returns the score time at which the recording ends, or 0 without one. */
export function getRecordingEndMs({ score, settings }: ScheduleContext): number {
  return hasRecording(settings) ? settings.recordingDurationMs - score.offsetMs : 0;
}

/** Schedules the recording from `fromAudioMs` to the end of `segment`. */
export function scheduleRecording(
  { score, settings, output }: ScheduleContext,
  segment: Segment,
  fromAudioMs: number,
): void {
  if (segment.kind !== 'play' || !hasRecording(settings)) return;
  const timeMs = Math.max(fromAudioMs, segment.audioStartMs);
  if (timeMs >= segment.audioEndMs) return;
  output.scheduleRecording({
    timeMs,
    durationMs: segment.audioEndMs - timeMs,
    positionMs: convertToScoreTimeMs(segment, timeMs) + score.offsetMs + settings.recordingOffsetMs,
    rate: segment.rate,
  });
}
