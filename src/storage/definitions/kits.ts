import { z } from 'zod';

import { FALLBACK_PROFILE, suggestProfile } from '@/lib/midi/built-in-profiles';
import { PAD_ZONES } from '@/lib/midi/pad-zones';
import { MAX_DATA_VALUE } from '@/lib/midi/parse-midi-messages';
import { MAX_RETRIGGER_MS } from '@/lib/midi/trigger-filters';
import { LANE_IDS } from '@/lib/score/lanes';
import { MIDI_TRANSPORTS } from '@/services/midi/midi-input';

import { latencySchema } from './settings';
import { defineMigration, defineStore } from '../store-definition';

const laneSchema = z.enum(LANE_IDS);
const dataValueSchema = z.int().min(0).max(MAX_DATA_VALUE);

const customProfileSchema = z.object({
  id: z.string(),
  name: z.string(),
  builtIn: z.boolean(),
  mapping: z.record(dataValueSchema, laneSchema.optional()),
  zones: z.record(dataValueSchema, z.enum(PAD_ZONES).optional()),
  hihatClosedThreshold: dataValueSchema,
});

/** `isCalibrated` is set by a measurement only, not by a manual change of `latencyMs`. */
const kitTimingSchema = z.object({ latencyMs: latencySchema, isCalibrated: z.boolean() });

const knownKitSchema = z.object({
  /** Identifies the kit, because a device ID can change at each connection. */
  name: z.string(),
  lastUsedAt: z.iso.datetime(),
  /** False from the user's Disconnect until their next Connect. */
  isAutoConnectEnabled: z.boolean(),
  /** Has an entry for each transport on which the kit has connected. */
  timings: z.partialRecord(z.enum(MIDI_TRANSPORTS), kitTimingSchema),
  /** The ID of a built-in profile or of one of `customProfiles`. */
  profileId: z.string(),
  customProfiles: z.array(customProfileSchema),
  triggerFilters: z.partialRecord(
    laneSchema,
    z.object({ minVelocity: dataValueSchema, retriggerMs: z.int().min(0).max(MAX_RETRIGGER_MS) }),
  ),
  /** Overrides the profile's threshold unless it is null. */
  hihatClosedThreshold: dataValueSchema.nullable(),
  missingLanes: z.array(laneSchema),
  /** The lanes whose pad was struck, in the pad check or Learn, under the current profile. */
  checkedLanes: z.array(laneSchema),
});

export type KitTiming = z.infer<typeof kitTimingSchema>;
export type KnownKit = z.infer<typeof knownKitSchema>;
export type KnownKits = { kits: KnownKit[] };

const version1Schema = z.object({
  kits: z.array(
    knownKitSchema
      .pick({ name: true, lastUsedAt: true, profileId: true, triggerFilters: true, missingLanes: true })
      .extend({ ...kitTimingSchema.shape, transport: z.enum(MIDI_TRANSPORTS), hasCheckedPads: z.boolean() }),
  ),
  customProfiles: knownKitSchema.shape.customProfiles,
});

/**
 * Converts version 1, in which all kits shared `customProfiles` and a kit had one latency. Each kit gets a copy of
 * the profile that it uses, and the first kit also gets the unused ones.
 */
function migrateVersion1({ kits, customProfiles }: z.infer<typeof version1Schema>): KnownKits {
  const unusedProfiles = customProfiles.filter(({ id }) => kits.every(({ profileId }) => profileId !== id));
  return {
    kits: kits.map(({ transport, latencyMs, isCalibrated, hasCheckedPads, ...kit }, kitIndex) => {
      const suggestedProfile = suggestProfile(kit.name);
      const defaultThreshold = suggestedProfile.hihatClosedThreshold;
      const ownProfile = customProfiles.find(({ id }) => id === kit.profileId);
      const threshold = ownProfile?.hihatClosedThreshold ?? defaultThreshold;
      // Version 1 had no maker profiles, so an unknown model was given the fallback.
      const hasUncheckedFallback = kit.profileId === FALLBACK_PROFILE.id && !hasCheckedPads;
      return {
        ...kit,
        isAutoConnectEnabled: true,
        timings: { [transport]: { latencyMs, isCalibrated } },
        profileId: hasUncheckedFallback ? suggestedProfile.id : kit.profileId,
        customProfiles: [
          ...(ownProfile ? [{ ...ownProfile, hihatClosedThreshold: defaultThreshold }] : []),
          ...(kitIndex === 0 ? unusedProfiles : []),
        ],
        hihatClosedThreshold: threshold === defaultThreshold ? null : threshold,
        checkedLanes: hasCheckedPads ? LANE_IDS.filter((lane) => !kit.missingLanes.includes(lane)) : [],
      };
    }),
  };
}

export const kitsDefinition = defineStore({
  name: 'kits',
  label: 'kits',
  version: 2,
  schema: z.object({ kits: z.array(knownKitSchema) }),
  initialState: { kits: [] },
  migrations: [defineMigration({ fromVersion: 1, schema: version1Schema, migrateState: migrateVersion1 })],
});
