import { isImportableName, isSystemName } from './file-types';
import { foldName, appendCopyNumber } from './get-available-name';
import { LIBRARY_LIMITS } from './library-item';
import { ARCHIVE_LIMITS, ArchiveError } from '../archive-error';
import { getBaseName } from '../file-path';
import { assertReadableEntry } from '../zip/entry-decompressor';
import type { ZipEntry } from '../zip/zip-records';

/** `path` is relative to the archive's directory and never leaves it. */
export type PlannedFile = { path: string; entry: ZipEntry };

const DIRECTORY_NAME = /[/\\]$/;
/** Control characters, and those that shared storage on Android refuses. */
const RESERVED_CHARACTERS = /[^ -\uffff]|["*:<>?|]/g;

/** Windows tools separate with backslashes. An absolute name is taken as relative. */
function splitEntryName(name: string): string[] {
  const segments = name.split(/[/\\]/).filter((segment) => segment !== '' && segment !== '.');
  if (segments.length === 0 || segments.includes('..')) {
    throw new ArchiveError('unsafePath', `entry "${name}" is not inside the archive's directory`);
  }
  return segments.map((segment) => segment.replace(RESERVED_CHARACTERS, '_'));
}

/** Numbers each path that a file system would take for an earlier one. */
function numberRepeatedPaths(files: readonly PlannedFile[]): PlannedFile[] {
  const useCounts = new Map<string, number>();
  return files.map(({ path, entry }) => {
    let availablePath = path;
    while (useCounts.has(foldName(availablePath))) {
      const number = (useCounts.get(foldName(path)) ?? 1) + 1;
      useCounts.set(foldName(path), number);
      availablePath = appendCopyNumber(path, 'file', number);
    }
    useCounts.set(foldName(availablePath), 1);
    return { path: availablePath, entry };
  });
}

/**
 * Chooses the path of each file in a directory named `directoryName`. Leaves out system files and a top directory
 * that repeats that name. Throws an `ArchiveError` for anything that can be refused before extraction.
 */
export function planExtraction(entries: readonly ZipEntry[], directoryName: string): PlannedFile[] {
  const files = entries
    .filter((entry) => !DIRECTORY_NAME.test(entry.name))
    .map((entry) => ({ entry, segments: splitEntryName(entry.name) }))
    .filter(({ segments }) => !segments.some(isSystemName));
  const hasTopDirectory = files.every(
    ({ segments }) => segments.length > 1 && foldName(segments[0]) === foldName(directoryName),
  );
  const plannedFiles = files.map(({ entry, segments }) => {
    assertReadableEntry(entry);
    const pathSegments = segments.slice(hasTopDirectory ? 1 : 0);
    if (pathSegments.length > LIBRARY_LIMITS.directoryDepth) {
      throw new ArchiveError('tooDeep', `entry "${entry.name}" exceeds depth ${LIBRARY_LIMITS.directoryDepth}`);
    }
    return { path: pathSegments.join('/'), entry };
  });

  const unpackedBytes = files.reduce((sum, { entry }) => sum + entry.size, 0);
  if (unpackedBytes > ARCHIVE_LIMITS.unpackedBytes) {
    throw new ArchiveError('tooLarge', `unpackedBytes ${unpackedBytes} exceeds ${ARCHIVE_LIMITS.unpackedBytes}`);
  }
  if (!plannedFiles.some(({ path }) => isImportableName(getBaseName(path)))) {
    throw new ArchiveError('noMusic', 'no entry has the extension of a score, song, recording or ZIP archive');
  }
  return numberRepeatedPaths(plannedFiles);
}
