import { countOnsets, isCymbal, type Stroke } from './bar-pattern';
import { EIGHTH } from '../notation/durations';

const OFF_BEAT_DRUM_EFFORT = 0.75;
const KICK_EFFORT = 0.5;
const TECHNIQUE_EFFORT = 0.5;
const EXTRA_LANE_FACTOR = 0.05;

/** Returns a measure that orders the bars of one piece: onsets per second, raised by coordination and technique. */
export function getDifficulty(strokes: readonly Stroke[], durationMs: number): number {
  let effort = countOnsets(strokes);
  for (const stroke of strokes) {
    const { lane, ornament, dynamic, articulation } = stroke.note;
    if (!isCymbal(lane) && (stroke.position - stroke.beatPosition) % EIGHTH !== 0) effort += OFF_BEAT_DRUM_EFFORT;
    if (lane === 'kick') effort += KICK_EFFORT;
    if (ornament || dynamic === 'ghost' || articulation === 'open') effort += TECHNIQUE_EFFORT;
  }
  const laneCount = new Set(strokes.map(({ note }) => note.lane)).size;
  return ((1 + EXTRA_LANE_FACTOR * laneCount) * effort * 1000) / durationMs;
}
