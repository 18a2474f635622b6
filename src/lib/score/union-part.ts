import type { DrumPart, NoteEvent, PercussionNote } from './score';
import { type DrumVoice, getDrumVoice } from './voices';

/** `notes` and `percussionNotes` are those of all the other parts, sorted by time. */
export function createUnionPart(notes: NoteEvent[], percussionNotes: PercussionNote[]): DrumPart {
  return { name: 'All drums', notes, percussionNotes, isUnion: true };
}

/** Returns true when there are several `parts` and no two share a drum. Parts that do are for several players. */
export function isSplitKit(parts: readonly DrumPart[]): boolean {
  if (parts.length < 2) return false;
  const voices = parts.flatMap((part) => [...getVoices(part)]);
  return new Set(voices).size === voices.length;
}

function getVoices({ notes }: DrumPart): Set<DrumVoice> {
  return new Set(notes.map(({ lane, articulation }) => getDrumVoice(lane, articulation)));
}
