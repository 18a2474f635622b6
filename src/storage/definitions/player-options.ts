import { z } from 'zod';

import { defineMigration, defineStore } from '../store-definition';
import { readVersion1IsLeftHanded } from './version-1-handedness';

export const SCROLL_SPEED_RANGE = { minimum: 0.5, maximum: 2 } as const;

const playerOptionsSchema = z.object({
  /** Mirrors the lanes, the pads, the Jam kit and the sticking of rudiments. */
  isLeftHanded: z.boolean(),
  /** Highway speed relative to the default. */
  scrollSpeed: z.number().min(SCROLL_SPEED_RANGE.minimum).max(SCROLL_SPEED_RANGE.maximum),
  acceptsAnyCymbal: z.boolean(),
  playsDoubleKick: z.boolean(),
  isKitControlEnabled: z.boolean(),
});

export type PlayerOptions = z.infer<typeof playerOptionsSchema>;

export const playerOptionsDefinition = defineStore({
  name: 'player-options',
  label: 'player settings',
  version: 2,
  schema: playerOptionsSchema,
  initialState: {
    isLeftHanded: false,
    scrollSpeed: 1,
    acceptsAnyCymbal: false,
    playsDoubleKick: false,
    isKitControlEnabled: true,
  },
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: playerOptionsSchema,
      migrateState: (options, readOtherState) => ({
        ...options,
        isLeftHanded: options.isLeftHanded || readVersion1IsLeftHanded(readOtherState),
      }),
    }),
  ],
});
