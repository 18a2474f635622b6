import { z } from 'zod';

import { SORT_ORDERS } from '@/lib/library/query-items';
import { createPersistentStore } from '@/storage/persistent-store';

export const listedKindSchema = z.enum(['sheet', 'chart']);

/** The item kinds that have a segment. Jam lists the backing tracks. */
export type ListedKind = z.infer<typeof listedKindSchema>;

const libraryViewSchema = z.object({ kind: listedKindSchema, sortOrder: z.enum(SORT_ORDERS) });

export const useLibraryViewStore = createPersistentStore({
  name: 'library-view',
  version: 1,
  schema: libraryViewSchema,
  initialState: { kind: 'sheet', sortOrder: 'title' },
});

export function updateLibraryView(changes: Partial<z.infer<typeof libraryViewSchema>>): void {
  useLibraryViewStore.setState(changes);
}
