import { getParentPath, joinPath } from '@/lib/file-path';
import { getErrorMessage } from '@/lib/format-text';
import type { Groove } from '@/lib/groove/groove';
import {
  findValidChecksum,
  getSafeFileName,
  readGrooveFile,
  readGrooveOutline,
  writeGrooveFile,
  writeGrooveMidi,
} from '@/lib/groove/groove-file';
import { getAvailableName, isVariantOfName } from '@/lib/library/get-available-name';
import type { LibraryItem } from '@/lib/library/library-item';
import { createPromiseQueue } from '@/lib/promise-queue';
import { writeLog } from '@/logging/logger';
import type { FileStore, LibraryDirectory } from '@/services/files/file-store';
import { listOptionalDirectory } from '@/services/files/list-optional-directory';
import type { GrooveDraft, SavedFile } from '@/storage/definitions/groove-draft';

import { isLocationReadable } from '../library/library-store';
import { refreshLibrary } from '../library/refresh-library';
import { releaseItemPath } from '../library/storage-keys-store';

const GROOVES_PATH = 'My Grooves';
/** The outline of 32 bars of 7/4 ends within this many bytes of the start. */
const OUTLINE_BYTE_COUNT = 32 * 1024;

/** `message` is in the user's words. */
export type WriteResult<Value> = { isWritten: true; value: Value } | { isWritten: false; message: string };

/** `isCopy` is true when `previousFile` had changed outside the app, and was therefore left as it is. */
type SavedGroove = { file: SavedFile; isCopy: boolean };

/** Two concurrent writes could choose the same file name. */
const enqueueWrite = createPromiseQueue();

async function createUniqueFile(directory: LibraryDirectory, name: string, bytes: Uint8Array): Promise<string> {
  const takenNames = await listOptionalDirectory(directory, GROOVES_PATH);
  const path = joinPath(GROOVES_PATH, getAvailableName(name, 'file', takenNames));
  await directory.createFile(path, bytes);
  releaseItemPath(path);
  return path;
}

async function hasChecksum(directory: LibraryDirectory, { path, checksum }: SavedFile): Promise<boolean> {
  const info = await directory.getEntryInfo(path);
  return info !== null && !info.isDirectory && findValidChecksum(await directory.readFile(path)) === checksum;
}

async function writeGroove(
  directory: LibraryDirectory,
  groove: Groove,
  previousFile: SavedFile | null,
): Promise<SavedGroove> {
  const { bytes, checksum } = writeGrooveFile(groove);
  if (previousFile && (await hasChecksum(directory, previousFile))) {
    if (checksum !== previousFile.checksum) await directory.replaceFile(previousFile.path, bytes);
    return { file: { path: previousFile.path, checksum }, isCopy: false };
  }
  const isCopy = previousFile !== null && (await directory.getEntryInfo(previousFile.path)) !== null;
  const name = `${getSafeFileName(groove.title)}.musicxml`;
  // An identical file is reused, so that practising a starter groove twice leaves one file.
  for (const candidate of await listOptionalDirectory(directory, GROOVES_PATH)) {
    const file = { path: joinPath(GROOVES_PATH, candidate), checksum };
    if (isVariantOfName(candidate, name) && (await hasChecksum(directory, file))) return { file, isCopy };
  }
  return { file: { path: await createUniqueFile(directory, name, bytes), checksum }, isCopy };
}

/** Runs `writeFile`, then starts a scan that lists the file. It never rejects. */
async function writeToLibrary<Value>(
  fileStore: FileStore,
  writeFile: () => Promise<Value>,
): Promise<WriteResult<Value>> {
  try {
    if (!isLocationReadable(await fileStore.getLibraryLocation())) {
      return { isWritten: false, message: 'Not saved. Choose the app folder in Library first.' };
    }
    const value = await enqueueWrite(writeFile);
    void refreshLibrary(fileStore);
    return { isWritten: true, value };
  } catch (error) {
    writeLog('error', 'groove', `Writing to "${GROOVES_PATH}" failed: ${getErrorMessage(error)}`);
    return { isWritten: false, message: 'Not saved. Your storage may be full: free some space, then try again.' };
  }
}

/** Replaces `previousFile` if it is exactly as the app wrote it; otherwise creates a file. `groove` must have notes. */
export function saveGroove(
  fileStore: FileStore,
  groove: Groove,
  previousFile: SavedFile | null,
): Promise<WriteResult<SavedGroove>> {
  return writeToLibrary(fileStore, () => writeGroove(fileStore.libraryDirectory, groove, previousFile));
}

/** Creates a MIDI file and resolves to its path. */
export function exportGrooveMidi(fileStore: FileStore, groove: Groove): Promise<WriteResult<string>> {
  const name = `${getSafeFileName(groove.title)}.mid`;
  return writeToLibrary(fileStore, () => createUniqueFile(fileStore.libraryDirectory, name, writeGrooveMidi(groove)));
}

function logReadError(error: unknown): null {
  writeLog('error', 'groove', `Reading a groove failed: ${getErrorMessage(error)}`);
  return null;
}

/** Resolves to the groove of `item` without its notes, or to null when the editor did not write the file. */
export async function readItemOutline({ libraryDirectory }: FileStore, item: LibraryItem): Promise<Groove | null> {
  if (item.format !== 'musicxml') return null;
  return libraryDirectory.readFileRange(item.path, 0, OUTLINE_BYTE_COUNT).then(readGrooveOutline, logReadError);
}

/** Resolves to null unless the file is as the app wrote it. Outside `GROOVES_PATH`, a save makes a copy. */
export async function readGrooveDraft({ libraryDirectory }: FileStore, path: string): Promise<GrooveDraft | null> {
  const content = await libraryDirectory.readFile(path).then(readGrooveFile).catch(logReadError);
  if (!content) return null;
  const file = getParentPath(path) === GROOVES_PATH ? { path, checksum: content.checksum } : null;
  return { groove: content.groove, file, hasUnsavedChanges: false };
}
