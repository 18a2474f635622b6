import { z } from 'zod';

import { SORT_ORDERS } from '@/lib/library/query-items';

import { defineMigration, defineStore } from '../store-definition';

export const listedKindSchema = z.enum(['sheet', 'chart']);

/** The item kinds that have a segment. Jam lists the backing tracks. */
export type ListedKind = z.infer<typeof listedKindSchema>;

const version1Schema = z.object({ kind: listedKindSchema, sortOrder: z.enum(SORT_ORDERS) });
const libraryViewSchema = version1Schema.extend({ mode: z.enum(['all', 'directories', 'favourites']) });

export type LibraryView = z.infer<typeof libraryViewSchema>;

export const libraryViewDefinition = defineStore({
  name: 'library-view',
  label: 'Library settings',
  version: 2,
  schema: libraryViewSchema,
  initialState: { kind: 'sheet', sortOrder: 'title', mode: 'all' },
  migrations: [
    defineMigration({ fromVersion: 1, schema: version1Schema, migrateState: (state) => ({ ...state, mode: 'all' }) }),
  ],
});
