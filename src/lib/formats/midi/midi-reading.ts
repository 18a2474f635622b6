import { ParseError } from '../parse-error';
import type { NoteMapId } from './note-maps';

/** The user's choices for a MIDI file. An absent one is detected. */
export type MidiOptions = { noteMapId?: NoteMapId; drumTrackId?: number };

/** The notes of one track on one melodic channel, which `MidiOptions.drumTrackId` can select by `id`. */
export type SelectableTrack = { id: number; name: string; noteCount: number; isDrums: boolean };

/** How a MIDI file was read, and the alternatives. */
export type MidiReading = { noteMapId: NoteMapId; detectedNoteMapId: NoteMapId; selectableTracks: SelectableTrack[] };

/** A `noDrums` error that other `MidiOptions` may resolve. */
export class NoMidiDrumsError extends ParseError {
  readonly midiReading: MidiReading;

  constructor(midiReading: MidiReading) {
    super('noDrums', `no track has a kit note in note map ${midiReading.noteMapId}`);
    this.midiReading = midiReading;
  }
}
