import { parseScore } from '@/lib/formats/parse-score';
import type { Score } from '@/lib/score/score';

import { buildMidiFile, type MidiFileEvent } from '../../scripts/lib/build-midi-file';

type NoteOptions = { velocity?: number; durationTicks?: number; channel?: number };

export function createNote(tick: number, pitch: number, options: NoteOptions = {}): MidiFileEvent {
  return { type: 'note', tick, pitch, ...options };
}

/** Parses a type 1 file of unnamed tracks at 480 ticks per quarter note. */
export function parseMidiTracks(...tracks: MidiFileEvent[][]): Score {
  return parseScore(buildMidiFile(tracks.map((events) => ({ events }))));
}
