import { presentToast } from '@/components/ui/toast-store';
import { formatCount } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';
import type { FileStore } from '@/services/files/file-store';

import { formatKindCounts } from './item-text';
import { useLibraryStore } from './library-store';
import { refreshLibrary } from './refresh-library';

function describeAdditions(addedItems: readonly LibraryItem[]): string {
  const playableItems = addedItems.filter((item) => !item.parseError);
  const failedCount = addedItems.length - playableItems.length;
  const sentences = [];
  if (playableItems.length > 0) sentences.push(`Added ${formatKindCounts(playableItems).join(', ')}.`);
  if (playableItems.some((item) => item.kind === 'backing')) sentences.push('Backing tracks are in Jam.');
  if (failedCount > 0) sentences.push(`${formatCount(failedCount, 'file')} can’t be opened.`);
  return sentences.join(' ') || 'Your library is up to date.';
}

/** Refreshes the library, says in a toast what is new, and resolves to the added items. */
export async function refreshAndAnnounce(fileStore: FileStore): Promise<LibraryItem[]> {
  const previousIds = new Set(useLibraryStore.getState().items.map((item) => item.id));
  const status = await refreshLibrary(fileStore);
  const addedItems = useLibraryStore.getState().items.filter((item) => !previousIds.has(item.id));
  if (status === 'complete' || addedItems.length > 0) presentToast(describeAdditions(addedItems));
  return addedItems;
}
