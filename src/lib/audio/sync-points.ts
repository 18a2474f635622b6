import { buildRecordingMap, convertFromRecordingMs, convertToRecordingMs, type RecordingMap } from './recording-map';
import { getBarIndexAtMs, getPulseTimesMs } from '../score/bars';
import type { Score, SyncPoint } from '../score/score';

export const MAX_SYNC_POINT_COUNT = 500;

/** A tap that is further than this fraction of a bar from every bar line is not meant as a downbeat. */
const MAX_TAP_DISTANCE = 1 / 3;

/** Returns `syncPoints` with `point`, and without those that it replaces or whose order it contradicts. */
export function insertSyncPoint(syncPoints: readonly SyncPoint[], point: SyncPoint): SyncPoint[] {
  const { barPosition, recordingMs } = point;
  return [
    ...syncPoints.filter((other) => other.barPosition < barPosition && other.recordingMs < recordingMs),
    point,
    ...syncPoints.filter((other) => other.barPosition > barPosition && other.recordingMs > recordingMs),
  ];
}

/** Returns the bar whose start is nearest to `recordingMs`, and the distance to it as a fraction of a bar. */
export function findNearestBar(
  { bars }: Score,
  map: RecordingMap,
  recordingMs: number,
): { barIndex: number; distance: number } {
  const scoreMs = convertFromRecordingMs(map, recordingMs);
  const containingIndex = getBarIndexAtMs(bars, scoreMs);
  const { startMs, endMs } = bars[containingIndex];
  const fraction = (scoreMs - startMs) / (endMs - startMs);
  const step = fraction > 0.5 && containingIndex + 1 < bars.length ? 1 : 0;
  return { barIndex: containingIndex + step, distance: Math.abs(fraction - step) };
}

/** Returns the index of the bar whose downbeat a tap at `recordingMs` marks, or null for a tap on another beat. */
export function findTappedBar(score: Score, syncPoints: readonly SyncPoint[], recordingMs: number): number | null {
  const { barIndex, distance } = findNearestBar(score, buildRecordingMap(score, syncPoints), recordingMs);
  return distance <= MAX_TAP_DISTANCE ? barIndex : null;
}

export type RecordingBeat = { recordingMs: number; isDownbeat: boolean };

/** Returns every metronome beat of `score` in recording time, in ascending order. */
export function listRecordingBeats(score: Score, map: RecordingMap): RecordingBeat[] {
  return score.bars.flatMap((bar) =>
    getPulseTimesMs(score, bar).map((timeMs, index) => ({
      recordingMs: convertToRecordingMs(map, timeMs),
      isDownbeat: index === 0,
    })),
  );
}
