import { groupChords } from '@/lib/engine/chords';
import type { NoteEvent } from '@/lib/score/score';

/** The time that one thumb needs between two taps, on the same pad and on another. */
const MIN_REPEAT_MS = 150;
const MIN_MOVE_MS = 160;

function canTap(previousNote: NoteEvent | null, note: NoteEvent | null, rate: number) {
  if (!previousNote || !note) return true;
  return (note.timeMs - previousNote.timeMs) / rate >= (previousNote.lane === note.lane ? MIN_REPEAT_MS : MIN_MOVE_MS);
}

/** Returns the first note that no assignment of two thumbs reaches at the playback `rate`, or undefined. */
export function findUnreachableNote(notes: readonly NoteEvent[], rate = 1) {
  // Each state holds the last note of each thumb.
  let states = [[null, null]];
  for (const { noteIndices } of groupChords(notes)) {
    const [first, second = null, third] = noteIndices.map((index) => notes[index]);
    if (third) return third;
    const nextStates = states.flatMap(([left, right]) =>
      [
        [first, second],
        [second, first],
      ]
        .filter(([leftNote, rightNote]) => canTap(left, leftNote, rate) && canTap(right, rightNote, rate))
        .map(([leftNote, rightNote]) => [leftNote ?? left, rightNote ?? right]),
    );
    states = [...new Map(nextStates.map((state) => [state.map((note) => notes.indexOf(note)).join(), state])).values()];
    if (states.length === 0) return first;
  }
  return undefined;
}
