import type { LibraryItem } from './library-item';
import { getSortKey, normalizeText } from './text-keys';
import { getParentPath, joinPath } from '../file-path';

/** `itemCount` includes the items of its subdirectories. */
export type ListedDirectory = { path: string; name: string; itemCount: number };

export type DirectoryContents = {
  /** The requested directory, or its nearest ancestor that still holds an item. */
  path: string;
  /** Sorted by name. Those without items are left out. */
  directories: ListedDirectory[];
  /** Directly in the directory. */
  ownItems: LibraryItem[];
  /** At any depth. */
  allItems: LibraryItem[];
};

/** Returns what the directory at `path` holds of `items`, which keep their order. */
export function browseDirectory(items: readonly LibraryItem[], path: string): DirectoryContents {
  const prefix = path === '' ? '' : `${path}/`;
  const allItems = items.filter((item) => item.path.startsWith(prefix));
  if (allItems.length === 0 && path !== '') return browseDirectory(items, getParentPath(path));

  const ownItems: LibraryItem[] = [];
  const itemCountsByName = new Map<string, number>();
  for (const item of allItems) {
    const nameEnd = item.path.indexOf('/', prefix.length);
    if (nameEnd < 0) {
      ownItems.push(item);
    } else {
      const name = item.path.slice(prefix.length, nameEnd);
      itemCountsByName.set(name, (itemCountsByName.get(name) ?? 0) + 1);
    }
  }
  const directories = Array.from(itemCountsByName, ([name, itemCount]) => ({
    directory: { path: joinPath(path, name), name, itemCount },
    sortKey: getSortKey(normalizeText(name)),
  }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ directory }) => directory);
  return { path, directories, ownItems, allItems };
}
