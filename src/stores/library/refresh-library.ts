import { getErrorMessage } from '@/lib/format-text';
import { createLibraryItem, type LibraryItem } from '@/lib/library/library-item';
import { isOutdatedRevision } from '@/lib/library/revision';
import { createPromiseQueue } from '@/lib/promise-queue';
import { createTimeSlicer } from '@/lib/task';
import { writeLog } from '@/logging/logger';
import type { FileStore } from '@/services/files/file-store';

import { readLibraryIndex, writeLibraryIndex } from './library-index';
import { isLocationReadable, type ScanStatus, useLibraryStore } from './library-store';
import { readItemDetails } from './scan/read-item-details';
import { scanLibrary } from './scan/scan-library';
import { updateStorageKeys } from './storage-keys-store';

/** Runs the index read and the scans one at a time. */
let enqueueOperation = createPromiseQueue();
let latestScan: AbortController | null = null;
/** The items that the index file holds. */
let savedItems: readonly LibraryItem[] | null = null;

async function checkLocation(fileStore: FileStore): Promise<boolean> {
  const location = await fileStore.getLibraryLocation();
  useLibraryStore.setState({ location });
  return isLocationReadable(location);
}

async function loadIndex(fileStore: FileStore): Promise<void> {
  const yieldWhenDue = createTimeSlicer();
  try {
    await checkLocation(fileStore);
    savedItems = await readLibraryIndex(fileStore.privateDirectory);
  } catch (error) {
    writeLog('error', 'library', `readLibraryIndex failed: ${getErrorMessage(error)}`);
  }
  // The index only caches what the files contain, so a missing or outdated one is rebuilt.
  const needsScan = !savedItems || savedItems.some((item) => isOutdatedRevision(item.revision));
  if (needsScan && !latestScan) void refreshLibrary(fileStore);
  useLibraryStore.setState({ items: savedItems ?? [], isIndexLoaded: true });
  await yieldWhenDue();
  // Migrated storage keys can still claim the paths of deleted files.
  if (savedItems) updateStorageKeys(savedItems);
}

/** A failure costs only a slower scan after the next start, and the next refresh tries again. */
async function saveIndex(fileStore: FileStore, items: readonly LibraryItem[]): Promise<void> {
  try {
    await writeLibraryIndex(fileStore.privateDirectory, items);
    savedItems = items;
  } catch (error) {
    writeLog('error', 'library', `writeLibraryIndex failed: ${getErrorMessage(error)}`);
  }
}

async function runScan(fileStore: FileStore, signal: AbortSignal): Promise<ScanStatus> {
  const yieldWhenDue = createTimeSlicer();
  try {
    if (!(await checkLocation(fileStore))) return 'failed';
    const { status, items } = await scanLibrary(fileStore.libraryDirectory, useLibraryStore.getState().items, {
      signal,
      onProgress: (scanProgress, currentItems) => useLibraryStore.setState({ scanProgress, items: currentItems }),
    });
    // Android lists a directory as empty when access to it ends during the listing.
    if (!(await checkLocation(fileStore))) return 'failed';
    writeLog('info', 'library', `Scan ended with status ${status} and ${items.length} items`);
    if (items !== savedItems) {
      await yieldWhenDue();
      updateStorageKeys(items);
      await yieldWhenDue();
      useLibraryStore.setState({ items });
      await yieldWhenDue();
      await saveIndex(fileStore, items);
    }
    return status;
  } catch (error) {
    writeLog('error', 'library', `scanLibrary failed: ${getErrorMessage(error)}`);
    return 'failed';
  }
}

/** Resets the library and reads its index in the background. */
export function openLibrary(fileStore: FileStore): void {
  useLibraryStore.setState(useLibraryStore.getInitialState());
  latestScan = null;
  savedItems = null;
  enqueueOperation = createPromiseQueue();
  void enqueueOperation(() => loadIndex(fileStore));
}

/** Stops the running scan. The items that it has found stay. */
export function cancelRefresh(): void {
  latestScan?.abort();
}

/** Rescans `libraryDirectory`, replacing a running scan, and saves the index. It never rejects. */
export async function refreshLibrary(fileStore: FileStore): Promise<ScanStatus> {
  cancelRefresh();
  const scan = new AbortController();
  latestScan = scan;
  useLibraryStore.setState({ scanProgress: 0, scanStatus: null });
  const scanStatus = await enqueueOperation(() => runScan(fileStore, scan.signal));
  if (latestScan === scan) useLibraryStore.setState({ scanProgress: null, scanStatus });
  return scanStatus;
}

/** Reads the file of `item` again although it has not changed, as a changed choice of how to read it requires. */
export function rereadItem(fileStore: FileStore, item: LibraryItem): Promise<void> {
  return enqueueOperation(async () => {
    try {
      const { parseError: _parseError, canChooseDrums: _canChooseDrums, ...storedItem } = item;
      const details = await readItemDetails(fileStore.libraryDirectory, { ...storedItem, isDirectory: false }, {});
      const updatedItem = createLibraryItem({ ...storedItem, ...details, title: item.title });
      if (updatedItem.parseError) return;
      const items = useLibraryStore.getState().items.map((other) => (other === item ? updatedItem : other));
      useLibraryStore.setState({ items });
      await saveIndex(fileStore, items);
    } catch (error) {
      writeLog('error', 'library', `Reading "${item.path}" again failed: ${getErrorMessage(error)}`);
    }
  });
}
