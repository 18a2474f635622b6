import { joinPath } from '@/lib/file-path';
import { ParseError } from '@/lib/formats/parse-error';
import { createScoreTask } from '@/lib/formats/parse-score';
import { loadSong } from '@/lib/formats/song/load-song';
import { DIFFICULTIES, STEM_NAMES } from '@/lib/formats/song/song';
import { getFingerprint, SAMPLE_BYTE_COUNT } from '@/lib/library/hash';
import type { StoredItem } from '@/lib/library/library-item';
import type { Score } from '@/lib/score/score';
import { runTaskInSlices, type TaskOptions } from '@/lib/task';
import type { ReadableDirectory } from '@/services/files/file-store';

import type { Candidate } from './walk-library';
import { LIBRARY_MESSAGES } from '../describe-load-error';
import { openSongSource, readSheetBytes, requireEntryInfo } from '../item-files';

/** The fields of an item that come from its content. */
export type ItemDetails = Partial<Omit<StoredItem, 'id' | 'kind' | 'path' | 'format' | 'addedAt' | 'revision'>>;

type ReadDetails = (directory: ReadableDirectory, candidate: Candidate, options: TaskOptions) => Promise<ItemDetails>;

function getScoreDetails({ title, artist, bars, tempoChanges, drumParts }: Score): ItemDetails {
  const firstNoteTick = drumParts[0].notes.at(0)?.tick ?? 0;
  const { bpm } = tempoChanges.findLast((change) => change.tick <= firstNoteTick) ?? tempoChanges[0];
  return {
    title,
    artist: artist || undefined,
    durationMs: Math.round(bars[bars.length - 1].endMs),
    bpm: Math.round(bpm),
  };
}

const readSheetDetails: ReadDetails = async (directory, candidate, options) => {
  const bytes = await readSheetBytes(directory, candidate);
  const score = await runTaskInSlices(createScoreTask(bytes), options);
  return { ...getScoreDetails(score), fingerprint: getFingerprint([bytes]) };
};

const readSongDetails: ReadDetails = async (directory, candidate, options) => {
  const source = await openSongSource(directory, candidate);
  // A song is identified by a container's metadata and the files that `loadSong` reads: the chart and song.ini.
  const contents: Uint8Array[] = source.metadata ? [new TextEncoder().encode([...source.metadata].join())] : [];
  async function readFile(fileName: string): Promise<Uint8Array> {
    const bytes = await source.readFile(fileName);
    contents.push(bytes);
    return bytes;
  }
  const { score, stemFileNames, coverFileName } = await loadSong({ ...source, readFile }, options);
  return {
    ...getScoreDetails(score),
    stems: STEM_NAMES.filter((stemName) => stemFileNames[stemName]),
    difficulties: DIFFICULTIES.filter((difficulty) => score.drumParts.some((part) => part.name === difficulty)),
    coverPath: coverFileName && joinPath(source.directoryPath, coverFileName),
    fingerprint: getFingerprint(contents),
  };
};

const readBackingDetails: ReadDetails = async (directory, { path }) => {
  const { size } = await requireEntryInfo(directory, path);
  if (size === 0) throw new ParseError('empty', 'size is 0');
  const sample = await directory.readFileRange(path, Math.floor(size / 2), SAMPLE_BYTE_COUNT);
  return { fingerprint: `${getFingerprint([sample])}-${size}` };
};

/** Parses `candidate`. Rejects with a `ParseError` for bad content, and with another error for a failed read. */
export const readItemDetails: ReadDetails = async (directory, candidate, options) => {
  const { kind, format, path, parseError } = candidate;
  if (parseError) return { parseError };
  if (format === 'unknown' && kind === 'chart') return { parseError: LIBRARY_MESSAGES.archive };
  if (format === 'unknown') throw new ParseError('unsupported', `The extension of path "${path}" is unknown`);
  const readDetails = { sheet: readSheetDetails, chart: readSongDetails, backing: readBackingDetails }[kind];
  return readDetails(directory, candidate, options);
};
