import { useEffect, useMemo } from 'react';
import { create } from 'zustand';

import type { ItemKind, LibraryItem } from '@/lib/library/library-item';
import type { LibraryLocation } from '@/services/files/file-store';

import type { ScanResult } from './scan/scan-library';
import { getStorageKey, registerStorageKey, type StorageKeys, useStorageKeysStore } from './storage-keys-store';

export type ScanStatus = ScanResult['status'] | 'failed';

type LibraryState = {
  /** Sorted by title. An unchanged item keeps its identity across scans. */
  items: readonly LibraryItem[];
  isIndexLoaded: boolean;
  location: LibraryLocation;
  /** 0 to 1 during a scan, otherwise null. */
  scanProgress: number | null;
  /** The outcome of the latest scan since the app started. */
  scanStatus: ScanStatus | null;
  /** A picker is open or files are being copied. */
  isImporting: boolean;
  /** The archive that the import is unpacking, with a `progress` of 0 to 1. */
  extraction: { archiveName: string; progress: number } | null;
};

export const useLibraryStore = create<LibraryState>(() => ({
  items: [],
  isIndexLoaded: false,
  location: { status: 'builtIn' },
  scanProgress: null,
  scanStatus: null,
  isImporting: false,
  extraction: null,
}));

export function isLocationReadable({ status }: LibraryLocation): boolean {
  return status === 'builtIn' || status === 'chosen';
}

/** Returns true while more items can still appear. */
export function useIsLibraryLoading(): boolean {
  return useLibraryStore((state) => !state.isIndexLoaded || state.scanProgress !== null);
}

/** Returns the items of `kind` by title, including those with a `parseError`. */
export function useLibraryItems(kind: ItemKind): LibraryItem[] {
  const items = useLibraryStore((state) => state.items);
  return useMemo(() => items.filter((item) => item.kind === kind), [items, kind]);
}

function findItem(items: readonly LibraryItem[], keys: StorageKeys, id: string): LibraryItem | null {
  const currentItem = items.find((item) => item.id === id);
  if (currentItem) return currentItem;
  const storageKey = keys.keysByItemId.get(id);
  return items.find((item) => getStorageKey(item, keys) === storageKey) ?? null;
}

/** Returns the item with `id`, or the renamed item that had it. From then on the item is tracked across renames. */
export function useLibraryItem(id: string | undefined): LibraryItem | null {
  const keys = useStorageKeysStore();
  const items = useLibraryStore((state) => state.items);
  const item = useMemo(() => (id === undefined ? null : findItem(items, keys, id)), [items, keys, id]);
  useEffect(() => {
    if (item && !item.parseError) registerStorageKey(item);
  }, [item]);
  return item;
}
