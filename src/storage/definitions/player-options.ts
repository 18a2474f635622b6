import { z } from 'zod';

import { defineMigration, defineStore } from '../store-definition';
import { readVersion1IsLeftHanded } from './version-1-handedness';

export const SCROLL_SPEED_RANGE = { minimum: 0.5, maximum: 2 } as const;

const version1Schema = z.object({
  /** Mirrors the lanes, the pads, the Jam kit and the sticking of rudiments. */
  isLeftHanded: z.boolean(),
  /** Highway speed relative to the default. */
  scrollSpeed: z.number().min(SCROLL_SPEED_RANGE.minimum).max(SCROLL_SPEED_RANGE.maximum),
  acceptsAnyCymbal: z.boolean(),
  playsDoubleKick: z.boolean(),
  isKitControlEnabled: z.boolean(),
});

const playerOptionsSchema = version1Schema.extend({
  /** The game's four lanes for thumbs. It applies without a kit. */
  hasWideLanes: z.boolean(),
  isKickAutomatic: z.boolean(),
  /** Draws the kick across the highway. It applies with a kit. */
  showsKickBar: z.boolean(),
  /** The user has changed `hasWideLanes` or `isKickAutomatic`, so Song Setup no longer suggests them. */
  hasChosenLanes: z.boolean(),
});

const DEFAULT_LANE_OPTIONS = {
  hasWideLanes: false,
  isKickAutomatic: false,
  showsKickBar: false,
  hasChosenLanes: false,
};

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
    ...DEFAULT_LANE_OPTIONS,
  },
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: version1Schema,
      migrateState: (options, readOtherState) => ({
        ...options,
        ...DEFAULT_LANE_OPTIONS,
        isLeftHanded: options.isLeftHanded || readVersion1IsLeftHanded(readOtherState),
      }),
    }),
  ],
});
