import { z } from 'zod';

import { BUILT_IN_PROFILES, suggestProfile } from '@/lib/midi/built-in-profiles';
import type { DrumModuleProfile } from '@/lib/midi/drum-module-profile';
import { PAD_ZONES } from '@/lib/midi/pad-zones';
import { MAX_DATA_VALUE } from '@/lib/midi/parse-midi-messages';
import { MAX_RETRIGGER_MS } from '@/lib/midi/trigger-filters';
import { LANE_IDS } from '@/lib/score/lanes';
import { MIDI_TRANSPORTS, type MidiSource } from '@/services/midi/midi-input';
import { createPersistentStore } from '@/storage/persistent-store';

import { latencySchema } from '../settings-store';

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

type KnownKit = z.infer<typeof knownKitSchema>;

type KnownKits = z.infer<typeof knownKitsSchema>;

/** A known kit with its profile resolved. */
export type KitSetup = KnownKit & { profile: DrumModuleProfile };

/** The settings of every kit that has been connected, and the user's own profiles. */
export const useKnownKitsStore = createPersistentStore({
  name: 'kits',
  version: 1,
  schema: knownKitsSchema,
  initialState: { kits: [], customProfiles: [] },
});

export function findKitSetup({ kits, customProfiles }: KnownKits, kitName: string | null): KitSetup | null {
  const kit = kits.find(({ name }) => name === kitName);
  if (!kit) return null;
  const profile = [...customProfiles, ...BUILT_IN_PROFILES].find(({ id }) => id === kit.profileId);
  return { ...kit, profile: profile ?? suggestProfile(kit.name) };
}

/** Records a connection. A new kit starts with the profile that its name suggests. */
export function registerKit({ name, transport }: MidiSource): void {
  const connection = { transport, lastUsedAt: new Date().toISOString() };
  const { kits } = useKnownKitsStore.getState();
  if (kits.some((kit) => kit.name === name)) {
    updateKnownKit(name, connection);
    return;
  }
  const kit: KnownKit = {
    name,
    ...connection,
    profileId: suggestProfile(name).id,
    latencyMs: 0,
    triggerFilters: {},
    missingLanes: [],
    hasCheckedPads: false,
    isCalibrated: false,
  };
  useKnownKitsStore.setState({ kits: [...kits, kit] });
}

export function updateKnownKit(kitName: string, changes: Partial<Omit<KnownKit, 'name'>>): void {
  useKnownKitsStore.setState(({ kits }) => ({
    kits: kits.map((kit) => (kit.name === kitName ? { ...kit, ...changes } : kit)),
  }));
}
