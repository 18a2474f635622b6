import { getExtension } from '../../file-path';
import { assertNotAborted, runTaskInSlices, type Task, type TaskOptions } from '../../task';
import { assertWithinLimit, INPUT_LIMITS, ParseError } from '../parse-error';
import { assertPlayableSize } from '../score-limits';
import { scaleProgress } from '../task-steps';
import { buildDrumParts } from './build-drum-parts';
import type { Chart } from './chart';
import { decodeText, getNumber, getText, parseSongIni, parseSongSection, type Metadata } from './metadata';
import { readMidiChart } from './read-midi-chart';
import { readTextChart } from './read-text-chart';
import type { Song, SongSource } from './song';
import { findChartFileName, findCoverFileName, findFileName, findStemFileNames } from './song-files';

const MAXIMUM_INI_BYTES = 256 * 1024;
const MAXIMUM_OFFSET_MS = 3_600_000;

/** Reads the chart and metadata of a song in time slices and names its art and audio files, without reading those. */
export async function loadSong(source: SongSource, options: TaskOptions = {}): Promise<Song> {
  const chartFileName = findChartFileName(source.fileNames);
  if (!chartFileName) throw new ParseError('unsupported', `source "${source.name}" has no notes.mid or .chart file`);
  const isMidiChart = chartFileName.toLowerCase().endsWith('.mid');
  assertWithinLimit(isMidiChart ? 'midiBytes' : 'chartBytes', await source.getFileSize(chartFileName));

  const bytes = await source.readFile(chartFileName);
  if (bytes.length === 0) throw new ParseError('empty', `byteLength of ${chartFileName} is 0`);
  const ini = source.metadata ?? (await readSongIni(source));
  assertNotAborted(options.signal);
  return runTaskInSlices(buildSong(source, ini, isMidiChart ? readMidiChart(bytes) : readTextChart(bytes)), options);
}

/** Reads only the title and artist, which a song that `loadSong` rejects can still have. */
export async function readSongNames(source: SongSource): Promise<{ title?: string; artist?: string }> {
  const ini = source.metadata ?? (await readSongIni(source));
  const metadata = ini.has('name') ? ini : await readChartMetadata(source);
  return { title: getText(metadata, 'name'), artist: getText(metadata, 'artist') };
}

async function readChartMetadata(source: SongSource): Promise<Metadata> {
  const fileName = findChartFileName(source.fileNames) ?? '';
  if (getExtension(fileName) !== 'chart' || (await source.getFileSize(fileName)) > INPUT_LIMITS.chartBytes) {
    return new Map();
  }
  // `[Song]` is the first section.
  const text = decodeText((await source.readFile(fileName)).subarray(0, MAXIMUM_INI_BYTES));
  return parseSongSection(text.split(/^[ \t]*\}/m, 1)[0]);
}

async function readSongIni(source: SongSource): Promise<Metadata> {
  const fileName = findFileName(source.fileNames, ['song.ini']);
  if (!fileName || (await source.getFileSize(fileName)) > MAXIMUM_INI_BYTES) return new Map();
  return parseSongIni(await source.readFile(fileName));
}

function* buildSong(source: SongSource, ini: Metadata, chartTask: Task<Chart>): Task<Song> {
  const { name, fileNames } = source;
  const chart = yield* scaleProgress(chartTask, 0, 0.7);
  const parts = yield* scaleProgress(buildDrumParts(chart, ini), 0.7, 0.98);
  yield* scaleProgress(assertPlayableSize({ ...parts, backingTracks: [] }), 0.98, 1);
  const getField = (key: string): string | undefined => getText(ini, key) ?? getText(chart.metadata, key);
  return {
    score: {
      ...parts,
      title: getField('name') ?? name,
      artist: getField('artist'),
      offsetMs: getOffsetMs(ini, chart.metadata),
      backingTracks: [],
    },
    album: getField('album'),
    // A .chart writes its year as ", 2020".
    year: getField('year')?.replace(/^,\s*/, '') || undefined,
    charter: getText(ini, 'charter') ?? getText(ini, 'frets') ?? getText(chart.metadata, 'charter'),
    coverFileName: findCoverFileName(fileNames, ini),
    stemFileNames: findStemFileNames(fileNames, chart.metadata, source),
  };
}

/** `delay` is in milliseconds and `Offset` in seconds. Authors store one value in both, so they are not added. */
function getOffsetMs(ini: Metadata, chartMetadata: Metadata): number {
  const offsetMs = getNumber(ini, 'delay') || getNumber(chartMetadata, 'offset') * 1000;
  return Math.abs(offsetMs) <= MAXIMUM_OFFSET_MS ? offsetMs : 0;
}
