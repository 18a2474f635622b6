import { z } from 'zod';

import type { DrumModuleProfile } from '@/lib/midi/drum-module-profile';
import { PAD_ZONES } from '@/lib/midi/pad-zones';
import { MAX_DATA_VALUE } from '@/lib/midi/parse-midi-messages';
import { MAX_RETRIGGER_MS } from '@/lib/midi/trigger-filters';
import { LANE_IDS } from '@/lib/score/lanes';
import { MIDI_TRANSPORTS } from '@/services/midi/midi-input';

import { latencySchema } from './settings';
import { defineStore } from '../store-definition';

const laneSchema = z.enum(LANE_IDS);
const dataValueSchema = z.int().min(0).max(MAX_DATA_VALUE);

const profileSchema: z.ZodType<DrumModuleProfile> = z.object({
  id: z.string(),
  name: z.string(),
  builtIn: z.literal(false),
  mapping: z.record(dataValueSchema, laneSchema),
  zones: z.record(dataValueSchema, z.enum(PAD_ZONES)),
  hihatClosedThreshold: dataValueSchema,
});

const knownKitSchema = z.object({
  /** Identifies the kit, because a device ID can change at each connection. */
  name: z.string(),
  transport: z.enum(MIDI_TRANSPORTS),
  lastUsedAt: z.iso.datetime(),
  profileId: z.string(),
  latencyMs: latencySchema,
  triggerFilters: z.partialRecord(
    laneSchema,
    z.object({ minVelocity: dataValueSchema, retriggerMs: z.int().min(0).max(MAX_RETRIGGER_MS) }),
  ),
  missingLanes: z.array(laneSchema),
  hasCheckedPads: z.boolean(),
  isCalibrated: z.boolean(),
});

const knownKitsSchema = z.object({ kits: z.array(knownKitSchema), customProfiles: z.array(profileSchema) });

export type KnownKit = z.infer<typeof knownKitSchema>;

export type KnownKits = z.infer<typeof knownKitsSchema>;

export const kitsDefinition = defineStore({
  name: 'kits',
  label: 'kits',
  version: 1,
  schema: knownKitsSchema,
  initialState: { kits: [], customProfiles: [] },
});
