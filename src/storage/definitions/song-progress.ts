import { z } from 'zod';

import { LIBRARY_LIMITS } from '@/lib/library/library-item';
import { mergeFileProgress, type SongProgress, songProgressSchema } from '@/lib/progress/song-progress';

import { defineKeyedStore, defineMigration } from '../store-definition';

const songProgressV1Schema = songProgressSchema.omit({
  duplicateIndex: true,
  variants: true,
  bestScoreAccuracy: true,
  lastRunNumber: true,
});

/** The entry goes to the first part with its name, played without double kick, which was the default. */
function migrateProgress(progress: z.infer<typeof songProgressV1Schema>): SongProgress {
  const isFromOneRun = progress.bestScore > 0 && progress.playCount === 1;
  const bestScoreAccuracy = isFromOneRun ? progress.bestAccuracy : null;
  return { ...progress, duplicateIndex: 0, variants: [], bestScoreAccuracy, lastRunNumber: 0 };
}

/** Keyed by storage key. Each list has one entry per played part, the most recently played first. */
export const songProgressDefinition = defineKeyedStore<readonly SongProgress[]>({
  name: 'song-progress',
  label: 'best scores',
  version: 2,
  valueSchema: z.array(songProgressSchema),
  maxEntryCount: LIBRARY_LIMITS.itemCount,
  mergeValues: mergeFileProgress,
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: z.object({ progressByStorageKey: z.record(z.string(), z.array(songProgressV1Schema)) }),
      migrateState: ({ progressByStorageKey }) =>
        Object.entries(progressByStorageKey).map(([key, entries]) => ({ key, value: entries.map(migrateProgress) })),
    }),
  ],
});
