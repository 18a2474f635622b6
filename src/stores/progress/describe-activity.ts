import { useCallback } from 'react';

import { findLessonTitle } from '@/lib/lessons/lessons';
import type { LibraryItem } from '@/lib/library/library-item';
import type { ActivityReference, FileReference } from '@/lib/progress/activity';
import { RUDIMENTS } from '@/lib/rudiments/rudiments';

import { useLibraryStore } from '../library/library-store';
import { getStorageKey, useStorageKeysStore } from '../library/storage-keys-store';

/** `path` is the route that reopens the activity. */
export type ActivityDescription = { title: string; path: string };

type Library = { items: readonly LibraryItem[]; getKey: (item: LibraryItem) => string };
type FileLookup = (reference: FileReference) => LibraryItem | undefined;

function findFile({ items, getKey }: Library, { itemId, storageKey }: FileReference): LibraryItem | undefined {
  if (storageKey === null) return items.find((item) => item.id === itemId);
  // Identical copies share a key, and another file can have taken the path.
  const hasKey = (item: LibraryItem): boolean => getKey(item) === storageKey;
  return items.find((item) => item.id === itemId && hasKey(item)) ?? items.find(hasKey);
}

function describeActivity(reference: ActivityReference, lookUpFile: FileLookup): ActivityDescription | null {
  switch (reference.kind) {
    case 'lesson': {
      const title = findLessonTitle(reference.lessonId);
      return title === undefined ? null : { title, path: `/play/lesson/${reference.lessonId}` };
    }
    case 'drill':
      return { title: 'Reading drill', path: '/play/drill' };
    case 'rudiment': {
      const rudiment = RUDIMENTS.find(({ id }) => id === reference.rudimentId);
      return rudiment ? { title: rudiment.name, path: `/play/rudiment/${rudiment.id}` } : null;
    }
    case 'sheet':
    case 'song': {
      const item = lookUpFile(reference);
      if (!item || item.parseError) return null;
      return { title: item.title, path: reference.kind === 'song' ? `/song/${item.id}` : `/play/sheet/${item.id}` };
    }
    case 'jam':
      return { title: 'Jam', path: '/play/jam' };
  }
}

/** Returns a look-up of the current library item of a reference. Its identity changes when the library does. */
export function useFileLookup(): FileLookup {
  const items = useLibraryStore((state) => state.items);
  const keys = useStorageKeysStore();
  return useCallback(
    (reference) => findFile({ items, getKey: (item) => getStorageKey(item, keys) }, reference),
    [items, keys],
  );
}

/**
 * Returns a look-up of an activity's current title and route, which gives null for one that cannot be opened now.
 * Its identity changes when the library does.
 */
export function useActivityLookup(): (reference: ActivityReference) => ActivityDescription | null {
  const lookUpFile = useFileLookup();
  return useCallback((reference) => describeActivity(reference, lookUpFile), [lookUpFile]);
}
