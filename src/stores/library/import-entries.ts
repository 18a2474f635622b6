import { presentToast } from '@/components/ui/toast-store';
import { joinPath } from '@/lib/file-path';
import { getErrorMessage } from '@/lib/format-text';
import { isStandardChartName } from '@/lib/library/file-types';
import { getAvailableName } from '@/lib/library/get-available-name';
import type { LibraryItem } from '@/lib/library/library-item';
import { writeLog } from '@/logging/logger';
import type { FileStore, PickedEntry } from '@/services/files/file-store';

import { refreshAndAnnounce } from './announce-refresh';
import { isLocationReadable, useLibraryStore } from './library-store';
import { refreshLibrary } from './refresh-library';
import { STARTER_FILES } from './starter-files';
import { releaseItemPath } from './storage-keys-store';

const IMPORTED_SONG_NAME = 'Imported song';

/** Resolves to false when the user cancels. */
type CopyEntries = (fileStore: FileStore) => Promise<boolean>;

/**
 * Copies entries into `libraryDirectory`, refreshes, and resolves to the added items. It reports in a toast and
 * never rejects. `onCopyEnd` runs before the scan, when no picker is open any longer.
 */
export type ImportEntries = (fileStore: FileStore, onCopyEnd?: () => void) => Promise<LibraryItem[]>;

/** `path` is vacant, although the library can still list a deleted file there. */
function copyEntry(entry: PickedEntry, path: string): Promise<void> {
  releaseItemPath(path);
  return entry.copyToLibrary(path);
}

const copyPickedFiles: CopyEntries = async (fileStore) => {
  const entries = await fileStore.pickFiles();
  const takenNames = await fileStore.libraryDirectory.listDirectory('');
  // The files of one song need their exact names, so they get a directory of their own.
  const isSong = entries.some((entry) => isStandardChartName(entry.name));
  const directoryPath = isSong ? getAvailableName(IMPORTED_SONG_NAME, 'directory', takenNames) : '';
  const siblingNames = isSong ? [] : takenNames;
  if (isSong) releaseItemPath(directoryPath);
  for (const entry of entries) {
    const name = getAvailableName(entry.name, 'file', siblingNames);
    await copyEntry(entry, joinPath(directoryPath, name));
    siblingNames.push(name);
  }
  return entries.length > 0;
};

const copyPickedDirectory: CopyEntries = async (fileStore) => {
  const entry = await fileStore.pickDirectory();
  if (entry === 'cancelled') return false;
  if (entry === 'alreadyInLibrary') return true;
  const takenNames = await fileStore.libraryDirectory.listDirectory('');
  await copyEntry(entry, getAvailableName(entry.name, 'directory', takenNames));
  return true;
};

const copyStarterFiles: CopyEntries = async (fileStore) => {
  for (const { path, moduleId } of STARTER_FILES) {
    if (await fileStore.libraryDirectory.getEntryInfo(path)) continue;
    await fileStore.libraryDirectory.createFile(path, await fileStore.readAsset(moduleId));
  }
  return true;
};

function createImport(copyEntries: CopyEntries): ImportEntries {
  return async (fileStore, onCopyEnd) => {
    const { location, isImporting } = useLibraryStore.getState();
    if (isImporting) return [];
    if (!isLocationReadable(location)) {
      presentToast('Choose the app folder in Library first.');
      return [];
    }
    useLibraryStore.setState({ isImporting: true });
    try {
      if (!(await copyEntries(fileStore))) return [];
    } catch (error) {
      writeLog('error', 'library', `Import failed: ${getErrorMessage(error)}`);
      presentToast('Some files couldn’t be copied. Check your free storage, then try again.');
      // Lists the files that were copied before the failure.
      void refreshLibrary(fileStore);
      return [];
    } finally {
      useLibraryStore.setState({ isImporting: false });
      onCopyEnd?.();
    }
    return refreshAndAnnounce(fileStore);
  };
}

export const importFiles = createImport(copyPickedFiles);
export const importDirectory = createImport(copyPickedDirectory);
/** Skips the files that exist, so the user's edits to them stay. */
export const importStarterSongs = createImport(copyStarterFiles);
