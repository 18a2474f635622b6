import {
  type ByteFields,
  flattenFields,
  writeCharacters,
  writeFixedString,
  writeFlags,
  writeInt16,
  writeInt32,
  writeSizedString,
  writeZeros,
} from './byte-fields';
import {
  type BarMarks,
  DEFAULT_BPM,
  DEFAULT_TRACK_VOLUME,
  repeatItem,
  type Tab,
  type TabBar,
  type TabBeat,
  type TabTrack,
  TUNING,
} from './tab';
import { writeBeat } from './write-binary-beat';

const DIRECTION_NAMES = [
  ...['Coda', 'DoubleCoda', 'Segno', 'SegnoSegno', 'Fine'],
  ...['DaCapo', 'DaSegno', 'DaSegnoSegno'].flatMap((jump) =>
    ['', 'AlCoda', 'AlDoubleCoda', 'AlFine'].map((exit) => jump + exit),
  ),
  ...['DaCoda', 'DaDoubleCoda'],
];

type BinaryOptions = {
  /** 300, 406, 500 or 510. */
  version: number;
  /** Puts a version 5 ending mask before the beam groups of a new meter. */
  isEndingMaskFirst?: boolean;
};

function writeChannel(track: TabTrack | undefined): ByteFields {
  return [writeInt32(track?.program ?? 0), track?.volume ?? DEFAULT_TRACK_VOLUME, writeZeros(7)];
}

function writeDirections({ marks = [] }: Tab): ByteFields {
  return DIRECTION_NAMES.map((name) =>
    writeInt16(marks.findIndex(({ directions }) => directions?.includes(name)) + 1 || -1),
  );
}

function writeSongHeader(tab: Tab, version: number): ByteFields {
  const lyricsLine = [writeInt32(1), writeInt32(2), writeCharacters('La')];
  return [
    writeFixedString(`FICHIER GUITAR PRO v${(version / 100).toFixed(2)}`, 30),
    [tab.title, 'Subtitle', tab.artist].map((text) => writeSizedString(text)),
    repeatItem(writeSizedString(), version >= 500 ? 6 : 5),
    [writeInt32(1), writeSizedString('Notice')],
    version < 500 && writeFlags(tab.marks?.[0].tripletFeel),
    version >= 400 && [writeInt32(0), repeatItem(lyricsLine, 5)],
    version >= 510 && writeZeros(19),
    version >= 500 && [writeZeros(30), repeatItem(writeSizedString('%TITLE%'), 11)],
    writeInt32(tab.bpm ?? DEFAULT_BPM),
    version >= 510 && 0,
    writeZeros(version >= 400 ? 5 : 4),
    Array.from({ length: 64 }, (_, index) => writeChannel(tab.tracks[index])),
    version >= 500 && [writeDirections(tab), writeZeros(4)],
  ];
}

function writeMasterBar(marks: BarMarks, { version, isEndingMaskFirst }: BinaryOptions): ByteFields {
  const { meter, isRepeatStart, passCount, endings, section, endsWithDoubleBar, tripletFeel = '' } = marks;
  const endingMask = endings?.reduce((mask, pass) => mask | (1 << (pass - 1)), 0) ?? 0;
  const beamGroups = meter !== undefined && [(meter[0] * 8) / meter[1] - 3, 1, 1, 1];
  return [
    writeFlags(meter, meter, isRepeatStart, passCount, endings, section, false, endsWithDoubleBar),
    meter ?? false,
    passCount !== undefined && (version >= 500 ? passCount : passCount - 1),
    endings !== undefined && version < 500 && Math.max(...endings),
    section !== undefined && [writeSizedString(section), writeZeros(4)],
    version >= 500 && [
      isEndingMaskFirst ? [endingMask, beamGroups] : [beamGroups, endingMask],
      ['Triplet8th', 'Triplet16th'].indexOf(tripletFeel) + 1,
      0,
    ],
  ];
}

function writeTrack({ name = '', program, capoFret = 0 }: TabTrack, trackIndex: number, version: number): ByteFields {
  const isDrumKit = program === undefined;
  const channelNumber = trackIndex + 1;
  const [port, fretCount, color] = [1, 24, 0];
  return [
    writeFlags(isDrumKit),
    writeFixedString(name, 40),
    [TUNING.length, ...TUNING, -1, port, channelNumber, channelNumber, fretCount, capoFret, color].map(writeInt32),
    version >= 500 && writeZeros(45),
    version >= 510 && [writeZeros(4), repeatItem(writeSizedString(), 2)],
  ];
}

function writeBar({ beats, secondVoice = [] }: TabBar, version: number): ByteFields {
  const writeVoice = (voice: TabBeat[]) => [writeInt32(voice.length), voice.map((beat) => writeBeat(beat, version))];
  return version >= 500 ? [0, writeVoice(beats), writeVoice(secondVoice)] : writeVoice(beats);
}

export function writeBinary(tab: Tab, options: BinaryOptions): Uint8Array {
  const { version } = options;
  const barIndices = [...tab.tracks[0].bars.keys()];
  const fields = [
    writeSongHeader(tab, version),
    [barIndices.length, tab.tracks.length].map(writeInt32),
    barIndices.map((barIndex) => writeMasterBar(tab.marks?.[barIndex] ?? {}, options)),
    tab.tracks.map((track, trackIndex) => writeTrack(track, trackIndex, version)),
    barIndices.map((barIndex) => tab.tracks.map((track) => writeBar(track.bars[barIndex], version))),
  ];
  return Uint8Array.from(flattenFields(fields));
}
