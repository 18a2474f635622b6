import { OCTAVE_FRET } from '../harmonics';
import type { BinaryReader } from './binary-reader';

/** Version 3 has only the low byte of both flag words. */
const BEAT_EFFECT_FLAGS = {
  naturalHarmonic: 0x04,
  artificialHarmonic: 0x08,
  technique: 0x20,
  strum: 0x40,
  pickStroke: 0x200,
  whammyBar: 0x400,
};
const NOTE_EFFECT_FLAGS = {
  bend: 0x01,
  letRing: 0x08,
  grace: 0x10,
  staccato: 0x100,
  palmMute: 0x200,
  tremolo: 0x400,
  slide: 0x800,
  harmonic: 0x1000,
  trill: 0x2000,
};
const HARMONIC_TYPES = { natural: 1, artificial: 2, tapped: 3 };
/** Version 4 encodes an artificial harmonic as this number plus the fret distance of its node. */
const ARTIFICIAL_HARMONIC_BASE = 10;
const BEND_POINT_BYTES = 9;

/** `natural` touches the open string at the note's fret; a number is the node's distance from the fretted note. */
export type Harmonic = 'natural' | number;

export type NoteEffects = {
  isLetRing: boolean;
  isStaccato: boolean;
  isPalmMuted: boolean;
  tremoloSlashCount: number;
  harmonic: Harmonic | undefined;
  grace: { fret: number; dynamicLevel: number } | undefined;
};

function readEffectFlags(reader: BinaryReader): number {
  return reader.version >= 400 ? reader.readInt16() : reader.readUint8();
}

/** Consumes a beat's effects and returns the harmonic that version 3 applies to all of its notes. */
export function readBeatHarmonic(reader: BinaryReader): Harmonic | undefined {
  const flags = readEffectFlags(reader);
  if (flags & BEAT_EFFECT_FLAGS.technique) reader.skipBytes(reader.version >= 400 ? 1 : 5);
  if (flags & BEAT_EFFECT_FLAGS.whammyBar) skipBend(reader);
  if (flags & BEAT_EFFECT_FLAGS.strum) reader.skipBytes(2);
  if (flags & BEAT_EFFECT_FLAGS.pickStroke) reader.skipBytes(1);
  if (reader.version >= 400) return undefined;
  if (flags & BEAT_EFFECT_FLAGS.naturalHarmonic) return 'natural';
  return flags & BEAT_EFFECT_FLAGS.artificialHarmonic ? OCTAVE_FRET : undefined;
}

export function readNoteEffects(reader: BinaryReader): NoteEffects {
  const flags = readEffectFlags(reader);
  if (flags & NOTE_EFFECT_FLAGS.bend) skipBend(reader);
  const grace = flags & NOTE_EFFECT_FLAGS.grace ? readGrace(reader) : undefined;
  const tremoloSlashCount = flags & NOTE_EFFECT_FLAGS.tremolo ? reader.readUint8() & 0x03 : 0;
  if (flags & NOTE_EFFECT_FLAGS.slide) reader.skipBytes(1);
  const harmonic = flags & NOTE_EFFECT_FLAGS.harmonic ? readHarmonic(reader) : undefined;
  if (flags & NOTE_EFFECT_FLAGS.trill) reader.skipBytes(2);
  return {
    isLetRing: (flags & NOTE_EFFECT_FLAGS.letRing) !== 0,
    isStaccato: (flags & NOTE_EFFECT_FLAGS.staccato) !== 0,
    isPalmMuted: (flags & NOTE_EFFECT_FLAGS.palmMute) !== 0,
    tremoloSlashCount,
    harmonic,
    grace,
  };
}

function skipBend(reader: BinaryReader): void {
  reader.skipBytes(5); // Type, depth
  reader.skipBytes(reader.readInt32() * BEND_POINT_BYTES);
}

function readGrace(reader: BinaryReader): NoteEffects['grace'] {
  // A dead grace note has fret -1.
  const fret = Math.max(0, reader.readInt8());
  const dynamicLevel = reader.readUint8();
  reader.skipBytes(reader.version >= 500 ? 3 : 2); // Duration, transition, on-beat flag
  return { fret, dynamicLevel };
}

function readHarmonic(reader: BinaryReader): Harmonic {
  const type = reader.readUint8();
  if (type === HARMONIC_TYPES.natural) return 'natural';
  if (reader.version >= 500 && type === HARMONIC_TYPES.artificial) reader.skipBytes(3); // Displayed pitch
  if (reader.version >= 500 && type === HARMONIC_TYPES.tapped) reader.skipBytes(1); // Tapped fret
  return type > ARTIFICIAL_HARMONIC_BASE ? type - ARTIFICIAL_HARMONIC_BASE : OCTAVE_FRET;
}
