import { PITCH_COUNT } from './midi-codes';
import type { NoteMap } from './note-maps';
import type { MidiNote } from './read-sequence';
import { GENERAL_MIDI_KIT, type KitNote } from '../../score/general-midi';

/** Bounds the work of the statistics that look at single notes. */
export const SAMPLE_NOTE_COUNT = 256;
const HAND_COUNT = 2;

/** Every note map agrees on these. 39 is a clap or a snare, and has the snare's role either way. */
export const KICK_PITCHES = [35, 36];
export const SNARE_PITCHES = [37, 38, 39, 40];
export const KICK_AND_SNARE_PITCHES = [...KICK_PITCHES, ...SNARE_PITCHES];

export type PitchShare = { pitch: number; share: number };

export function findKitNote({ keys }: NoteMap, pitch: number): KitNote | undefined {
  return GENERAL_MIDI_KIT[keys[pitch] ?? 0];
}

/** Returns each pitch that occurs with its fraction of all notes, the most frequent first. */
export function getPitchShares(noteLists: readonly (readonly MidiNote[])[]): PitchShare[] {
  const counts = new Array<number>(PITCH_COUNT).fill(0);
  let noteCount = 0;
  for (const notes of noteLists) {
    for (let index = 0; index < notes.length; index++) counts[notes[index].pitch]++;
    noteCount += notes.length;
  }
  const shares: PitchShare[] = [];
  counts.forEach((count, pitch) => count > 0 && shares.push({ pitch, share: count / noteCount }));
  return shares.sort((first, second) => second.share - first.share);
}

/** Groups the pitches of the notes that start within a 64th note of each other. */
export function groupChords(notes: readonly MidiNote[], ticksPerQuarter: number): number[][] {
  const chords: number[][] = [];
  let endTick = -1;
  for (const { tick, pitch } of notes) {
    if (tick > endTick) {
      chords.push([]);
      endTick = tick + ticksPerQuarter / 16;
    }
    chords[chords.length - 1].push(pitch);
  }
  return chords;
}

/** Returns the fraction of `chords` that, read with `noteMap`, need a third hand or two hi-hat sounds at once. */
export function getUnplayableShare(chords: readonly number[][], noteMap: NoteMap): number {
  const unplayableChords = chords.filter((pitches) => {
    const handLanes = [...new Set(pitches)].flatMap((pitch) => {
      const kitNote = findKitNote(noteMap, pitch);
      return kitNote && kitNote.lane !== 'kick' && kitNote.articulation !== 'pedal' ? kitNote.lane : [];
    });
    return handLanes.length > HAND_COUNT || handLanes.filter((lane) => lane === 'hihat').length > 1;
  });
  return unplayableChords.length / Math.max(1, chords.length);
}
