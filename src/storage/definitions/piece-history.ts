import { pieceHistorySchema } from '@/lib/progress/piece-history';

import { defineKeyedStore } from '../store-definition';

/** Keyed by `getPieceKey`. */
export const pieceHistoryDefinition = defineKeyedStore({
  name: 'piece-history',
  label: 'results by date',
  version: 1,
  valueSchema: pieceHistorySchema,
  maxEntryCount: 200,
  entriesPerShard: 20,
});
