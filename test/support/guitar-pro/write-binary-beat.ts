import { type ByteFields, writeFlags, writeInt16, writeInt32, writeSizedString, writeZeros } from './byte-fields';
import { repeatItem, type TabBeat, type TabNote } from './tab';

const BEND = [1, writeInt32(100), writeInt32(2), writeZeros(2 * 9)];

function writeNoteEffects(note: TabNote, beat: TabBeat, version: number): ByteFields {
  const { marks = [], graceFrets, isGraceOnBeat } = note;
  const { hasSkippedRecords = false, tremoloSlashCount } = beat;
  const isHarmonic = marks.includes('naturalHarmonic');
  const [hasBend, hasSlide, hasTrill] = repeatItem(hasSkippedRecords, 3);
  return [
    writeFlags(hasBend, false, false, marks.includes('letRing'), graceFrets),
    version >= 400 &&
      writeFlags(
        marks.includes('staccato'),
        marks.includes('palmMute'),
        tremoloSlashCount,
        hasSlide,
        isHarmonic,
        hasTrill,
      ),
    hasBend && BEND,
    graceFrets !== undefined && [graceFrets[0], 6, 1, 1, version >= 500 && writeFlags(false, isGraceOnBeat)],
    version >= 400 && [tremoloSlashCount ?? false, hasSlide && 1, isHarmonic && 1, hasTrill && [2, 1]],
  ];
}

function writeNote(note: TabNote, beat: TabBeat, version: number): ByteFields {
  const { marks = [] } = note;
  const [hasDuration, hasFingering] = repeatItem(beat.hasSkippedRecords ?? false, 2);
  const isTied = marks.includes('tied');
  const struckType = marks.includes('dead') ? 3 : 1;
  return [
    writeFlags(
      hasDuration,
      false,
      marks.includes('ghost'),
      true,
      beat.dynamicLevel,
      true,
      marks.includes('accent'),
      hasFingering,
    ),
    isTied ? 2 : struckType,
    hasDuration && version < 500 && writeZeros(2),
    beat.dynamicLevel ?? false,
    isTied ? 0 : note.fret,
    hasFingering && [1, 2],
    version >= 500 && writeZeros(hasDuration ? 9 : 1),
    writeNoteEffects(note, beat, version),
  ];
}

/** A chord diagram, a text, and beat effects with a slap, a strum and, from version 4, a whammy bar and pick stroke. */
function writeSkippedRecords(version: number): ByteFields {
  return [
    [1, writeZeros(version >= 400 ? 106 : 124)],
    writeSizedString('Solo'),
    version >= 400 ? [0x60, 0x06, 2, BEND, [3, 0], 1] : [0x60, 2, writeInt32(0), [3, 0]],
  ];
}

function writeMixTable(
  { program = -1, volume = -1, bpm = -1 }: NonNullable<TabBeat['mix']>,
  version: number,
): ByteFields {
  return [
    program,
    version >= 500 && writeZeros(16),
    [volume, repeatItem(-1, 5)],
    version >= 500 && writeSizedString(),
    writeInt32(bpm),
    volume >= 0 && 0,
    bpm >= 0 && writeZeros(version >= 510 ? 2 : 1),
    version >= 400 && writeZeros(version >= 500 ? 2 : 1),
    version >= 510 && repeatItem(writeSizedString(), 2),
  ];
}

export function writeBeat(beat: TabBeat, version: number): ByteFields {
  const { isDotted, hasSkippedRecords = false, mix, tuplet } = beat;
  const notes = beat.notes
    .map((note, index) => ({ ...note, stringIndex: note.stringIndex ?? index }))
    .sort((first, second) => first.stringIndex - second.stringIndex);
  const isRest = notes.length === 0;
  return [
    writeFlags(isDotted, ...repeatItem(hasSkippedRecords, 3), mix, tuplet, isRest),
    isRest && 2,
    Math.log2(beat.noteValue) - 2,
    tuplet !== undefined && writeInt32(tuplet[0]),
    hasSkippedRecords && writeSkippedRecords(version),
    mix !== undefined && writeMixTable(mix, version),
    notes.reduce((flags, { stringIndex }) => flags | (0x40 >> stringIndex), 0),
    notes.map((note) => writeNote(note, beat, version)),
    version >= 500 && (hasSkippedRecords ? [writeInt16(0x800), 1] : writeInt16(0)),
  ];
}
