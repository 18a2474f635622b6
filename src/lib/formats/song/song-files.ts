import type { Metadata } from './metadata';
import { STEM_NAMES, type Song, type SongSource, type StemName } from './song';
import { getExtension, removeExtension } from '../../file-path';

/** In order of preference. */
const AUDIO_EXTENSIONS = ['opus', 'ogg', 'mp3', 'wav'];
const RESERVED_AUDIO_NAME =
  /^(song|keys|guitar|rhythm|bass|drums(_[1-4])?|vocals(_explicit)?(_[12])?|preview|crowd)\.(opus|ogg|mp3|wav)$/i;
const COVER_FILE_NAMES = ['album.png', 'album.jpg', 'album.jpeg'];

/** The `[Song]` key of a .chart that can name the file of each reserved stem. */
const STREAM_KEYS: Partial<Record<string, string>> = {
  song: 'musicstream',
  keys: 'keysstream',
  guitar: 'guitarstream',
  rhythm: 'rhythmstream',
  bass: 'bassstream',
  vocals: 'vocalstream',
  drums_1: 'drumstream',
  drums_2: 'drum2stream',
  drums_3: 'drum3stream',
  drums_4: 'drum4stream',
};

/** Returns the stored spelling of the first of `candidates`, given in lower case, that exists. */
export function findFileName(fileNames: readonly string[], candidates: readonly string[]): string | undefined {
  const lowerCaseNames = fileNames.map((fileName) => fileName.toLowerCase());
  const match = candidates.find((candidate) => lowerCaseNames.includes(candidate));
  return match === undefined ? undefined : fileNames[lowerCaseNames.indexOf(match)];
}

/** Prefers notes.mid, then notes.chart, then a .chart of any name but that of an AppleDouble file. */
export function findChartFileName(fileNames: readonly string[]): string | undefined {
  return (
    findFileName(fileNames, ['notes.mid', 'notes.chart']) ??
    fileNames.filter((fileName) => /^(?!\._).*\.chart$/i.test(fileName)).sort()[0]
  );
}

/** Returns true for the name of a stem, a preview or crowd noise. */
export function isReservedAudioName(fileName: string): boolean {
  return RESERVED_AUDIO_NAME.test(fileName);
}

export function findCoverFileName(fileNames: readonly string[], ini: Metadata): string | undefined {
  return findFileName(fileNames, [getBaseName(ini.get('cover')), ...COVER_FILE_NAMES]);
}

/** Groups the audio files by slider. The stream keys of a .chart are often stale, so reserved names come first. */
export function findStemFileNames(
  fileNames: readonly string[],
  chartMetadata: Metadata,
  { isShared }: Pick<SongSource, 'isShared'> = {},
): Song['stemFileNames'] {
  const audioFileNames = fileNames.filter((fileName) => AUDIO_EXTENSIONS.includes(getExtension(fileName)));
  if (audioFileNames.length === 0) return {};
  const findAudioFileName = (stem: string): string | undefined =>
    findFileName(
      audioFileNames,
      AUDIO_EXTENSIONS.map((extension) => `${stem}.${extension}`),
    );
  const reservedStems = groupStems(findAudioFileName);
  if (Object.keys(reservedStems).length > 0) return reservedStems;

  const streamStems = groupStems((stem) =>
    findFileName(audioFileNames, [getBaseName(chartMetadata.get(STREAM_KEYS[stem] ?? ''))]),
  );
  if (Object.keys(streamStems).length > 0) return streamStems;

  // The full mix is otherwise the file that is named like the chart, or the song's only recording.
  const namesake = findAudioFileName(removeExtension(findChartFileName(fileNames) ?? '').toLowerCase());
  if (namesake) return { song: [namesake] };
  const recordingNames = audioFileNames.filter((name) => !isReservedAudioName(name) && !name.startsWith('._'));
  return !isShared && recordingNames.length === 1 ? { song: recordingNames } : {};
}

function groupStems(findStemFileName: (stem: string) => string | undefined): Song['stemFileNames'] {
  const findFiles = (...stems: string[]): string[] => stems.flatMap((stem) => findStemFileName(stem) ?? []);
  const findNumberedFiles = (stem: string, count: number): string[] => {
    const numbered = findFiles(...Array.from({ length: count }, (_, index) => `${stem}_${index + 1}`));
    return numbered.length > 0 ? numbered : findFiles(stem);
  };

  // `rhythm` is the bass unless a file is named so.
  const lowStems = findFiles('bass', 'rhythm');
  const groups: Record<StemName, string[]> = {
    vocals: [...findNumberedFiles('vocals', 2), ...findNumberedFiles('vocals_explicit', 2)],
    guitar: [...findFiles('guitar'), ...lowStems.slice(1)],
    bass: lowStems.slice(0, 1),
    drums: findNumberedFiles('drums', 4),
    song: findFiles('song', 'keys'),
  };
  // A single file is the full mix, whatever its name.
  const distinctFileNames = [...new Set(Object.values(groups).flat())];
  if (distinctFileNames.length === 1) return { song: distinctFileNames };
  return Object.fromEntries(STEM_NAMES.filter((stem) => groups[stem].length > 0).map((stem) => [stem, groups[stem]]));
}

/** Returns the last component of a Windows or POSIX `path` in lower case. */
function getBaseName(path = ''): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1).toLowerCase();
}
