import { str as getChecksum } from 'crc-32';

import { getExtension, joinPath, removeExtension } from '@/lib/file-path';
import { type FileType, getFileType, isZipName } from '@/lib/library/file-types';
import { LIBRARY_LIMITS } from '@/lib/library/library-item';
import { createRevision } from '@/lib/library/revision';
import { belongsToSong, findSongChartName, isSharedDirectory } from '@/lib/library/song-directory';
import type { DirectoryEntry, ReadableDirectory } from '@/services/files/file-store';

import { LIBRARY_MESSAGES } from '../describe-load-error';
import { listUserEntries } from '../item-files';

/** A file or song directory that becomes one library item. */
export type Candidate = FileType & {
  path: string;
  isDirectory: boolean;
  revision: string;
  /** The files of a song directory, which saves listing it again. */
  songFiles?: readonly DirectoryEntry[];
  /** Set when the candidate must not be read. */
  parseError?: string;
};

/** `progress` runs from 0 to 1. The entries of a directory share its part of that range equally. */
type WalkEvent = { progress: number } & (
  | { type: 'candidate'; candidate: Candidate }
  | { type: 'unreadable'; path: string; error: unknown }
  /** Lets the caller yield to the event loop between directories that produce no item. */
  | { type: 'skipped' }
);

type Listing = { path: string; entries: DirectoryEntry[]; depth: number; startProgress: number; endProgress: number };

function formatFileState({ size, modifiedAtMs }: DirectoryEntry): string {
  return `${size}:${modifiedAtMs}`;
}

function createSongCandidate(directoryPath: string, chartName: string, files: readonly DirectoryEntry[]): Candidate {
  const songFiles = files.filter(({ name }) => name === chartName || getFileType(name)?.kind !== 'sheet');
  const fileStates = songFiles.map((file) => `${file.name}:${formatFileState(file)}`);
  // The root holds the whole library, so a song there is identified by its chart file.
  const isDirectory = directoryPath !== '';
  return {
    kind: 'chart',
    format: getExtension(chartName) === 'mid' ? 'mid' : 'chart',
    path: isDirectory ? directoryPath : chartName,
    isDirectory,
    revision: createRevision(String(getChecksum(fileStates.join('/')))),
    songFiles: isDirectory ? files : undefined,
  };
}

function createTooDeepCandidate(path: string): Candidate {
  const revision = createRevision('directoryDepth');
  const parseError = LIBRARY_MESSAGES.directoryDepth;
  return { kind: 'chart', format: 'unknown', path, isDirectory: true, revision, parseError };
}

/** Returns the directory's song, if it has one, and the entries that are not part of that song. */
function separateSong(path: string, entries: DirectoryEntry[]): { song?: Candidate; otherEntries: DirectoryEntry[] } {
  const files = entries.filter((entry) => !entry.isDirectory);
  const fileNames = files.map((file) => file.name);
  const chartName = findSongChartName(fileNames, path === '');
  if (chartName === undefined) return { otherEntries: entries };
  const isShared = isSharedDirectory(fileNames, path === '');
  return {
    song: createSongCandidate(path, chartName, files),
    otherEntries: entries.filter((entry) => entry.isDirectory || !belongsToSong(entry.name, chartName, isShared)),
  };
}

/** An archive beside a directory of its name has been unpacked, so its row would only repeat that directory's. */
function isUnpackedArchive(fileName: string, directoryNames: ReadonlySet<string>): boolean {
  return isZipName(fileName) && directoryNames.has(removeExtension(fileName));
}

async function* walkListing(directory: ReadableDirectory, listing: Listing): AsyncGenerator<WalkEvent> {
  const { depth, startProgress, endProgress } = listing;
  const { song, otherEntries } = separateSong(listing.path, listing.entries);
  yield song
    ? { type: 'candidate', candidate: song, progress: startProgress }
    : { type: 'skipped', progress: startProgress };

  const directoryNames = new Set(otherEntries.filter((entry) => entry.isDirectory).map((entry) => entry.name));
  const progressPerEntry = (endProgress - startProgress) / otherEntries.length;
  for (const [index, entry] of otherEntries.entries()) {
    const path = joinPath(listing.path, entry.name);
    const progress = startProgress + index * progressPerEntry;
    if (!entry.isDirectory) {
      const fileType = getFileType(entry.name);
      if (!fileType || isUnpackedArchive(entry.name, directoryNames)) continue;
      const revision = createRevision(formatFileState(entry));
      yield { type: 'candidate', candidate: { ...fileType, path, isDirectory: false, revision }, progress };
    } else if (depth === LIBRARY_LIMITS.directoryDepth) {
      yield { type: 'candidate', candidate: createTooDeepCandidate(path), progress };
    } else {
      try {
        yield* walkListing(directory, {
          path,
          entries: await listUserEntries(directory, path),
          depth: depth + 1,
          startProgress: progress,
          endProgress: progress + progressPerEntry,
        });
      } catch (error) {
        yield { type: 'unreadable', path, error, progress };
      }
    }
  }
}

/** Visits every entry depth-first with one listing per directory. Throws only when the root cannot be listed. */
export async function* walkLibrary(directory: ReadableDirectory): AsyncGenerator<WalkEvent> {
  const entries = await listUserEntries(directory, '');
  yield* walkListing(directory, { path: '', entries, depth: 0, startProgress: 0, endProgress: 1 });
}
