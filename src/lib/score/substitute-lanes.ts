import type { LaneSubstitutions } from './lanes';
import type { NoteEvent } from './score';

/** Returns `notes`, in the same order, with those of a substituted lane moved to the lane that plays them. */
export function substituteLanes(notes: readonly NoteEvent[], substitutions: LaneSubstitutions): readonly NoteEvent[] {
  if (Object.keys(substitutions).length === 0) return notes;
  return notes.map((note) => {
    const lane = note.isAutomatic || note.articulation === 'pedal' ? undefined : substitutions[note.lane];
    return lane ? { ...note, lane, articulation: undefined } : note;
  });
}
