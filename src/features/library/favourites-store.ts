import { useCallback } from 'react';

import { presentUndoToast } from '@/components/ui/toast-store';
import type { LibraryItem } from '@/lib/library/library-item';
import { favouritesDefinition } from '@/storage/definitions/favourites';
import { useKeyedLookup } from '@/storage/keyed-store';
import { getKeyedStore } from '@/storage/persistent-store';
import { getStorageKey, registerStorageKey, useStorageKeysStore } from '@/stores/library/storage-keys-store';

const favouritesStore = getKeyedStore(favouritesDefinition);

/** Returns a test for any item. Its identity changes when the favourites do. */
export function useFavouriteLookup(): (item: LibraryItem) => boolean {
  const keys = useStorageKeysStore();
  const getValue = useKeyedLookup(favouritesStore);
  return useCallback((item) => getValue(getStorageKey(item, keys)) ?? false, [getValue, keys]);
}

export function toggleFavourite(item: LibraryItem): void {
  const storageKey = registerStorageKey(item);
  const addFavourite = (): void => favouritesStore.setValue(storageKey, true);
  if (favouritesStore.getValue(storageKey)) {
    favouritesStore.removeValue(storageKey);
    presentUndoToast(`Removed “${item.title}” from favourites.`, addFavourite);
  } else {
    addFavourite();
  }
}
