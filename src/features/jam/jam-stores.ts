import { z } from 'zod';

import { type JamLayout, jamLayoutSchema } from '@/lib/jam/jam-layout';
import { JAM_BPM_RANGE } from '@/lib/jam/tap-tempo';
import { createPersistentStore } from '@/storage/persistent-store';

const jamOptionsSchema = z.object({
  /** Selects the layout's `backingItemId` or `videoUrl`. The other one is kept for the next time. */
  backingSource: z.enum(['none', 'audio', 'video']),
  isTrackLooping: z.boolean(),
  trackVolume: z.number().min(0).max(1),
  bpm: z.int().min(JAM_BPM_RANGE.minimum).max(JAM_BPM_RANGE.maximum),
});

export const useJamLayoutStore = createPersistentStore({
  name: 'jam-layout',
  version: 1,
  schema: jamLayoutSchema,
  initialState: { id: 'standard', pads: [] },
});

export const useJamOptionsStore = createPersistentStore({
  name: 'jam-options',
  version: 1,
  schema: jamOptionsSchema,
  initialState: { backingSource: 'none', isTrackLooping: false, trackVolume: 0.8, bpm: 100 },
});

export function updateJamLayout(changes: Partial<JamLayout>): void {
  useJamLayoutStore.setState(changes);
}

export function updateJamOptions(changes: Partial<z.infer<typeof jamOptionsSchema>>): void {
  useJamOptionsStore.setState(changes);
}
