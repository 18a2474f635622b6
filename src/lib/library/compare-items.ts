import type { LibraryItem } from './library-item';

/** No item is in two lists, except that `copiedItems` are among `addedItems`. */
export type ItemChanges = {
  addedItems: LibraryItem[];
  /** Added items with the content of an item that the library already had. */
  copiedItems: LibraryItem[];
  /** At their new paths. */
  movedItems: LibraryItem[];
  updatedItems: LibraryItem[];
  removedItems: LibraryItem[];
};

/** Classifies the differences between two scans. A new path with the content of a missing one is a move. */
export function compareItems(previousItems: readonly LibraryItem[], items: readonly LibraryItem[]): ItemChanges {
  const previousItemsById = new Map(previousItems.map((item) => [item.id, item]));
  const ids = new Set(items.map((item) => item.id));
  const keptFingerprints = new Set<string>();
  const missingItemsByFingerprint = new Map<string, LibraryItem[]>();
  for (const item of previousItems) {
    const { id, fingerprint } = item;
    if (ids.has(id)) keptFingerprints.add(fingerprint);
    else missingItemsByFingerprint.set(fingerprint, [...(missingItemsByFingerprint.get(fingerprint) ?? []), item]);
  }

  const [addedItems, movedItems, updatedItems]: LibraryItem[][] = [[], [], []];
  for (const item of items) {
    const previousItem = previousItemsById.get(item.id);
    if (previousItem) {
      if (previousItem.revision !== item.revision) updatedItems.push(item);
    } else if (missingItemsByFingerprint.get(item.fingerprint)?.pop()) {
      movedItems.push(item);
    } else {
      addedItems.push(item);
    }
  }
  const copiedItems = addedItems.filter((item) => keptFingerprints.has(item.fingerprint));
  const removedItems = [...missingItemsByFingerprint.values()].flat();
  return { addedItems, copiedItems, movedItems, updatedItems, removedItems };
}
