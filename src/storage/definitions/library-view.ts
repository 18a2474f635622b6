import { z } from 'zod';

import { SORT_ORDERS } from '@/lib/library/query-items';

import { defineStore } from '../store-definition';

export const listedKindSchema = z.enum(['sheet', 'chart']);

/** The item kinds that have a segment. Jam lists the backing tracks. */
export type ListedKind = z.infer<typeof listedKindSchema>;

const libraryViewSchema = z.object({ kind: listedKindSchema, sortOrder: z.enum(SORT_ORDERS) });

export type LibraryView = z.infer<typeof libraryViewSchema>;

export const libraryViewDefinition = defineStore({
  name: 'library-view',
  label: 'Library settings',
  version: 1,
  schema: libraryViewSchema,
  initialState: { kind: 'sheet', sortOrder: 'title' },
});
