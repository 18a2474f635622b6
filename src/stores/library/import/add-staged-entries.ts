import { getBaseName, joinPath, removeExtension } from '@/lib/file-path';
import { findChartFileName } from '@/lib/formats/song/song-files';
import { isStandardChartName } from '@/lib/library/file-types';
import { getAvailableName, isVariantOfName } from '@/lib/library/get-available-name';
import { isSharedDirectory } from '@/lib/library/song-directory';
import { type DirectoryEntry, type FileStore, STAGING_PATH } from '@/services/files/file-store';

import { haveEqualContent, type LocatedEntry } from './compare-entries';
import { requireEntryInfo } from '../item-files';
import { releaseItemPath } from '../storage-keys-store';

const IMPORTED_SONG_NAME = 'Imported song';

/** The files of one song need their exact names, so they get a directory of their own. Returns the staged paths. */
async function groupSongFiles({ privateDirectory }: FileStore, paths: readonly string[]): Promise<readonly string[]> {
  const names = paths.map(getBaseName);
  const chartName = findChartFileName(names);
  if (chartName === undefined || new Set(names).size < names.length) return paths;
  const isStandard = isStandardChartName(chartName);
  if (!isStandard && (names.length === 1 || isSharedDirectory(names, false))) return paths;
  const directoryPath = `${STAGING_PATH}/song/${isStandard ? IMPORTED_SONG_NAME : removeExtension(chartName)}`;
  for (const path of paths) await privateDirectory.moveEntry(path, joinPath(directoryPath, getBaseName(path)));
  return [directoryPath];
}

async function isAlreadyImported(
  { libraryDirectory }: FileStore,
  stagedEntry: LocatedEntry,
  rootEntries: readonly DirectoryEntry[],
): Promise<boolean> {
  const name = getBaseName(stagedEntry.path);
  for (const entry of rootEntries) {
    if (!isVariantOfName(entry.name, name)) continue;
    if (await haveEqualContent(stagedEntry, { ...entry, directory: libraryDirectory, path: entry.name })) return true;
  }
  return false;
}

/**
 * Moves staged files and directories to the top of `libraryDirectory`, numbering a name that is taken.
 * Returns the names of those that it left out because an earlier import has the same content.
 */
export async function addStagedEntries(fileStore: FileStore, stagedPaths: readonly string[]): Promise<string[]> {
  const { libraryDirectory, privateDirectory } = fileStore;
  const rootEntries = await libraryDirectory.listEntries('');
  const duplicateNames: string[] = [];
  for (const path of await groupSongFiles(fileStore, stagedPaths)) {
    const name = getBaseName(path);
    const info = await requireEntryInfo(privateDirectory, path);
    if (await isAlreadyImported(fileStore, { ...info, directory: privateDirectory, path }, rootEntries)) {
      duplicateNames.push(name);
      continue;
    }
    const takenNames = rootEntries.map((entry) => entry.name);
    const availableName = getAvailableName(name, info.isDirectory ? 'directory' : 'file', takenNames);
    // The library can still list a deleted file at this path.
    releaseItemPath(availableName);
    await fileStore.moveToLibrary(path, availableName);
    rootEntries.push({ ...info, name: availableName });
  }
  return duplicateNames;
}
