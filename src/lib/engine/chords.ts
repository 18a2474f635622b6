import { findLowerBound } from '../binary-search';
import { isJudgedNote } from './accepted-lanes';
import type { NoteEvent } from '../score/score';

/** Human-played notes within this span were meant as one chord. */
const CHORD_SPAN_MS = 30;
const POSITION_EPSILON_MS = 1e-3;

export type Chord = { timeMs: number; noteIndices: number[] };

/** Groups the judged notes into the chords at which step mode and note stepping stop. */
export function groupChords(notes: readonly NoteEvent[]): Chord[] {
  const chords: Chord[] = [];
  notes.forEach((note, index) => {
    if (!isJudgedNote(note)) return;
    const last: Chord | undefined = chords[chords.length - 1];
    if (last && note.timeMs - last.timeMs < CHORD_SPAN_MS) last.noteIndices.push(index);
    else chords.push({ timeMs: note.timeMs, noteIndices: [index] });
  });
  return chords;
}

/** Returns the index of the first chord at or after `timeMs`, or `chords.length`. */
export function findChordIndex(chords: readonly Chord[], timeMs: number): number {
  return findLowerBound(chords, timeMs - POSITION_EPSILON_MS, (chord) => chord.timeMs);
}

/** Returns the nearest chord strictly after (`direction` 1) or before (`direction` -1) `timeMs`. */
export function findAdjacentChord(chords: readonly Chord[], timeMs: number, direction: 1 | -1): Chord | undefined {
  if (direction === -1) return chords[findChordIndex(chords, timeMs) - 1];
  return chords[findChordIndex(chords, timeMs + 2 * POSITION_EPSILON_MS)];
}
