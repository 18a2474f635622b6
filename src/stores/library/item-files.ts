import { getBaseName, getParentPath, joinPath, removeExtension } from '@/lib/file-path';
import type { ReadRange } from '@/lib/formats/byte-reader';
import { assertWithinLimit } from '@/lib/formats/parse-error';
import { openSngSource, type SngSource } from '@/lib/formats/song/open-sng-source';
import { isStandardChartName, isSystemName } from '@/lib/library/file-types';
import type { LibraryItem } from '@/lib/library/library-item';
import { isSharedDirectory } from '@/lib/library/song-directory';
import type { DirectoryEntry, EntryInfo, ReadableDirectory } from '@/services/files/file-store';

import { MissingFileError } from './describe-load-error';

type ItemFile = Pick<LibraryItem, 'path' | 'format'>;

/** `directoryPath` is the parent of the song's files; it is empty for the files inside a container. */
export type LibrarySongSource = SngSource & { directoryPath: string };

export async function requireEntryInfo(directory: ReadableDirectory, path: string): Promise<EntryInfo> {
  const info = await directory.getEntryInfo(path);
  if (!info) throw new MissingFileError(path);
  return info;
}

/** Leaves out system files. Sorted by name, so that a scan visits entries in the same order on every platform. */
export async function listUserEntries(directory: ReadableDirectory, path: string): Promise<DirectoryEntry[]> {
  const entries = (await directory.listEntries(path)).filter(({ name }) => !isSystemName(name));
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  // Without a comparator the sort stays in native code.
  return [...entriesByName.keys()].sort().flatMap((name) => entriesByName.get(name) ?? []);
}

/** Rejects an over-limit file by its size, without reading it. */
export async function readSheetBytes(directory: ReadableDirectory, { path, format }: ItemFile): Promise<Uint8Array> {
  const { size } = await requireEntryInfo(directory, path);
  assertWithinLimit(format === 'mid' ? 'midiBytes' : 'scoreFileBytes', size);
  return directory.readFile(path);
}

/** Opens a song directory, a .sng container or a chart file that has no directory of its own. */
export async function openSongSource(
  directory: ReadableDirectory,
  { path, format }: ItemFile,
): Promise<LibrarySongSource> {
  const info = await requireEntryInfo(directory, path);
  const entryName = getBaseName(path);
  const listFiles = async (directoryPath: string): Promise<DirectoryEntry[]> =>
    (await listUserEntries(directory, directoryPath)).filter((entry) => !entry.isDirectory);
  if (info.isDirectory) return createDirectorySource(directory, path, await listFiles(path));

  const name = removeExtension(entryName);
  if (format === 'sng') {
    const readRange: ReadRange = (offset, length) => directory.readFileRange(path, offset, length);
    return { ...(await openSngSource(name, info.size, readRange)), directoryPath: '' };
  }
  const directoryPath = getParentPath(path);
  const files = isStandardChartName(entryName) ? await listFiles(directoryPath) : [{ ...info, name: entryName }];
  return { ...createDirectorySource(directory, directoryPath, files), name };
}

/** Returns the source for a song that consists of `files` in `directoryPath`. */
export function createDirectorySource(
  directory: ReadableDirectory,
  directoryPath: string,
  files: readonly DirectoryEntry[],
): LibrarySongSource {
  const fileNames = files.map((file) => file.name);
  const getPath = (fileName: string): string => joinPath(directoryPath, fileName);
  return {
    name: getBaseName(directoryPath),
    directoryPath,
    fileNames,
    isShared: isSharedDirectory(fileNames, directoryPath === ''),
    getFileSize: async (fileName) => files[fileNames.indexOf(fileName)].size,
    readFile: (fileName) => directory.readFile(getPath(fileName)),
    readFileRange: (fileName, offset, length) => directory.readFileRange(getPath(fileName), offset, length),
  };
}
