import type { BinaryReader } from './binary-reader';

const CHANNEL_COUNT = 64;
const MAX_NOTICE_LINE_COUNT = 10_000;
const LYRICS_LINE_COUNT = 5;
export const MAX_CHANNEL_VOLUME = 16;

/** The GPIF names of the directions, in the order in which version 5 stores their bar numbers. */
const DIRECTION_NAMES = [
  ...['Coda', 'DoubleCoda', 'Segno', 'SegnoSegno', 'Fine'],
  ...['DaCapo', 'DaCapoAlCoda', 'DaCapoAlDoubleCoda', 'DaCapoAlFine'],
  ...['DaSegno', 'DaSegnoAlCoda', 'DaSegnoAlDoubleCoda', 'DaSegnoAlFine'],
  ...['DaSegnoSegno', 'DaSegnoSegnoAlCoda', 'DaSegnoSegnoAlDoubleCoda', 'DaSegnoSegnoAlFine'],
  ...['DaCoda', 'DaDoubleCoda'],
];

/** `volume` is 0 to 1. */
export type Channel = { program: number; volume: number };

export type SongHeader = {
  title: string;
  artist: string;
  bpm: number;
  /** Versions 3 and 4 swing the whole song or none of it. */
  hasTripletFeel: boolean;
  channels: Channel[];
  /** `barIndex` is negative for an unused direction. */
  directions: { name: string; barIndex: number }[];
};

/** Reads everything between the version and the bar count. */
export function readSongHeader(reader: BinaryReader): SongHeader {
  const { version } = reader;
  const title = reader.readSizedString();
  reader.skipSizedStrings(1); // Subtitle
  const artist = reader.readSizedString();
  reader.skipSizedStrings(version >= 500 ? 6 : 5); // Album, authors, copyright, transcriber, instructions
  reader.skipSizedStrings(reader.readCount('noticeLineCount', MAX_NOTICE_LINE_COUNT));

  const hasTripletFeel = version < 500 && reader.readUint8() !== 0;
  if (version >= 400) skipLyrics(reader);
  if (version >= 510) reader.skipBytes(19); // Master volume and equaliser
  if (version >= 500) {
    reader.skipBytes(30); // Page size, margins, scale, header flags
    reader.skipSizedStrings(11); // Ten header and footer templates, tempo name
  }
  const bpm = reader.readInt32();
  if (version >= 510) reader.skipBytes(1); // Tempo visibility
  reader.skipBytes(version >= 400 ? 5 : 4); // Key signature, octave

  const channels = Array.from({ length: CHANNEL_COUNT }, () => readChannel(reader));
  const directions = version >= 500 ? DIRECTION_NAMES.map((name) => ({ name, barIndex: reader.readInt16() - 1 })) : [];
  if (version >= 500) reader.skipBytes(4); // Master reverb
  return { title, artist, bpm, hasTripletFeel, channels, directions };
}

function skipLyrics(reader: BinaryReader): void {
  reader.skipBytes(4); // Track number
  for (let index = 0; index < LYRICS_LINE_COUNT; index++) {
    reader.skipBytes(4); // First bar number
    reader.skipBytes(reader.readInt32());
  }
}

function readChannel(reader: BinaryReader): Channel {
  const program = reader.readInt32();
  const volume = reader.readUint8() / MAX_CHANNEL_VOLUME;
  reader.skipBytes(7); // Pan, four effect levels, padding
  return { program, volume };
}
