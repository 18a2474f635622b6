import { presentToast } from '@/components/ui/toast-store';
import { formatCount, formatInteger } from '@/lib/format-text';
import { compareItems, type ItemChanges } from '@/lib/library/compare-items';
import { isZipName } from '@/lib/library/file-types';
import type { LibraryItem } from '@/lib/library/library-item';
import type { FileStore } from '@/services/files/file-store';

import { formatKindCounts } from './item-text';
import { useLibraryStore } from './library-store';
import { refreshLibrary } from './refresh-library';

function describeItems(verb: string, items: readonly LibraryItem[]): string {
  return items.length > 0 ? `${verb} ${formatKindCounts(items).join(', ')}.` : '';
}

function describeCopies(copyCount: number): string {
  if (copyCount === 0) return '';
  return copyCount === 1 ? '1 is a copy of one you had.' : `${formatInteger(copyCount)} are copies of ones you had.`;
}

function describeChanges({ addedItems, copiedItems, movedItems, updatedItems, removedItems }: ItemChanges): string[] {
  const isPlayable = (item: LibraryItem): boolean => !item.parseError;
  const playableItems = addedItems.filter(isPlayable);
  const failedCount = [...addedItems, ...updatedItems].filter(
    (item) => !isPlayable(item) && !isZipName(item.path),
  ).length;
  const archiveCount = addedItems.filter((item) => isZipName(item.path)).length;
  return [
    describeItems('Added', playableItems),
    describeCopies(copiedItems.length),
    playableItems.some((item) => item.kind === 'backing') ? 'Backing tracks are in Jam.' : '',
    describeItems('Updated', updatedItems.filter(isPlayable)),
    movedItems.length > 0 ? `Found ${formatKindCounts(movedItems).join(', ')} renamed or moved.` : '',
    // An archive loses its row when it is unpacked.
    describeItems(
      'Removed',
      removedItems.filter((item) => !isZipName(item.path)),
    ),
    archiveCount > 0 ? `Found ${formatCount(archiveCount, 'ZIP archive')} to unpack, under Songs.` : '',
    failedCount > 0 ? `${formatCount(failedCount, 'file')} can’t be opened.` : '',
  ].filter(Boolean);
}

/** Refreshes the library, says in a toast what changed, followed by `notes`, and resolves to the added items. */
export async function refreshAndAnnounce(fileStore: FileStore, notes: readonly string[] = []): Promise<LibraryItem[]> {
  const previousItems = useLibraryStore.getState().items;
  const status = await refreshLibrary(fileStore);
  const changes = compareItems(previousItems, useLibraryStore.getState().items);
  const sentences = [...describeChanges(changes), ...notes];
  if (sentences.length > 0) presentToast(sentences.join(' '));
  else if (status === 'complete') presentToast('Your library is up to date.');
  return changes.addedItems;
}
