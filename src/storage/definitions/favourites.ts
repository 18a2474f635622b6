import { z } from 'zod';

import { LIBRARY_LIMITS } from '@/lib/library/library-item';

import { defineKeyedStore } from '../store-definition';

/** Has an entry for the storage key of each favourite file. */
export const favouritesDefinition = defineKeyedStore({
  name: 'favourites',
  label: 'favourites',
  version: 1,
  valueSchema: z.literal(true),
  maxEntryCount: LIBRARY_LIMITS.itemCount,
});
