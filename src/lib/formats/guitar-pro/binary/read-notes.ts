import { DEFAULT_DYNAMIC_LEVEL, type WrittenNote } from '../../written/written-score';
import { getHarmonicInterval } from '../harmonics';
import { getPercussionKey } from '../percussion';
import type { BinaryReader } from './binary-reader';
import { type Harmonic, readNoteEffects } from './read-effects';
import type { BinaryTrack } from './read-track';

const NOTE_FLAGS = {
  duration: 0x01,
  heavyAccent: 0x02,
  ghost: 0x04,
  effects: 0x08,
  dynamic: 0x10,
  fret: 0x20,
  accent: 0x40,
  fingering: 0x80,
};
const NOTE_TYPES = { normal: 1, tied: 2, dead: 3 };
const HIGHEST_STRING_FLAG = 0x40;
const LOWEST_PERCUSSION_ID = 27;

export type VoiceContext = {
  track: BinaryTrack;
  /** The last key on each string. A tied note's own fret is unreliable. */
  lastKeys: Partial<number[]>;
};

export type BeatNotes = { notes: WrittenNote[]; graceNotes: WrittenNote[]; tremoloSlashCount: number };

export function readNotes(reader: BinaryReader, context: VoiceContext, beatHarmonic: Harmonic | undefined): BeatNotes {
  const beatNotes: BeatNotes = { notes: [], graceNotes: [], tremoloSlashCount: 0 };
  const stringFlags = reader.readUint8();
  const stringCount = context.track.tuning.length;
  for (let stringIndex = 0; stringIndex < stringCount; stringIndex++) {
    if (stringFlags & (HIGHEST_STRING_FLAG >> stringIndex))
      appendNote(reader, context, stringIndex, beatHarmonic, beatNotes);
  }
  return beatNotes;
}

function appendNote(
  reader: BinaryReader,
  { track, lastKeys }: VoiceContext,
  stringIndex: number,
  beatHarmonic: Harmonic | undefined,
  beatNotes: BeatNotes,
): void {
  const isVersion5 = reader.version >= 500;
  const flags = reader.readUint8();
  const type = flags & NOTE_FLAGS.fret ? reader.readUint8() : NOTE_TYPES.normal;
  if (flags & NOTE_FLAGS.duration && !isVersion5) reader.skipBytes(2);
  const dynamicLevel = flags & NOTE_FLAGS.dynamic ? reader.readUint8() : DEFAULT_DYNAMIC_LEVEL;
  const fret = flags & NOTE_FLAGS.fret ? reader.readInt8() : 0;
  if (flags & NOTE_FLAGS.fingering) reader.skipBytes(2);
  if (isVersion5) reader.skipBytes(flags & NOTE_FLAGS.duration ? 9 : 1); // Duration ratio, accidental flags
  const effects = flags & NOTE_FLAGS.effects ? readNoteEffects(reader) : undefined;

  const isTied = type === NOTE_TYPES.tied;
  const ownKey = getKey(track, stringIndex, fret, effects?.harmonic ?? beatHarmonic);
  const note: WrittenNote = {
    key: isTied ? (lastKeys[stringIndex] ?? ownKey) : ownKey,
    stringIndex,
    dynamicLevel,
    isTied,
    isGhost: (flags & NOTE_FLAGS.ghost) !== 0,
    isAccented: (flags & NOTE_FLAGS.accent) !== 0 || (isVersion5 && (flags & NOTE_FLAGS.heavyAccent) !== 0),
    isStaccato: effects?.isStaccato ?? false,
    isDead: type === NOTE_TYPES.dead,
    isPalmMuted: effects?.isPalmMuted ?? false,
    isLetRing: effects?.isLetRing ?? false,
  };
  lastKeys[stringIndex] = note.key;
  beatNotes.notes.push(note);
  if (effects?.tremoloSlashCount) beatNotes.tremoloSlashCount = effects.tremoloSlashCount;
  if (effects?.grace) {
    const { grace } = effects;
    // A drum grace note often keeps the editor's default fret 0, which identifies no instrument.
    const key =
      track.isPercussion && grace.fret < LOWEST_PERCUSSION_ID ? note.key : getKey(track, stringIndex, grace.fret);
    beatNotes.graceNotes.push({ ...note, key, dynamicLevel: grace.dynamicLevel, isTied: false, isAccented: false });
  }
}

function getKey({ isPercussion, tuning }: BinaryTrack, stringIndex: number, fret: number, harmonic?: Harmonic): number {
  if (isPercussion) return getPercussionKey(fret);
  if (harmonic === undefined) return tuning[stringIndex] + fret;
  return (
    tuning[stringIndex] + (harmonic === 'natural' ? getHarmonicInterval(fret) : fret + getHarmonicInterval(harmonic))
  );
}
