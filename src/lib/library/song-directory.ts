import { getFileType, isStandardChartName } from './file-types';
import type { ItemFormat } from './library-item';
import { getExtension } from '../file-path';
import { findChartFileName, isReservedAudioName } from '../formats/song/song-files';

/** No song has a file of these formats among its own. */
const SELF_CONTAINED_FORMATS: readonly (ItemFormat | undefined)[] = ['gp', 'musicxml', 'mscz', 'sng'];

/** Returns the chart that makes a directory a song. Several freely named charts are separate songs. */
export function findSongChartName(fileNames: readonly string[], isRoot: boolean): string | undefined {
  const chartName = findChartFileName(fileNames);
  if (chartName === undefined || isStandardChartName(chartName)) return chartName;
  const chartCount = fileNames.filter((name) => getExtension(name) === 'chart').length;
  return !isRoot && chartCount === 1 ? chartName : undefined;
}

/**
 * Returns true when a directory with a chart also holds unrelated music. One with song.ini or a reserved audio name
 * was made for the song, so its other recordings and one other score count as the song's extras.
 */
export function isSharedDirectory(fileNames: readonly string[], isRoot: boolean): boolean {
  if (isRoot) return true;
  const fileTypes = fileNames.filter((name) => !isStandardChartName(name)).map(getFileType);
  const scoreCount = fileTypes.filter((type) => type?.kind === 'sheet' && type.format !== 'unknown').length;
  if (fileNames.some((name) => name.toLowerCase() === 'song.ini' || isReservedAudioName(name))) return scoreCount > 1;
  return scoreCount > 0 || fileTypes.filter((type) => type?.kind === 'backing').length > 1;
}

/** Returns true when `fileName`, which is beside `chartName`, is no library item of its own. */
export function belongsToSong(fileName: string, chartName: string, isShared: boolean): boolean {
  if (fileName === chartName || isStandardChartName(fileName) || isReservedAudioName(fileName)) return true;
  return !isShared && !SELF_CONTAINED_FORMATS.includes(getFileType(fileName)?.format);
}
