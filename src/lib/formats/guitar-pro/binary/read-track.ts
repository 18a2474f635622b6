import type { BinaryReader } from './binary-reader';
import type { Channel } from './read-song-header';
import { DEFAULT_VOLUME, type WrittenTrack } from '../../written/written-score';

const PERCUSSION_FLAG = 0x01;
const NAME_FIELD_BYTES = 40;
const MAX_STRING_COUNT = 7;
const CHANNELS_PER_PORT = 16;
const PERCUSSION_CHANNEL = 9;

export type BinaryTrack = WrittenTrack & {
  /** Pitches of the open strings with the capo applied, highest string first. */
  tuning: number[];
};

/** Reads a track header. The track's one staff is still empty. */
export function readTrack(reader: BinaryReader, channels: Partial<Channel[]>): BinaryTrack {
  const flags = reader.readUint8();
  const name = reader.readFixedString(NAME_FIELD_BYTES);
  const stringCount = reader.readInt32();
  const openPitches = Array.from({ length: MAX_STRING_COUNT }, () => reader.readInt32()).slice(0, stringCount);
  reader.skipBytes(4); // Port
  const channelIndex = reader.readInt32() - 1;
  reader.skipBytes(8); // Effect channel, fret count
  const capoFret = reader.readInt32();
  reader.skipBytes(4); // Colour
  if (reader.version >= 500) reader.skipBytes(45); // Display settings, sound bank
  if (reader.version >= 510) {
    reader.skipBytes(4); // Equaliser
    reader.skipSizedStrings(2); // Effect name and category
  }

  const { program, volume } = channels[channelIndex] ?? { program: 0, volume: DEFAULT_VOLUME };
  return {
    name,
    isPercussion: (flags & PERCUSSION_FLAG) !== 0 || channelIndex % CHANNELS_PER_PORT === PERCUSSION_CHANNEL,
    programs: [{ barPosition: 0, value: program }],
    volumes: [{ barPosition: 0, value: volume }],
    staves: [[]],
    tuning: openPitches.map((pitch) => pitch + capoFret),
  };
}
