import { findFloorIndex } from '../binary-search';

export type RecordingMapPoint = { scoreMs: number; recordingMs: number };

/**
 * A piecewise-linear map from score time to recording time. Both values ascend strictly. Before the first point and
 * after the last, the two run at the same speed, so the empty map is the identity.
 */
export type RecordingMap = readonly RecordingMapPoint[];

type Axis = keyof RecordingMapPoint;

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
  const next = timeMs >= point[from] ? map.at(index + 1) : undefined;
  const slope = next ? (next[to] - point[to]) / (next[from] - point[from]) : 1;
  return point[to] + (timeMs - point[from]) * slope;
}
