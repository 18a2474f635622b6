import { LANE_IDS, type LaneId } from './lanes';
import type { NoteEvent } from './score';

/** Returns `notes`, in the same order, with those in `lanes` marked as automatic. The pedal follows the hi-hat. */
export function markAutomaticNotes(notes: readonly NoteEvent[], lanes: readonly LaneId[]): readonly NoteEvent[] {
  if (lanes.length === 0) return notes;
  return notes.map((note) => (lanes.includes(note.lane) ? { ...note, isAutomatic: true } : note));
}

export function getAutomaticLanes(notes: readonly NoteEvent[]): LaneId[] {
  const lanes = new Set(notes.filter((note) => note.isAutomatic).map((note) => note.lane));
  return LANE_IDS.filter((lane) => lanes.has(lane));
}
