import { presentToast } from '@/components/ui/toast-store';
import { suggestProfile } from '@/lib/midi/built-in-profiles';
import { addProfileNote, type DrumModuleProfile, removeProfileNote } from '@/lib/midi/drum-module-profile';
import { formatPadTarget, type PadTarget } from '@/lib/midi/pad-zones';
import { writeLog } from '@/logging/logger';
import { findKitSetup, updateKnownKit, useKnownKitsStore } from '@/stores/kits/known-kits-store';

function createCustomCopy(profile: DrumModuleProfile, customProfiles: readonly DrumModuleProfile[]): DrumModuleProfile {
  const usedIds = customProfiles.map(({ id }) => id);
  let number = 1;
  while (usedIds.includes(`custom-${number}`)) number++;
  return { ...profile, id: `custom-${number}`, name: number === 1 ? 'Custom' : `Custom ${number}`, builtIn: false };
}

/** Applies `edit` to the kit's profile. For a built-in profile, the kit first gets a custom copy. */
function editKitProfile(kitName: string, edit: (profile: DrumModuleProfile) => DrumModuleProfile): void {
  const knownKits = useKnownKitsStore.getState();
  const { customProfiles } = knownKits;
  const profile = findKitSetup(knownKits, kitName)?.profile;
  if (!profile) return;
  const edited = edit(profile.builtIn ? createCustomCopy(profile, customProfiles) : profile);
  useKnownKitsStore.setState({
    customProfiles: profile.builtIn
      ? [...customProfiles, edited]
      : customProfiles.map((other) => (other === profile ? edited : other)),
  });
  updateKnownKit(kitName, { profileId: edited.id });
}

export function customizeKitProfile(kitName: string): void {
  editKitProfile(kitName, (profile) => profile);
}

export function assignKitNote(kitName: string, note: number, target: PadTarget): void {
  writeLog('info', 'kit', `Assigned note=${note} lane=${target.lane} zone=${target.zone} device="${kitName}"`);
  editKitProfile(kitName, (profile) => addProfileNote(profile, note, target));
  presentToast(`Note ${note} now plays ${formatPadTarget(target)}`);
}

export function removeKitNote(kitName: string, note: number): void {
  writeLog('info', 'kit', `Removed note=${note} device="${kitName}"`);
  editKitProfile(kitName, (profile) => removeProfileNote(profile, note));
  presentToast(`Note ${note} removed`);
}

export function setHihatClosedThreshold(kitName: string, hihatClosedThreshold: number): void {
  editKitProfile(kitName, (profile) => ({ ...profile, hihatClosedThreshold }));
}

/** The kits that use the profile return to their suggested one. */
export function deleteCustomProfile(profileId: string): void {
  useKnownKitsStore.setState(({ kits, customProfiles }) => ({
    kits: kits.map((kit) => (kit.profileId === profileId ? { ...kit, profileId: suggestProfile(kit.name).id } : kit)),
    customProfiles: customProfiles.filter(({ id }) => id !== profileId),
  }));
}
