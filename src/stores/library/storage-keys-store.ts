import type { LibraryItem } from '@/lib/library/library-item';
import { storageKeysDefinition, type StorageKeys } from '@/storage/definitions/storage-keys';
import { getPersistentStore } from '@/storage/persistent-store';

export const useStorageKeysStore = getPersistentStore(storageKeysDefinition);

function findStorageKey(item: LibraryItem, keys: StorageKeys): string | undefined {
  return keys.keysByFingerprint[item.fingerprint] ?? keys.keysByItemId[item.id];
}

/** Returns the key for data about `item`. It survives a rename, a move, an edit in place and a temporary deletion. */
export function getStorageKey(item: LibraryItem, keys = useStorageKeysStore.getState()): string {
  return findStorageKey(item, keys) ?? item.fingerprint;
}

/** Starts tracking `item` across renames and edits, and returns its storage key. */
export function registerStorageKey(item: LibraryItem): string {
  const { keysByFingerprint, keysByItemId } = useStorageKeysStore.getState();
  const storageKey = getStorageKey(item);
  if (keysByFingerprint[item.fingerprint] !== storageKey || keysByItemId[item.id] !== storageKey) {
    useStorageKeysStore.setState({
      keysByFingerprint: { ...keysByFingerprint, [item.fingerprint]: storageKey },
      keysByItemId: { ...keysByItemId, [item.id]: storageKey },
    });
  }
  return storageKey;
}

/** Records the current path and content of each tracked file, so that a rename can follow an edit and vice versa. */
export function updateStorageKeys(items: readonly LibraryItem[]): void {
  const keys = useStorageKeysStore.getState();
  const keysByFingerprint = { ...keys.keysByFingerprint };
  const keysByFormerItemId = { ...keys.keysByFormerItemId };
  const keysByItemId: StorageKeys['keysByItemId'] = {};
  for (const item of items) {
    const storageKey = findStorageKey(item, keys);
    if (storageKey === undefined) continue;
    keysByItemId[item.id] = storageKey;
    if (!item.parseError) keysByFingerprint[item.fingerprint] = storageKey;
  }
  const presentKeys = new Set(Object.values(keysByItemId));
  for (const [itemId, storageKey] of Object.entries(keys.keysByItemId)) {
    if (itemId in keysByItemId) continue;
    const hasMoved = presentKeys.has(storageKey);
    if (hasMoved) keysByFormerItemId[itemId] = storageKey;
    else keysByItemId[itemId] = storageKey;
  }
  useStorageKeysStore.setState({ keysByFingerprint, keysByItemId, keysByFormerItemId });
}
