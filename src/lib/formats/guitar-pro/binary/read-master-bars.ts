import type { BinaryReader } from './binary-reader';
import type { SongHeader } from './read-song-header';
import type { Meter } from '../../../score/score';
import type { Task } from '../../../task';
import { assertValidMeter, getHighestEndingNumber, type MasterBar, SWING_BY_FEEL } from '../../written/written-score';

const BAR_FLAGS = {
  numerator: 0x01,
  denominator: 0x02,
  repeatStart: 0x04,
  repeatEnd: 0x08,
  ending: 0x10,
  marker: 0x20,
  keySignature: 0x40,
  doubleBar: 0x80,
};
const TRIPLET_FEELS = ['NoTripletFeel', 'Triplet8th', 'Triplet16th'];
const BEAM_GROUP_COUNT = 4;
const MAX_ENDING_NUMBER = 8;
const BARS_PER_STEP = 256;

export function* readMasterBars(reader: BinaryReader, header: SongHeader, barCount: number): Task<MasterBar[]> {
  const masterBars: MasterBar[] = [];
  while (masterBars.length < barCount) {
    if (masterBars.length % BARS_PER_STEP === 0) yield masterBars.length / barCount;
    masterBars.push(readMasterBar(reader, header, masterBars));
  }
  return masterBars;
}

function readMasterBar(reader: BinaryReader, header: SongHeader, precedingBars: MasterBar[]): MasterBar {
  const isVersion5 = reader.version >= 500;
  const previousMeter = precedingBars.at(-1) ?? { numerator: 4, denominator: 4 };
  const flags = reader.readUint8();
  const numerator = flags & BAR_FLAGS.numerator ? reader.readUint8() : previousMeter.numerator;
  const denominator = flags & BAR_FLAGS.denominator ? reader.readUint8() : previousMeter.denominator;
  const bar: MasterBar = {
    numerator,
    denominator,
    isRepeatStart: (flags & BAR_FLAGS.repeatStart) !== 0,
    passCount: 0,
    endingMask: 0,
    directions: header.directions.filter(({ barIndex }) => barIndex === precedingBars.length).map(({ name }) => name),
    section: '',
    endsWithDoubleBar: (flags & BAR_FLAGS.doubleBar) !== 0,
    swing: header.hasTripletFeel ? SWING_BY_FEEL.get('Triplet8th') : undefined,
  };
  assertValidMeter(bar);

  // Versions 3 and 4 do not count the first pass.
  if (flags & BAR_FLAGS.repeatEnd) bar.passCount = reader.readUint8() + (isVersion5 ? 0 : 1);
  if (flags & BAR_FLAGS.ending && !isVersion5) {
    bar.endingMask = convertEndingNumber(reader.readUint8(), bar.isRepeatStart ? [] : precedingBars);
  }
  if (flags & BAR_FLAGS.marker) {
    bar.section = reader.readSizedString();
    reader.skipBytes(4); // Colour
  }
  if (flags & BAR_FLAGS.keySignature) reader.skipBytes(2);
  if (isVersion5) {
    bar.endingMask = readEndingMask(reader, flags, bar);
    bar.swing = SWING_BY_FEEL.get(TRIPLET_FEELS[reader.readUint8()]);
    reader.skipBytes(1); // Padding
  }
  return bar;
}

/** In versions 3 and 4 an ending covers every pass up to its number that the repeat's previous ending leaves free. */
function convertEndingNumber(endingNumber: number, precedingBars: MasterBar[]): number {
  const mask = (1 << Math.min(endingNumber, MAX_ENDING_NUMBER)) - 1;
  const previousMask = precedingBars.findLast((bar) => bar.isRepeatStart || bar.endingMask !== 0)?.endingMask ?? 0;
  const usedPassCount = getHighestEndingNumber(previousMask);
  // A number that leaves no pass free is the first ending of another repeat.
  return (mask >> usedPassCount) << usedPassCount || mask;
}

/** Writers put the mask before or after the four beam groups of a new meter, which sum to its length in eighths. */
function readEndingMask(reader: BinaryReader, flags: number, { numerator, denominator }: Meter): number {
  if (!(flags & (BAR_FLAGS.numerator | BAR_FLAGS.denominator))) return reader.readUint8();
  const bytes = reader.readBytes(BEAM_GROUP_COUNT + 1);
  const [firstByte, lastByte] = [bytes[0], bytes[BEAM_GROUP_COUNT]];
  const endsWithBeamGroups = bytes.reduce((sum, byte) => sum + byte) - firstByte === (numerator * 8) / denominator;
  const isMaskFirst = (flags & BAR_FLAGS.ending) !== 0 && (endsWithBeamGroups || lastByte === 0);
  return isMaskFirst ? firstByte : lastByte;
}
