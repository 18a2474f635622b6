import { useCallback, useMemo } from 'react';

import { browseDirectory, type ListedDirectory } from '@/lib/library/browse-directory';
import type { LibraryItem } from '@/lib/library/library-item';
import { searchItems, sortItems } from '@/lib/library/query-items';
import { useSongProgressLookup } from '@/stores/progress/song-progress-store';

import { useFavouriteLookup } from './favourites-store';
import { useLibraryViewStore } from './library-view-store';

const MAX_RECENT_COUNT = 10;
/** A shorter list fits on the screen, so shortcuts into it would only repeat it. */
const MIN_COUNT_FOR_RECENT_ITEMS = 9;

export type ListEntry = LibraryItem | ListedDirectory;

type ListedItems = {
  entries: readonly ListEntry[];
  /** The open directory. It is the root unless the list is by directory. */
  directoryPath: string;
  /** Empty when the list needs no shortcuts. */
  recentItems: readonly LibraryItem[];
};

/** Applies the view's mode and sort order, then `query`, to `items`. A search covers a directory at any depth. */
export function useListedItems(items: readonly LibraryItem[], requestedPath: string, query: string): ListedItems {
  const { mode, sortOrder } = useLibraryViewStore();
  const isFavourite = useFavouriteLookup();
  const getProgress = useSongProgressLookup();
  const getLastPlayedAt = useCallback(
    (item: LibraryItem) => getProgress(item).at(0)?.lastPlayedAt ?? '',
    [getProgress],
  );
  const sortedItems = useMemo(() => sortItems(items, sortOrder, getLastPlayedAt), [items, sortOrder, getLastPlayedAt]);
  const modeItems = useMemo(
    () => (mode === 'favourites' ? sortedItems.filter(isFavourite) : sortedItems),
    [mode, sortedItems, isFavourite],
  );
  const contents = useMemo(
    () => (mode === 'directories' ? browseDirectory(sortedItems, requestedPath) : null),
    [mode, sortedItems, requestedPath],
  );
  const entries = useMemo(() => {
    if (contents && query.trim() === '') return [...contents.directories, ...contents.ownItems];
    return searchItems(contents?.allItems ?? modeItems, query);
  }, [contents, modeItems, query]);

  const recentItems = useMemo(() => {
    const playedItems = items.filter((item) => !item.parseError && getLastPlayedAt(item) !== '');
    return sortItems(playedItems, 'recentlyPlayed', getLastPlayedAt).slice(0, MAX_RECENT_COUNT);
  }, [items, getLastPlayedAt]);
  const isLongList = mode === 'all' && query === '' && items.length >= MIN_COUNT_FOR_RECENT_ITEMS;
  return {
    entries,
    directoryPath: contents?.path ?? '',
    recentItems: isLongList && sortOrder !== 'recentlyPlayed' ? recentItems : [],
  };
}
