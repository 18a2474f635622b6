import { type AlignedNote, alignNotesToBars, alignNotesToBeat } from './aligned-notes';
import { type Chord, groupChords } from './chords';
import { getBarSpan } from './playable-span';
import type { Loop } from '../score/loop';
import type { NoteEvent, Score } from '../score/score';

/** A drum part as the engine plays it. `notes` is indexed like `writtenNotes`. */
export type PreparedPart = {
  writtenNotes: readonly NoteEvent[];
  notes: readonly AlignedNote[];
  chords: readonly Chord[];
  judgedNoteCount: number;
};

/** Aligns early notes to the bar lines and to each end of `loop` that is inside a bar. */
export function preparePart(score: Score, writtenNotes: readonly NoteEvent[], loop: Loop | null): PreparedPart {
  let notes = alignNotesToBars(score, writtenNotes);
  if (loop?.startBeat) notes = alignNotesToBeat(score, notes, getBarSpan(score, loop).startMs);
  if (loop?.endBeat) notes = alignNotesToBeat(score, notes, getBarSpan(score, loop).endMs);
  const chords = groupChords(notes);
  const judgedNoteCount = chords.reduce((count, chord) => count + chord.noteIndices.length, 0);
  return { writtenNotes, notes, chords, judgedNoteCount };
}
