import { buildPatternScore } from '@/lib/score/pattern';
import { getDrumVoice } from '@/lib/score/voices';

import { playScore } from './engine-simulation';

/** Returns a repeatable sequence that is uniform from -1 to 1. */
function createNoise(seed) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 31 - 1;
  };
}

/**
 * Plays `score` or a 120 BPM pattern on a kit with up to 12 ms and 5 velocity steps of noise, and returns the result.
 * `playNote` returns the `errorMs` and the hit fields that differ from a correct stroke at velocity 90.
 */
export function simulatePlayer(piece, playNote = (_note) => ({}), { seed = 1, velocityNoise = 5 } = {}) {
  const score = 'bars' in piece ? piece : buildPatternScore({ bpm: 120, ...piece });
  const getNoise = createNoise(seed);
  const hits = score.drumParts[0].notes.map((note) => {
    const { errorMs = 0, velocity = 90, ...hit } = playNote(note) as Record<string, number>;
    return {
      lane: note.lane,
      voice: getDrumVoice(note.lane, note.articulation),
      timeMs: note.timeMs + errorMs + 12 * getNoise(),
      velocity: Math.min(127, Math.round(velocity + velocityNoise * getNoise())),
      ...hit,
    };
  });
  return playScore(score, hits, { frameMs: 50 });
}
