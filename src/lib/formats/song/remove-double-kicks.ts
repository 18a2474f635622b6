import type { Score } from '../../score/score';

/** Returns `score` for a player with one pedal. A part made only of double kicks keeps them, so that it has notes. */
export function removeDoubleKicks(score: Score): Score {
  const drumParts = score.drumParts.map((part) => {
    const notes = part.notes.filter((note) => note.articulation !== 'doubleKick');
    return notes.length > 0 ? { ...part, notes } : part;
  });
  return { ...score, drumParts };
}
