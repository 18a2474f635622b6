import { getBaseName, joinPath } from '@/lib/file-path';
import { getAvailableName, isVariantOfName } from '@/lib/library/get-available-name';
import { assertNotAborted } from '@/lib/task';
import type { FileStore } from '@/services/files/file-store';

import { haveEqualContent, type LocatedEntry } from './compare-entries';
import { requireEntryInfo } from '../item-files';
import { useLibraryStore } from '../library-store';
import { releaseItemPath } from '../storage-keys-store';

/** `path` is in `libraryDirectory`. For a duplicate it is the entry that was already there. */
export type AddedEntry = { path: string; isDuplicate: boolean };

/** Returns the path of the entry with the same content, among the listed files and `siblingPaths` that share its name. */
async function findDuplicatePath(
  { libraryDirectory }: FileStore,
  stagedEntry: LocatedEntry,
  siblingPaths: readonly string[],
): Promise<string | null> {
  const name = getBaseName(stagedEntry.path);
  const listedPaths = useLibraryStore.getState().items.flatMap(({ path }) => (path.endsWith(`/${name}`) ? path : []));
  for (const path of [
    ...siblingPaths.filter((sibling) => isVariantOfName(getBaseName(sibling), name)),
    ...listedPaths,
  ]) {
    const info = await libraryDirectory.getEntryInfo(path);
    if (info && (await haveEqualContent(stagedEntry, { ...info, directory: libraryDirectory, path }))) return path;
  }
  return null;
}

/**
 * Moves staged files and directories to `directoryPath` in `libraryDirectory`, numbering a name that is taken.
 * One that the library already has under its name is left out.
 */
export async function addStagedEntries(
  fileStore: FileStore,
  stagedPaths: readonly string[],
  { directoryPath = '', signal }: { directoryPath?: string; signal?: AbortSignal } = {},
): Promise<AddedEntry[]> {
  const { libraryDirectory, privateDirectory } = fileStore;
  const takenNames = await libraryDirectory.listDirectory(directoryPath);
  const addedEntries: AddedEntry[] = [];
  for (const stagedPath of stagedPaths) {
    const info = await requireEntryInfo(privateDirectory, stagedPath);
    const stagedEntry = { ...info, directory: privateDirectory, path: stagedPath };
    const siblingPaths = takenNames.map((name) => joinPath(directoryPath, name));
    const duplicatePath = await findDuplicatePath(fileStore, stagedEntry, siblingPaths);
    assertNotAborted(signal);
    if (duplicatePath !== null) {
      addedEntries.push({ path: duplicatePath, isDuplicate: true });
      continue;
    }
    const name = getAvailableName(getBaseName(stagedPath), info.isDirectory ? 'directory' : 'file', takenNames);
    const path = joinPath(directoryPath, name);
    // The library can still list a deleted file at this path.
    releaseItemPath(path);
    await fileStore.moveToLibrary(stagedPath, path);
    takenNames.push(name);
    addedEntries.push({ path, isDuplicate: false });
  }
  return addedEntries;
}
