import { presentToast } from '@/components/ui/toast-store';
import { getBaseName, isWithinPath } from '@/lib/file-path';
import { getErrorMessage } from '@/lib/format-text';
import { isImportableName } from '@/lib/library/file-types';
import { getFingerprint } from '@/lib/library/hash';
import type { LibraryItem } from '@/lib/library/library-item';
import { writeLog } from '@/logging/logger';
import { type FileStore, STAGING_PATH } from '@/services/files/file-store';

import { refreshAndAnnounce } from './announce-refresh';
import { deleteTemporaryEntry } from './delete-temporary-entry';
import { addArchiveContents, addStagedDirectory, addStagedFiles, type ImportOutcome } from './import/add-files';
import { isLocationReadable, useLibraryStore } from './library-store';
import { refreshLibrary } from './refresh-library';
import { STARTER_FILES } from './starter-files';

/** Resolves to null when the user dismisses a picker. */
type CopyEntries = (fileStore: FileStore, signal: AbortSignal) => Promise<ImportOutcome | null>;

/**
 * Copies entries into `libraryDirectory`, refreshes, and resolves to their items. It reports in a toast and never
 * rejects. `onCopyEnd` runs before the scan, when no picker is open any longer.
 */
export type ImportEntries = (fileStore: FileStore, onCopyEnd?: () => void) => Promise<LibraryItem[]>;

let runningImport: AbortController | null = null;

/** Stops unpacking. Nothing from the archive is kept. */
export function cancelImport(): void {
  runningImport?.abort();
}

async function runCopy(fileStore: FileStore, copyEntries: CopyEntries): Promise<ImportOutcome | null> {
  runningImport = new AbortController();
  const { signal } = runningImport;
  useLibraryStore.setState({ isImporting: true });
  try {
    return await copyEntries(fileStore, signal);
  } catch (error) {
    if (signal.aborted) return { paths: [], notes: ['Import cancelled.'] };
    writeLog('error', 'library', `Import failed: ${getErrorMessage(error)}`);
    return { paths: [], notes: ['Some files couldn’t be copied. Check your free storage, then try again.'] };
  } finally {
    await deleteTemporaryEntry(fileStore, STAGING_PATH);
    useLibraryStore.setState({ isImporting: false });
  }
}

function createImport(copyEntries: CopyEntries): ImportEntries {
  return async (fileStore, onCopyEnd) => {
    const { location, isImporting } = useLibraryStore.getState();
    if (isImporting) return [];
    if (!isLocationReadable(location)) {
      presentToast('Choose the app folder in Library first.');
      return [];
    }
    const outcome = await runCopy(fileStore, copyEntries);
    onCopyEnd?.();
    if (!outcome) return [];
    const addedItems = await refreshAndAnnounce(fileStore, outcome.notes);
    if (outcome.paths.length === 0) return addedItems;
    const { items } = useLibraryStore.getState();
    return items.filter((item) => outcome.paths.some((path) => isWithinPath(item.path, path)));
  };
}

export const importFiles = createImport(async (fileStore, signal) => {
  const stagedPaths = await fileStore.pickFiles();
  return stagedPaths.length > 0 ? addStagedFiles(fileStore, stagedPaths, signal) : null;
});

export const importDirectory = createImport(async (fileStore) => {
  const selection = await fileStore.pickDirectory();
  if (selection === 'cancelled') return null;
  if (selection === 'alreadyInLibrary') return { paths: [], notes: [] };
  return addStagedDirectory(fileStore, selection.stagedPath);
});

/** Skips a file that exists, so the user's edits to it stay, and a score that has been renamed or moved. */
export const importStarterSongs = createImport(async (fileStore) => {
  const { libraryDirectory } = fileStore;
  for (const { path, moduleId } of STARTER_FILES) {
    if (await libraryDirectory.getEntryInfo(path)) continue;
    const bytes = await fileStore.readAsset(moduleId);
    const fingerprint = getFingerprint([bytes]);
    const copy = useLibraryStore.getState().items.find((item) => item.fingerprint === fingerprint);
    if (!copy || !(await libraryDirectory.getEntryInfo(copy.path))) await libraryDirectory.createFile(path, bytes);
  }
  return { paths: [], notes: [] };
});

/** Unpacks the ZIP archive at `path` in `libraryDirectory`. */
export function createArchiveImport(path: string): ImportEntries {
  return createImport((fileStore, signal) => addArchiveContents(fileStore, path, signal));
}

/** Imports the files that the user opened with the app in another one. */
export function createOpenedFileImport(uris: readonly string[]): ImportEntries {
  return createImport(async (fileStore, signal) => {
    const stagedPaths = await fileStore.stageOpenedFiles(uris);
    // A file that is opened from the app folder is recognised by its row.
    await refreshLibrary(fileStore);
    const outcome = await addStagedFiles(fileStore, stagedPaths.filter(isImportableName), signal);
    const refusedNames = stagedPaths.filter((path) => !isImportableName(path)).map(getBaseName);
    const refusals = refusedNames.map((name) => `“${name}” isn’t a kind of file that Stickwork opens.`);
    return { ...outcome, notes: [...outcome.notes, ...refusals] };
  });
}
