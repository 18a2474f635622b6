import { BUILT_IN_PROFILES, suggestProfile } from '@/lib/midi/built-in-profiles';
import type { DrumModuleProfile } from '@/lib/midi/drum-module-profile';
import { type MidiSource } from '@/services/midi/midi-input';
import { kitsDefinition, type KnownKit, type KnownKits } from '@/storage/definitions/kits';
import { getPersistentStore } from '@/storage/persistent-store';

/** A known kit with its profile resolved. */
export type KitSetup = KnownKit & { profile: DrumModuleProfile };

/** The settings of every kit that has been connected, and the user's own profiles. */
export const useKnownKitsStore = getPersistentStore(kitsDefinition);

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
