import { z } from 'zod';

import { type PartPassages, partPassagesSchema } from '@/lib/passages/passage-progress';

import { defineKeyedStore } from '../store-definition';

/** Keyed by storage key. Each list has one entry per practised part, the most recently played first. */
export const passageProgressDefinition = defineKeyedStore<readonly PartPassages[]>({
  name: 'passage-progress',
  label: 'passage tempos',
  version: 1,
  valueSchema: z.array(partPassagesSchema),
  maxEntryCount: 1000,
  // A part can have 300 passages, and a shard of such files must fit one record.
  entriesPerShard: 8,
});
