import { getStrokes } from '../engine/strokes';
import { getOtherHand } from '../score/hands';
import type { Hand, NoteEvent } from '../score/score';

/** In score time, so that a stick dims before the next sixteenth at every tempo. */
const DECAY_MS = 120;

export type StickStroke = { hand: Hand; timeMs: number; level: number };
export type StickLevels = Record<Hand, number>;

/** Returns every expected stroke with a brightness from its velocity. Grace strokes use the other hand. */
export function listStickStrokes(notes: readonly NoteEvent[]): StickStroke[] {
  return notes.flatMap((note) => {
    const hand = note.hand ?? 'R';
    return getStrokes(note, 1).map(({ offsetMs, velocity }) => ({
      hand: offsetMs < 0 ? getOtherHand(hand) : hand,
      timeMs: note.timeMs + offsetMs,
      level: velocity / 127,
    }));
  });
}

/** Returns the brightness, 0 to 1, of each stick at score time `timeMs` of a loop of `loopDurationMs`. */
export function getStickLevels(strokes: readonly StickStroke[], timeMs: number, loopDurationMs: number): StickLevels {
  'worklet';
  const levels = { L: 0, R: 0 };
  for (const stroke of strokes) {
    const ageMs = (timeMs - stroke.timeMs + loopDurationMs) % loopDurationMs;
    levels[stroke.hand] = Math.max(levels[stroke.hand], stroke.level * (1 - (ageMs / DECAY_MS) ** 2));
  }
  return levels;
}
