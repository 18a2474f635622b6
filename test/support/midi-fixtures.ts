import { parseScore } from '@/lib/formats/parse-score';
import type { Score } from '@/lib/score/score';

import { buildMidiFile, type MidiFileEvent } from '../../src/lib/formats/midi/build-midi-file';

type NoteOptions = { velocity?: number; durationTicks?: number; channel?: number };

export function createNote(tick: number, pitch: number, options: NoteOptions = {}): MidiFileEvent {
  return { type: 'note', tick, pitch, ...options };
}

/** Parses a type 1 file of unnamed tracks at 480 ticks per quarter note. */
export function parseMidiTracks(...tracks: MidiFileEvent[][]): Score {
  return parseScore(buildMidiFile(tracks.map((events) => ({ events }))));
}

/** `chords` has one word per eighth note: its pitches joined by `+`, or `-` for a rest. */
export function createEighths(chords: string, options: NoteOptions = {}): MidiFileEvent[] {
  return chords
    .split(' ')
    .flatMap((chord, index) =>
      (chord.match(/\d+/g) ?? []).map((pitch) => createNote(index * 240, Number(pitch), options)),
    );
}
