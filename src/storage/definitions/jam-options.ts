import { z } from 'zod';

import { JAM_BPM_RANGE } from '@/lib/jam/tap-tempo';

import { defineStore } from '../store-definition';

const jamOptionsSchema = z.object({
  /** Selects the layout's `backingItemId` or `videoUrl`. The other one is kept for the next time. */
  backingSource: z.enum(['none', 'audio', 'video']),
  isTrackLooping: z.boolean(),
  trackVolume: z.number().min(0).max(1),
  bpm: z.int().min(JAM_BPM_RANGE.minimum).max(JAM_BPM_RANGE.maximum),
});

export type JamOptions = z.infer<typeof jamOptionsSchema>;

export const jamOptionsDefinition = defineStore({
  name: 'jam-options',
  label: 'Jam settings',
  version: 1,
  schema: jamOptionsSchema,
  initialState: { backingSource: 'none', isTrackLooping: false, trackVolume: 0.8, bpm: 100 },
});
