import { BUILT_IN_PROFILES, suggestProfile } from '@/lib/midi/built-in-profiles';
import type { DrumModuleProfile } from '@/lib/midi/drum-module-profile';
import type { MidiSource } from '@/services/midi/midi-input';
import { kitsDefinition, type KitTiming, type KnownKit, type KnownKits } from '@/storage/definitions/kits';
import { getPersistentStore } from '@/storage/persistent-store';

const INITIAL_TIMING: KitTiming = { latencyMs: 0, isCalibrated: false };

type KitConnection = Pick<MidiSource, 'name' | 'transport'>;

/** A known kit on one transport. `profile` includes the kit's own `hihatClosedThreshold`. */
export type KitSetup = KnownKit & KitConnection & KitTiming & { profile: DrumModuleProfile };

/** The settings of every kit that has been connected and not forgotten. */
export const useKnownKitsStore = getPersistentStore(kitsDefinition);

export function findKnownKit(kitName: string): KnownKit | undefined {
  return useKnownKitsStore.getState().kits.find(({ name }) => name === kitName);
}

export function getKitProfile({ name, profileId, customProfiles }: KnownKit): DrumModuleProfile {
  return [...customProfiles, ...BUILT_IN_PROFILES].find(({ id }) => id === profileId) ?? suggestProfile(name);
}

export function findKitSetup({ kits }: KnownKits, connection: KitConnection): KitSetup | null {
  const kit = kits.find(({ name }) => name === connection.name);
  if (!kit) return null;
  const { transport } = connection;
  const profile = getKitProfile(kit);
  const hihatClosedThreshold = kit.hihatClosedThreshold ?? profile.hihatClosedThreshold;
  return {
    ...kit,
    ...(kit.timings[transport] ?? INITIAL_TIMING),
    transport,
    profile: { ...profile, hihatClosedThreshold },
  };
}

/** Records a connection. A new kit starts with the profile that its name suggests. */
export function registerKit({ name, transport }: KitConnection): void {
  const kit = findKnownKit(name);
  saveKnownKit({
    name,
    profileId: suggestProfile(name).id,
    customProfiles: [],
    triggerFilters: {},
    hihatClosedThreshold: null,
    missingLanes: [],
    checkedLanes: [],
    ...kit,
    lastUsedAt: new Date().toISOString(),
    isAutoConnectEnabled: true,
    timings: { [transport]: INITIAL_TIMING, ...kit?.timings },
  });
}

/** Replaces the kit that has the name of `kit`, or appends `kit`. */
export function saveKnownKit(kit: KnownKit): void {
  useKnownKitsStore.setState(({ kits }) => ({
    kits: findKnownKit(kit.name) ? kits.map((other) => (other.name === kit.name ? kit : other)) : [...kits, kit],
  }));
}

export function updateKnownKit(kitName: string, changes: Partial<Omit<KnownKit, 'name'>>): void {
  const kit = findKnownKit(kitName);
  if (kit) saveKnownKit({ ...kit, ...changes });
}

export function updateKitTiming({ name, transport }: KitConnection, changes: Partial<KitTiming>): void {
  const timings = findKnownKit(name)?.timings;
  const timing = { ...INITIAL_TIMING, ...timings?.[transport], ...changes };
  updateKnownKit(name, { timings: { ...timings, [transport]: timing } });
}

export function deleteKnownKit(kitName: string): void {
  useKnownKitsStore.setState(({ kits }) => ({ kits: kits.filter(({ name }) => name !== kitName) }));
}
