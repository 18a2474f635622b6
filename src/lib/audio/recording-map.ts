import { findFloorIndex } from '../binary-search';
import type { Score, SyncPoint } from '../score/score';
import { convertTickToMs } from '../score/tempo-map';

/** A point is ignored when it would make the score more than this many times faster or slower than written. */
const MAX_SPEED_RATIO = 10;

type RecordingMapPoint = { tick: number; scoreMs: number; recordingMs: number };

/**
 * A piecewise-linear map from written score time to recording time. All values ascend strictly. Before the first point
 * and after the last it has its mean slope, or slope 1 with fewer than two points.
 */
export type RecordingMap = readonly RecordingMapPoint[];

type Axis = 'scoreMs' | 'recordingMs';

type TimedBars = Pick<Score, 'bars' | 'tempoChanges' | 'ticksPerQuarter'>;

/** `syncPoints` are sorted by `barPosition`. Those beyond the last bar or out of order in the recording are ignored. */
export function buildRecordingMap(score: TimedBars, syncPoints: readonly SyncPoint[]): RecordingMap {
  const { bars } = score;
  const map: RecordingMapPoint[] = [];
  for (const { barPosition, recordingMs } of syncPoints) {
    if (barPosition > bars.length) break;
    const barIndex = Math.min(Math.floor(barPosition), bars.length - 1);
    const { startTick, endTick } = bars[barIndex];
    const tick = Math.round(startTick + (barPosition - barIndex) * (endTick - startTick));
    const scoreMs = convertTickToMs(score, tick);
    const previous = map.at(-1);
    const slope = previous ? (recordingMs - previous.recordingMs) / (scoreMs - previous.scoreMs) : 1;
    if (slope >= 1 / MAX_SPEED_RATIO && slope <= MAX_SPEED_RATIO) map.push({ tick, scoreMs, recordingMs });
  }
  return map;
}

export function convertToRecordingMs(map: RecordingMap, scoreMs: number): number {
  return interpolateMap(map, scoreMs, 'scoreMs', 'recordingMs');
}

export function convertFromRecordingMs(map: RecordingMap, recordingMs: number): number {
  return interpolateMap(map, recordingMs, 'recordingMs', 'scoreMs');
}

function interpolateMap(map: RecordingMap, timeMs: number, from: Axis, to: Axis): number {
  if (map.length === 0) return timeMs;
  const index = findFloorIndex(map, timeMs, (point) => point[from]);
  const point = map[index];
  const isInside = timeMs >= point[from] && index + 1 < map.length;
  const start = isInside ? point : map[0];
  const end = map[isInside ? index + 1 : map.length - 1];
  const slope = start === end ? 1 : (end[to] - start[to]) / (end[from] - start[from]);
  return point[to] + (timeMs - point[from]) * slope;
}
