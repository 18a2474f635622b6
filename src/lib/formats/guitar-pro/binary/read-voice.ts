import type { BinaryReader } from './binary-reader';
import { readBeatHarmonic } from './read-effects';
import { readNotes, type VoiceContext } from './read-notes';
import { assertValidBeatCount, TICKS_PER_QUARTER, type WrittenVoice } from '../../written/written-score';

const BEAT_FLAGS = { dotted: 0x01, chord: 0x02, text: 0x04, effects: 0x08, mixTable: 0x10, tuplet: 0x20, status: 0x40 };
const EMPTY_STATUS = 0;
const SECONDARY_BEAM_FLAG = 0x800;
/** Note values are powers of two below the quarter note: -2 is a whole note, 5 a 128th. */
const NOTE_VALUE_RANGE = { minimum: -2, maximum: 5 };
const MAX_TUPLET_NOTE_COUNT = 13;

/** A negative value leaves its setting unchanged. */
type MixTable = { program: number; volume: number; bpm: number };

/** `offsetTicks` counts from the start of the bar. */
export type MixChange = MixTable & { offsetTicks: number };

/** `noteCount` includes rests. */
type VoiceContent = { beats: WrittenVoice; mixChanges: MixChange[]; noteCount: number };

/** Reads one voice of one bar. */
export function readVoice(reader: BinaryReader, context: VoiceContext): VoiceContent {
  const beatCount = reader.readInt32();
  assertValidBeatCount(beatCount);
  const beats: WrittenVoice = [];
  const mixChanges: MixChange[] = [];
  let noteCount = 0;
  let offsetTicks = 0;
  for (let index = 0; index < beatCount; index++) {
    const flags = reader.readUint8();
    const hasEmptyStatus = (flags & BEAT_FLAGS.status) !== 0 && reader.readUint8() === EMPTY_STATUS;
    const durationTicks = readDurationTicks(reader, flags);
    if (flags & BEAT_FLAGS.chord) skipChordDiagram(reader);
    if (flags & BEAT_FLAGS.text) reader.skipSizedStrings(1);
    const harmonic = flags & BEAT_FLAGS.effects ? readBeatHarmonic(reader) : undefined;
    if (flags & BEAT_FLAGS.mixTable) mixChanges.push({ ...readMixTable(reader), offsetTicks });
    const { notes, graceNotes, tremoloSlashCount } = readNotes(reader, context, harmonic);
    if (reader.version >= 500 && reader.readInt16() & SECONDARY_BEAM_FLAG) reader.skipBytes(1);

    // An empty beat is the editor's cursor placeholder and, unlike a rest, takes no time.
    if (hasEmptyStatus && notes.length === 0) continue;
    if (graceNotes.length > 0) beats.push({ durationTicks: 0, tremoloSlashCount: 0, notes: graceNotes });
    beats.push({ durationTicks, tremoloSlashCount, notes });
    noteCount += Math.max(1, notes.length);
    offsetTicks += durationTicks;
  }
  return { beats, mixChanges, noteCount };
}

function readDurationTicks(reader: BinaryReader, flags: number): number {
  const noteValue = reader.readInt8();
  const isKnownValue = noteValue >= NOTE_VALUE_RANGE.minimum && noteValue <= NOTE_VALUE_RANGE.maximum;
  const plainTicks = isKnownValue ? TICKS_PER_QUARTER / 2 ** noteValue : TICKS_PER_QUARTER;
  const ticks = flags & BEAT_FLAGS.dotted ? plainTicks * 1.5 : plainTicks;
  const tupletNoteCount = flags & BEAT_FLAGS.tuplet ? reader.readInt32() : 1;
  if (tupletNoteCount <= 1 || tupletNoteCount > MAX_TUPLET_NOTE_COUNT) return ticks;
  // A tuplet replaces the next lower power of two: 3:2, 5:4, 7:4, 9:8.
  return (ticks * 2 ** Math.floor(Math.log2(tupletNoteCount))) / tupletNoteCount;
}

function skipChordDiagram(reader: BinaryReader): void {
  const hasFixedSize = reader.readUint8() !== 0;
  if (hasFixedSize) {
    reader.skipBytes(reader.version >= 400 ? 106 : 124);
    return;
  }
  reader.skipSizedStrings(1); // Name
  const firstFret = reader.readInt32();
  if (firstFret !== 0) reader.skipBytes(24); // Frets of six strings
}

function readMixTable(reader: BinaryReader): MixTable {
  const { version } = reader;
  const program = reader.readInt8();
  if (version >= 500) reader.skipBytes(16); // Sound bank
  // Volume, pan, chorus, reverb, phaser, tremolo
  const levels = Array.from({ length: 6 }, () => reader.readInt8());
  if (version >= 500) reader.skipSizedStrings(1); // Tempo name
  const bpm = reader.readInt32();
  reader.skipBytes(levels.filter((level) => level >= 0).length); // Transition lengths
  if (bpm >= 0) reader.skipBytes(version >= 510 ? 2 : 1); // Transition length, visibility
  if (version >= 400) reader.skipBytes(version >= 500 ? 2 : 1); // All-tracks flags, wah
  if (version >= 510) reader.skipSizedStrings(2); // Effect name and category
  return { program, volume: levels[0], bpm };
}
