import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ParseError } from '@/lib/formats/parse-error';
import { parseScore } from '@/lib/formats/parse-score';
import { loadSong } from '@/lib/formats/song/load-song';
import type { SongSource } from '@/lib/formats/song/song';
import type { Score } from '@/lib/score/score';

import { isSongDirectory, openDirectorySource, openMemorySngSource } from './song-sources';

/** Returns undefined for sheet music. As in the library, a chart file is read as the song of its directory. */
async function openSongSource(inputPath: string): Promise<SongSource | undefined> {
  if (statSync(inputPath).isDirectory()) return openDirectorySource(inputPath);
  const inputName = path.basename(inputPath);
  if (/\.sng$/i.test(inputName)) return openMemorySngSource(inputName, readFileSync(inputPath));
  if (!isSongDirectory([inputName])) return undefined;

  const source = openDirectorySource(path.dirname(inputPath));
  return { ...source, fileNames: [inputName, ...source.fileNames.filter((name) => !isSongDirectory([name]))] };
}

/** Reads a sheet music file, song directory, .chart or .sng. */
export async function readScore(inputPath: string): Promise<Score> {
  const source = await openSongSource(inputPath);
  return source ? (await loadSong(source)).score : parseScore(readFileSync(inputPath));
}

/** Prints `error` and fails the script. `process.exit` would drop output that is still queued for a pipe. */
export function reportError(error: Error): void {
  console.error(error instanceof ParseError ? `${error.code}: ${error.message}` : error.message);
  process.exitCode = 1;
}
