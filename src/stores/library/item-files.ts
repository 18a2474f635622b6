import { getBaseName, getParentPath, joinPath, removeExtension } from '@/lib/file-path';
import { assertWithinLimit } from '@/lib/formats/parse-error';
import { openSngSource } from '@/lib/formats/song/open-sng-source';
import type { SongSource } from '@/lib/formats/song/song';
import { isHiddenName, isStandardChartName } from '@/lib/library/file-types';
import type { LibraryItem } from '@/lib/library/library-item';
import type { EntryInfo, ReadableDirectory } from '@/services/files/file-store';

import { MissingFileError } from './describe-load-error';

type ItemFile = Pick<LibraryItem, 'path' | 'format'>;

/** `directoryPath` is the parent of the song's files; it is empty for the files inside a container. */
type LibrarySongSource = SongSource & { directoryPath: string };

export async function requireEntryInfo(directory: ReadableDirectory, path: string): Promise<EntryInfo> {
  const info = await directory.getEntryInfo(path);
  if (!info) throw new MissingFileError(path);
  return info;
}

/** Sorted, so that a scan visits entries in the same order on every platform. */
export async function listVisibleNames(directory: ReadableDirectory, path: string): Promise<string[]> {
  return (await directory.listDirectory(path)).filter((name) => !isHiddenName(name)).sort();
}

/** Rejects an over-limit file by its size, without reading it. */
export async function readSheetBytes(directory: ReadableDirectory, { path, format }: ItemFile): Promise<Uint8Array> {
  const { size } = await requireEntryInfo(directory, path);
  assertWithinLimit(format === 'gp' ? 'guitarProBytes' : 'midiBytes', size);
  return directory.readFile(path);
}

/** Opens a song directory, a .sng container or a chart file that has no directory of its own. */
export async function openSongSource(
  directory: ReadableDirectory,
  { path, format }: ItemFile,
): Promise<LibrarySongSource> {
  const { isDirectory, size } = await requireEntryInfo(directory, path);
  const entryName = getBaseName(path);
  const name = isDirectory ? entryName : removeExtension(entryName);
  if (format === 'sng') {
    const source = await openSngSource(name, size, (offset, length) => directory.readFileRange(path, offset, length));
    return { ...source, directoryPath: '' };
  }
  const directoryPath = isDirectory ? path : getParentPath(path);
  const ownsDirectory = isDirectory || isStandardChartName(entryName);
  return {
    name,
    directoryPath,
    fileNames: ownsDirectory ? await listVisibleNames(directory, directoryPath) : [entryName],
    getFileSize: async (fileName) => (await requireEntryInfo(directory, joinPath(directoryPath, fileName))).size,
    readFile: (fileName) => directory.readFile(joinPath(directoryPath, fileName)),
  };
}
