import { z } from 'zod';

import { createPersistentStore } from '@/storage/persistent-store';

export const SCROLL_SPEED_RANGE = { minimum: 0.5, maximum: 2 } as const;

const playerOptionsSchema = z.object({
  /** Mirrors the lanes and the pads. */
  isLeftHanded: z.boolean(),
  /** Highway speed relative to the default. */
  scrollSpeed: z.number().min(SCROLL_SPEED_RANGE.minimum).max(SCROLL_SPEED_RANGE.maximum),
  acceptsAnyCymbal: z.boolean(),
  playsDoubleKick: z.boolean(),
  isKitControlEnabled: z.boolean(),
});

type PlayerOptions = z.infer<typeof playerOptionsSchema>;

/** Preferences that apply in every player. */
export const usePlayerOptionsStore = createPersistentStore({
  name: 'player-options',
  version: 1,
  schema: playerOptionsSchema,
  initialState: {
    isLeftHanded: false,
    scrollSpeed: 1,
    acceptsAnyCymbal: false,
    playsDoubleKick: false,
    isKitControlEnabled: true,
  },
});

export function updatePlayerOptions(changes: Partial<PlayerOptions>): void {
  usePlayerOptionsStore.setState(changes);
}
