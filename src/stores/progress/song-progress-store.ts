import { useCallback } from 'react';

import type { LibraryItem } from '@/lib/library/library-item';
import type { SongProgress } from '@/lib/progress/song-progress';
import { songProgressDefinition } from '@/storage/definitions/song-progress';
import { useKeyedLookup } from '@/storage/keyed-store';
import { getKeyedStore } from '@/storage/persistent-store';

import { getStorageKey, useStorageKeysStore } from '../library/storage-keys-store';

const NO_PROGRESS: readonly SongProgress[] = [];

export const songProgressStore = getKeyedStore(songProgressDefinition);

export function getFileProgress(storageKey: string): readonly SongProgress[] {
  return songProgressStore.getValue(storageKey) ?? NO_PROGRESS;
}

/** Returns a look-up of any item's progress. Its identity changes when the progress does. */
export function useSongProgressLookup(): (item: LibraryItem) => readonly SongProgress[] {
  const keys = useStorageKeysStore();
  const getEntries = useKeyedLookup(songProgressStore);
  return useCallback((item) => getEntries(getStorageKey(item, keys)) ?? NO_PROGRESS, [keys, getEntries]);
}

/** Returns one entry per played part, the most recently played first. */
export function useSongProgress(item: LibraryItem | null): readonly SongProgress[] {
  const getProgress = useSongProgressLookup();
  return item ? getProgress(item) : NO_PROGRESS;
}
