import { GENERAL_MIDI_NOTES, PERCUSSION_PROGRAM } from './general-midi';
import type { BackingNote, BackingTrack, DrumPart, PercussionNote, Score } from './score';
import { sortByTime } from './sort-by-time';
import { getDrumVoice } from './voices';

export const OTHER_PERCUSSION_NAME = 'Other percussion';

type Stroke = Pick<PercussionNote, 'timeMs' | 'pitch' | 'velocity'>;

/** Returns one backing track of `strokes`, or none when there are no strokes. */
export function createPercussionTracks(name: string, strokes: readonly Stroke[]): BackingTrack[] {
  const notes = sortByTime(
    strokes.map(({ timeMs, pitch, velocity }): BackingNote => ({ timeMs, durationMs: 0, pitch, velocity })),
  );
  return notes.length > 0 ? [{ name, program: PERCUSSION_PROGRAM, notes }] : [];
}

/**
 * Returns the sheet music `score` with the drum parts other than `playedPart` as a last backing track.
 * The parts of a chart are difficulties of the same music, so it does not apply to them. A recording has every part.
 */
export function addOtherDrumsTrack(score: Score, playedPart: DrumPart): Score {
  if (score.drumParts.length === 1 || playedPart.isUnion || score.recordingKey !== undefined) return score;
  const strokes = score.drumParts
    .filter((part) => part !== playedPart && !part.isUnion)
    .flatMap((part) => part.notes)
    .map(({ timeMs, lane, articulation, velocity }) => ({
      timeMs,
      pitch: GENERAL_MIDI_NOTES[getDrumVoice(lane, articulation)],
      velocity,
    }));
  return { ...score, backingTracks: [...score.backingTracks, ...createPercussionTracks('Other drums', strokes)] };
}
