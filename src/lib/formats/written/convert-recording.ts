import type { WrittenRecording } from './written-score';
import type { Bar, Score } from '../../score/score';

/** Positions the sync points of `recording` in the played `bars`. A point in a bar that is never played is dropped. */
export function convertRecording(
  recording: WrittenRecording | undefined,
  bars: readonly Bar[],
): Pick<Score, 'offsetMs' | 'embeddedRecording'> {
  if (!recording) return { offsetMs: 0 };
  const barIndices = new Map(bars.map(({ written, pass }, index) => [`${written?.index} ${pass}`, index]));
  const syncPoints = recording.syncPoints
    .flatMap(({ writtenIndex, pass, barFraction, recordingMs }) => {
      const barIndex = barIndices.get(`${writtenIndex} ${pass}`);
      return barIndex === undefined ? [] : { barPosition: barIndex + barFraction, recordingMs };
    })
    .sort((first, second) => first.barPosition - second.barPosition);
  if (syncPoints.at(0)?.barPosition !== 0) syncPoints.unshift({ barPosition: 0, recordingMs: recording.startMs });
  return { offsetMs: syncPoints[0].recordingMs, embeddedRecording: { entryName: recording.entryName, syncPoints } };
}
