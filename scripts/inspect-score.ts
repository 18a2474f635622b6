/** Prints what the app reads from a sheet music file, song directory, .chart or .sng as JSON. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ParseError } from '@/lib/formats/parse-error';
import { parseScore } from '@/lib/formats/parse-score';
import { loadSong } from '@/lib/formats/song/load-song';
import type { SongSource } from '@/lib/formats/song/song';
import { isSongDirectory } from '@/lib/formats/song/song-files';
import type { Score } from '@/lib/score/score';
import { getWrittenBarNumber } from '@/lib/score/written-bars';

import { openDirectorySource, openMemorySngSource } from './lib/song-sources';

/** Returns undefined for sheet music. As in the library, a chart file is read as the song of its directory. */
async function openSongSource(inputPath: string): Promise<SongSource | undefined> {
  if (statSync(inputPath).isDirectory()) return openDirectorySource(inputPath);
  const inputName = path.basename(inputPath);
  if (/\.sng$/i.test(inputName)) return openMemorySngSource(inputName, readFileSync(inputPath));
  if (!isSongDirectory([inputName])) return undefined;

  const source = openDirectorySource(path.dirname(inputPath));
  return { ...source, fileNames: [inputName, ...source.fileNames.filter((name) => !isSongDirectory([name]))] };
}

async function readScore(inputPath: string): Promise<Score> {
  const source = await openSongSource(inputPath);
  return source ? (await loadSong(source)).score : parseScore(readFileSync(inputPath));
}

async function printScore(inputPath: string | undefined): Promise<void> {
  if (!inputPath) throw new Error('Usage: npm run -s inspect:score -- <path>');
  const { title, artist = '', offsetMs, bars, drumParts } = await readScore(inputPath);
  const report = {
    title: title || path.parse(inputPath).name,
    artist,
    offsetMs,
    drumParts: drumParts.map(({ name, notes }) => ({
      name,
      notes: notes.map((note) => ({
        timeMs: note.timeMs,
        lane: note.lane,
        velocity: note.velocity,
        articulation: note.articulation ?? note.ornament ?? note.dynamic ?? null,
        bar: note.bar + 1,
        writtenBar: getWrittenBarNumber(bars, note.bar),
      })),
    })),
  };
  console.log(JSON.stringify(report));
}

// `process.exit` would drop output that is still queued for a pipe.
printScore(process.argv[2]).catch((error: Error) => {
  console.error(error instanceof ParseError ? `${error.code}: ${error.message}` : error.message);
  process.exitCode = 1;
});
