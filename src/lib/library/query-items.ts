import type { LibraryItem } from './library-item';
import { normalizeText } from './text-keys';

export const SORT_ORDERS = ['title', 'artist', 'recentlyPlayed', 'recentlyAdded'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function compareTitles(first: LibraryItem, second: LibraryItem): number {
  return compareText(first.textKeys.title, second.textKeys.title) || compareText(first.path, second.path);
}

/** Inserts `newItems` in title order. A scan calls this repeatedly, so it does not sort the whole library. */
export function mergeByTitle(itemsByTitle: readonly LibraryItem[], newItems: readonly LibraryItem[]): LibraryItem[] {
  const mergedItems: LibraryItem[] = [];
  let index = 0;
  for (const newItem of [...newItems].sort(compareTitles)) {
    while (index < itemsByTitle.length && compareTitles(itemsByTitle[index], newItem) < 0) {
      mergedItems.push(itemsByTitle[index++]);
    }
    mergedItems.push(newItem);
  }
  return mergedItems.concat(itemsByTitle.slice(index));
}

/** A stable sort. Ordering only the distinct keys, without a comparator, keeps the comparisons in native code. */
function sortByKey(
  items: readonly LibraryItem[],
  getKey: (item: LibraryItem) => string,
  direction: 'ascending' | 'descending',
): LibraryItem[] {
  const groups = new Map<string, LibraryItem[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  const keys = [...groups.keys()].sort();
  if (direction === 'descending') keys.reverse();
  return keys.flatMap((key) => groups.get(key) ?? []);
}

/**
 * Reorders `itemsByTitle`; ties stay in title order.
 * `getLastPlayedAt` returns an ISO date, or the empty string for an item that was never played.
 */
export function sortItems(
  itemsByTitle: readonly LibraryItem[],
  order: SortOrder,
  getLastPlayedAt: (item: LibraryItem) => string,
): readonly LibraryItem[] {
  switch (order) {
    case 'title':
      return itemsByTitle;
    case 'artist':
      return sortByKey(itemsByTitle, (item) => item.textKeys.artist, 'ascending');
    case 'recentlyAdded':
      return sortByKey(itemsByTitle, (item) => item.addedAt, 'descending');
    case 'recentlyPlayed':
      return sortByKey(itemsByTitle, getLastPlayedAt, 'descending');
  }
}

/** Returns the items whose title, artist, embedded name or path contain every word of `query`. */
export function searchItems(items: readonly LibraryItem[], query: string): readonly LibraryItem[] {
  const words = [...new Set(normalizeText(query).split(/\s+/))].filter(Boolean);
  // The longest word leaves the fewest items for the others to search.
  words.sort((first, second) => second.length - first.length);
  return words.reduce((matches, word) => matches.filter((item) => item.textKeys.search.includes(word)), items);
}
