import type { EngineSettings } from './engine-settings';
import { CYMBAL_LANES, type LaneId } from '../score/lanes';
import type { NoteEvent } from '../score/score';

/** Softer than this, a written note can be played under the trigger filter's minimum velocity. */
const SOFT_NOTE_VELOCITY = 50;

export function isSoftNote({ dynamic, velocity }: NoteEvent): boolean {
  return dynamic === 'ghost' || velocity < SOFT_NOTE_VELOCITY;
}

/** Pedal notes, automatic notes and the notes of a free-play passage are drawn and sounded, but not judged. */
export function isJudgedNote(note: NoteEvent): boolean {
  return note.articulation !== 'pedal' && !note.isFreePlay && !note.isAutomatic;
}

/** Returns the lanes whose hits satisfy `note`. The first is the lane in which the note is played. */
export function getAcceptedLanes(note: NoteEvent, settings: EngineSettings): LaneId[] {
  const lanes = [settings.laneSubstitutions[note.lane] ?? note.lane, note.lane];
  if (note.alternativeLane) lanes.push(note.alternativeLane);
  if (settings.acceptsAnyCymbal && CYMBAL_LANES.includes(note.lane)) lanes.push(...CYMBAL_LANES);
  return lanes;
}
