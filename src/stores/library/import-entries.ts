import { presentToast } from '@/components/ui/toast-store';
import { getErrorMessage } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';
import { writeLog } from '@/logging/logger';
import { type FileStore, STAGING_PATH } from '@/services/files/file-store';

import { refreshAndAnnounce } from './announce-refresh';
import { deleteTemporaryEntry } from './delete-temporary-entry';
import { addStagedEntries } from './import/add-staged-entries';
import { isLocationReadable, useLibraryStore } from './library-store';
import { STARTER_FILES } from './starter-files';

/** Resolves to sentences for the user about what was left out, or to null when the user cancels. */
type CopyEntries = (fileStore: FileStore) => Promise<string[] | null>;

/**
 * Copies entries into `libraryDirectory`, refreshes, and resolves to the added items. It reports in a toast and
 * never rejects. `onCopyEnd` runs before the scan, when no picker is open any longer.
 */
export type ImportEntries = (fileStore: FileStore, onCopyEnd?: () => void) => Promise<LibraryItem[]>;

async function addEntries(fileStore: FileStore, stagedPaths: readonly string[]): Promise<string[]> {
  const duplicateNames = await addStagedEntries(fileStore, stagedPaths);
  if (duplicateNames.length === 0) return [];
  const subject = duplicateNames.length === 1 ? `“${duplicateNames[0]}” is` : `${duplicateNames.length} files are`;
  return [`${subject} already in the app folder.`];
}

const copyPickedFiles: CopyEntries = async (fileStore) => {
  const stagedPaths = await fileStore.pickFiles();
  return stagedPaths.length > 0 ? addEntries(fileStore, stagedPaths) : null;
};

const copyPickedDirectory: CopyEntries = async (fileStore) => {
  const selection = await fileStore.pickDirectory();
  if (selection === 'cancelled') return null;
  return selection === 'alreadyInLibrary' ? [] : addEntries(fileStore, [selection.stagedPath]);
};

const copyStarterFiles: CopyEntries = async (fileStore) => {
  for (const { path, moduleId } of STARTER_FILES) {
    if (await fileStore.libraryDirectory.getEntryInfo(path)) continue;
    await fileStore.libraryDirectory.createFile(path, await fileStore.readAsset(moduleId));
  }
  return [];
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
    let notes: string[] | null;
    try {
      notes = await copyEntries(fileStore);
    } catch (error) {
      writeLog('error', 'library', `Import failed: ${getErrorMessage(error)}`);
      notes = ['Some files couldn’t be copied. Check your free storage, then try again.'];
    }
    await deleteTemporaryEntry(fileStore, STAGING_PATH);
    useLibraryStore.setState({ isImporting: false });
    onCopyEnd?.();
    return notes ? refreshAndAnnounce(fileStore, notes) : [];
  };
}

export const importFiles = createImport(copyPickedFiles);
export const importDirectory = createImport(copyPickedDirectory);
/** Skips the files that exist, so the user's edits to them stay. */
export const importStarterSongs = createImport(copyStarterFiles);
