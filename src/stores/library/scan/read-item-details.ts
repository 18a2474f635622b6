import { readAudioDurationMs } from '@/lib/audio/read-audio-duration';
import { getExtension, joinPath } from '@/lib/file-path';
import { NoMidiDrumsError } from '@/lib/formats/midi/midi-reading';
import { isScoreXml } from '@/lib/formats/musicxml/read-musicxml';
import { ParseError } from '@/lib/formats/parse-error';
import { createScoreTask } from '@/lib/formats/parse-score';
import { loadSong, readSongNames } from '@/lib/formats/song/load-song';
import { DIFFICULTIES, type Song, STEM_NAMES } from '@/lib/formats/song/song';
import { XML_HEAD_BYTES } from '@/lib/formats/xml/scan-xml';
import { isZipName } from '@/lib/library/file-types';
import { encodeFirstGroove } from '@/lib/library/groove-excerpt';
import { getMd5Fingerprint, SAMPLE_BYTE_COUNT } from '@/lib/library/hash';
import type { StoredItem } from '@/lib/library/library-item';
import type { Score } from '@/lib/score/score';
import { runTaskInSlices, type TaskOptions } from '@/lib/task';
import { writeLog } from '@/logging/logger';
import type { ReadableDirectory } from '@/services/files/file-store';

import type { Candidate } from './walk-library';
import { describeLoadError, LIBRARY_MESSAGES } from '../describe-load-error';
import {
  createDirectorySource,
  type LibrarySongSource,
  openSongSource,
  readSheetBytes,
  requireEntryInfo,
} from '../item-files';
import { getMidiChoices } from '../midi-choices-store';
import { identifyContent } from '../storage-keys-store';

/** The fields of an item that come from its content. */
export type ItemDetails = Partial<Omit<StoredItem, 'id' | 'kind' | 'path' | 'format' | 'addedAt' | 'revision'>>;

type ReadDetails = (directory: ReadableDirectory, candidate: Candidate, options: TaskOptions) => Promise<ItemDetails>;

function getScoreDetails({ title, artist, embeddedName, bars, tempoChanges, drumParts }: Score): ItemDetails {
  const firstNoteTick = drumParts[0].notes.at(0)?.tick ?? 0;
  const { bpm } = tempoChanges.findLast((change) => change.tick <= firstNoteTick) ?? tempoChanges[0];
  return {
    title,
    artist: artist || undefined,
    embeddedName: embeddedName || undefined,
    durationMs: Math.round(bars[bars.length - 1].endMs),
    bpm: Math.round(bpm),
  };
}

const readSheetDetails: ReadDetails = async (directory, candidate, options) => {
  const bytes = await readSheetBytes(directory, candidate);
  const fingerprint = identifyContent([bytes]);
  try {
    const task = createScoreTask(bytes, getMidiChoices({ path: candidate.path, fingerprint }));
    const score = await runTaskInSlices(task, options);
    return { ...getScoreDetails(score), groove: encodeFirstGroove(score), fingerprint };
  } catch (error) {
    if (!(error instanceof NoMidiDrumsError)) throw error;
    return { ...describeParseError(candidate, error), fingerprint, canChooseDrums: true };
  }
};

/** Stems start together and nearly always end together, so one of them is measured. */
async function readRecordingDurationMs(source: LibrarySongSource, { stemFileNames }: Song): Promise<number | null> {
  const fileName = (stemFileNames.song ?? Object.values(stemFileNames).flat()).at(0);
  if (fileName === undefined) return null;
  const size = await source.getFileSize(fileName);
  return readAudioDurationMs(size, (offset, length) => source.readFileRange(fileName, offset, length));
}

async function readSourceDetails(source: LibrarySongSource, options: TaskOptions): Promise<ItemDetails> {
  // A song is identified by a container's metadata and the files that `loadSong` reads: the chart and song.ini.
  const contents: Uint8Array[] = source.metadata ? [new TextEncoder().encode([...source.metadata].join())] : [];
  async function readFile(fileName: string): Promise<Uint8Array> {
    const bytes = await source.readFile(fileName);
    contents.push(bytes);
    return bytes;
  }
  const song = await loadSong({ ...source, readFile }, options);
  const { score, stemFileNames, coverFileName } = song;
  const recordingDurationMs = await readRecordingDurationMs(source, song);
  return {
    ...getScoreDetails(score),
    ...(recordingDurationMs && { durationMs: Math.round(recordingDurationMs) }),
    stems: STEM_NAMES.filter((stemName) => stemFileNames[stemName]),
    difficulties: DIFFICULTIES.filter((difficulty) => score.drumParts.some((part) => part.name === difficulty)),
    coverPath: coverFileName && joinPath(source.directoryPath, coverFileName),
    fingerprint: identifyContent(contents),
  };
}

/** Returns the details of a candidate whose content is invalid. Rethrows any other `error`. */
function describeParseError({ path }: Candidate, error: unknown): ItemDetails {
  if (!(error instanceof ParseError)) throw error;
  writeLog('warn', 'library', `Parsing "${path}" failed with ${error.code}: ${error.message}`);
  return { parseError: describeLoadError(error) };
}

const readSongDetails: ReadDetails = async (directory, candidate, options) => {
  const source = candidate.songFiles
    ? createDirectorySource(directory, candidate.path, candidate.songFiles)
    : await openSongSource(directory, candidate);
  try {
    return await readSourceDetails(source, options);
  } catch (error) {
    return { ...describeParseError(candidate, error), ...(await readSongNames(source)) };
  }
};

const readBackingDetails: ReadDetails = async (directory, { path }) => {
  const { size } = await requireEntryInfo(directory, path);
  if (size === 0) throw new ParseError('empty', 'size is 0');
  const sample = await directory.readFileRange(path, Math.floor(size / 2), SAMPLE_BYTE_COUNT);
  return { fingerprint: `${getMd5Fingerprint([sample])}-${size}` };
};

/**
 * Parses `candidate`. Invalid content gives a `parseError`; only a failed or aborted read rejects.
 * Resolves to null for an .xml file that is not music, which gets no item.
 */
export async function readItemDetails(
  directory: ReadableDirectory,
  candidate: Candidate,
  options: TaskOptions,
): Promise<ItemDetails | null> {
  const { kind, format, path, parseError } = candidate;
  if (parseError) return { parseError };
  if (isZipName(path) && !candidate.isDirectory) return { parseError: LIBRARY_MESSAGES.zipArchive };
  if (format === 'unknown') return { parseError: LIBRARY_MESSAGES[kind === 'chart' ? 'archive' : 'unknownType'] };
  const isXml = format === 'musicxml' && getExtension(path) === 'xml';
  if (isXml && !isScoreXml(await directory.readFileRange(path, 0, XML_HEAD_BYTES))) return null;
  const readDetails = { sheet: readSheetDetails, chart: readSongDetails, backing: readBackingDetails }[kind];
  return readDetails(directory, candidate, options).catch((error) => describeParseError(candidate, error));
}
