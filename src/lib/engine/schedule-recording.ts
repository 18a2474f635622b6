import type { EngineSettings } from './engine-settings';
import type { ScheduleContext } from './schedule-sounds';
import { convertToAudioTimeMs, convertToScoreTimeMs, type Segment } from './timeline';
import { convertFromRecordingMs, convertToRecordingMs } from '../audio/recording-map';

/** A rate that only floating-point error separates from 1 plays the recording unchanged. */
const RATE_EPSILON = 1e-6;

export function hasRecording(settings: EngineSettings): boolean {
  return settings.recordingDurationMs > 0;
}

/** Returns the score time at which the recording ends, or 0 without one. */
export function getRecordingEndMs({ score, settings }: ScheduleContext): number {
  if (!hasRecording(settings)) return 0;
  return convertFromRecordingMs(settings.recordingMap, settings.recordingDurationMs - score.offsetMs);
}

/** Schedules the recording from `fromAudioMs` to the end of `segment`, as one span per piece of `recordingMap`. */
export function scheduleRecording(
  { score, settings, output }: ScheduleContext,
  segment: Segment,
  fromAudioMs: number,
): void {
  if (segment.kind !== 'play' || !hasRecording(settings)) return;
  const { recordingMap } = settings;
  let timeMs = Math.max(fromAudioMs, segment.audioStartMs);
  const endTimesMs = recordingMap
    .map(({ scoreMs }) => convertToAudioTimeMs(segment, scoreMs))
    .filter((pointTimeMs) => pointTimeMs > timeMs && pointTimeMs < segment.audioEndMs);
  const getMappedMs = (audioTimeMs: number): number =>
    convertToRecordingMs(recordingMap, convertToScoreTimeMs(segment, audioTimeMs));

  for (const endTimeMs of [...endTimesMs, segment.audioEndMs]) {
    const durationMs = endTimeMs - timeMs;
    if (durationMs <= 0) continue;
    const rate = (getMappedMs(endTimeMs) - getMappedMs(timeMs)) / durationMs;
    output.scheduleRecording({
      timeMs,
      durationMs,
      positionMs: getMappedMs(timeMs) + score.offsetMs + settings.recordingOffsetMs,
      rate: Math.abs(rate - 1) < RATE_EPSILON ? 1 : rate,
    });
    timeMs = endTimeMs;
  }
}
