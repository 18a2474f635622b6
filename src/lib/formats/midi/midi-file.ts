import { ByteReader } from '../byte-reader';
import { assertWithinLimit, ParseError } from '../parse-error';
import { hasSignature } from '../signature';
import { CHUNK_HEADER_BYTES, readTrackChunks } from './track-chunks';

const MIDI_HEADER_BYTES = 6;
const RIFF_HEADER_BYTES = 12;
const MAXIMUM_RIFF_CHUNK_COUNT = 256;
/** Classic Mac OS programs put a MacBinary header before the file. */
const MAC_BINARY_HEADER_BYTES = 128;
const SMPTE_FLAG = 0x8000;
const DROP_FRAME_CODE = 29;
const DROP_FRAME_RATE = 30000 / 1001;

export type MidiTiming = {
  ticksPerQuarter: number;
  /** Set for an SMPTE division, whose ticks have a fixed duration whatever the tempo events say. */
  fixedBpm?: number;
};

export type MidiFile = MidiTiming & {
  /** True for type 2, whose tracks are independent sequences. */
  isSequential: boolean;
  tracks: Uint8Array[];
};

export function isMidi(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 'MThd') || isRiffMidi(bytes) || hasSignature(bytes, 'MThd', MAC_BINARY_HEADER_BYTES);
}

/** Reads the header and locates the track chunks without reading their events. */
export function readMidiFile(fileBytes: Uint8Array): MidiFile {
  assertWithinLimit('midiBytes', fileBytes.length);
  const bytes = removeWrapper(fileBytes);
  if (!hasSignature(bytes, 'MThd')) throw new ParseError('corrupt', 'signature MThd is missing');
  // The declared length of the header is not needed: the tracks are found by their signature.
  const reader = new ByteReader(bytes);
  reader.skipBytes(CHUNK_HEADER_BYTES);
  const header = reader.readBytes(MIDI_HEADER_BYTES);
  const [format, trackCount, division] = [0, 2, 4].map((offset) => (header[offset] << 8) | header[offset + 1]);
  if (format > 2) throw new ParseError('corrupt', `MIDI format ${format} is not 0, 1 or 2`);
  return {
    ...getTiming(division),
    isSequential: format === 2,
    tracks: readTrackChunks(bytes, reader.offset, trackCount),
  };
}

function isRiffMidi(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 'RIFF') && hasSignature(bytes, 'RMID', CHUNK_HEADER_BYTES);
}

function removeWrapper(bytes: Uint8Array): Uint8Array {
  if (isRiffMidi(bytes)) return findRiffData(bytes);
  return hasSignature(bytes, 'MThd') ? bytes : bytes.subarray(MAC_BINARY_HEADER_BYTES);
}

/** RIFF chunks have little-endian lengths and even padding. */
function findRiffData(bytes: Uint8Array): Uint8Array {
  const reader = new ByteReader(bytes);
  reader.skipBytes(RIFF_HEADER_BYTES);
  for (let chunkCount = 0; chunkCount < MAXIMUM_RIFF_CHUNK_COUNT; chunkCount++) {
    const isData = hasSignature(bytes, 'data', reader.skipBytes('data'.length));
    const chunkLength = reader.readUint32();
    if (isData) return bytes.subarray(reader.offset, reader.offset + chunkLength);
    reader.skipBytes(chunkLength + (chunkLength % 2));
  }
  throw new ParseError('corrupt', `none of the first ${MAXIMUM_RIFF_CHUNK_COUNT} chunks is the data chunk`);
}

function getTiming(division: number): MidiTiming {
  const isSmpte = division >= SMPTE_FLAG;
  const tickCount = isSmpte ? division & 0xff : division;
  if (tickCount === 0) throw new ParseError('corrupt', `division ${division} has no ticks`);
  if (!isSmpte) return { ticksPerQuarter: tickCount };

  // The high byte is the negated frame rate. Bars are laid out at about 120 BPM.
  const frameCode = 0x100 - (division >> 8);
  const ticksPerSecond = (frameCode === DROP_FRAME_CODE ? DROP_FRAME_RATE : frameCode) * tickCount;
  const ticksPerQuarter = Math.ceil(ticksPerSecond / 2);
  return { ticksPerQuarter, fixedBpm: (60 * ticksPerSecond) / ticksPerQuarter };
}
