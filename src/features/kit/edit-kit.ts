import { presentToast, presentUndoToast } from '@/components/ui/toast-store';
import { suggestProfile } from '@/lib/midi/built-in-profiles';
import { addProfileNote, copyProfile, type DrumModuleProfile, removeProfileNote } from '@/lib/midi/drum-module-profile';
import { formatPadTarget, type PadTarget } from '@/lib/midi/pad-zones';
import { writeLog } from '@/logging/logger';
import type { KnownKit } from '@/storage/definitions/kits';
import { findKnownKit, getKitProfile, saveKnownKit } from '@/stores/kits/known-kits-store';

type KitEdit = (kit: KnownKit) => KnownKit;

function editKit(kitName: string, edit: KitEdit): void {
  const kit = findKnownKit(kitName);
  if (kit) saveKnownKit(edit(kit));
}

function editKitWithUndo(kitName: string, message: string, edit: KitEdit): void {
  editKit(kitName, (kit) => {
    presentUndoToast(message, () => saveKnownKit(kit));
    return edit(kit);
  });
}

/** A pad check holds only for the profile that it was made with. */
function setProfile(kit: KnownKit, profileId: string): KnownKit {
  return profileId === kit.profileId ? kit : { ...kit, profileId, checkedLanes: [] };
}

function addCustomProfile(kit: KnownKit, source: DrumModuleProfile): KnownKit {
  const profile = copyProfile(source, kit.name, kit.customProfiles);
  const checkedLanes = source === getKitProfile(kit) ? kit.checkedLanes : [];
  return { ...kit, profileId: profile.id, customProfiles: [...kit.customProfiles, profile], checkedLanes };
}

/** Applies `edit` to the profile of `kit`. For a built-in profile, the kit first gets a custom copy. */
function editProfile(kit: KnownKit, edit: (profile: DrumModuleProfile) => DrumModuleProfile): KnownKit {
  const profile = getKitProfile(kit);
  if (profile.builtIn) return editProfile(addCustomProfile(kit, profile), edit);
  return { ...kit, customProfiles: kit.customProfiles.map((other) => (other === profile ? edit(profile) : other)) };
}

/** The lane that loses `note` needs a new check. */
function removeNote(kit: KnownKit, note: number): KnownKit {
  const checkedLanes = kit.checkedLanes.filter((lane) => lane !== getKitProfile(kit).mapping[note]);
  return { ...editProfile(kit, (profile) => removeProfileNote(profile, note)), checkedLanes };
}

/** The pedal alone does not show that the hi-hat pad works. */
function confirmPad(kit: KnownKit, { lane, zone }: PadTarget): KnownKit {
  if (zone === 'pedal') return kit;
  return {
    ...kit,
    checkedLanes: [...new Set([...kit.checkedLanes, lane])],
    missingLanes: kit.missingLanes.filter((other) => other !== lane),
  };
}

export function selectKitProfile(kitName: string, profileId: string): void {
  editKit(kitName, (kit) => setProfile(kit, profileId));
}

/** Selects a new custom copy of `source`, which defaults to the kit's current profile. */
export function createKitProfile(kitName: string, source?: DrumModuleProfile): void {
  editKit(kitName, (kit) => addCustomProfile(kit, source ?? getKitProfile(kit)));
}

export function renameKitProfile(kitName: string, name: string): void {
  editKit(kitName, (kit) => editProfile(kit, (profile) => ({ ...profile, name })));
}

/** The kit returns to its suggested profile. */
export function deleteKitProfile(kitName: string, { id, name }: DrumModuleProfile): void {
  editKitWithUndo(kitName, `${name} deleted`, (kit) => ({
    ...setProfile(kit, suggestProfile(kitName).id),
    customProfiles: kit.customProfiles.filter((profile) => profile.id !== id),
  }));
}

export function assignKitNote(kitName: string, note: number, target: PadTarget): void {
  writeLog('info', 'kit', `Assigned note=${note} lane=${target.lane} zone=${target.zone} device="${kitName}"`);
  editKit(kitName, (kit) => {
    const editedKit = editProfile(removeNote(kit, note), (profile) => addProfileNote(profile, note, target));
    return confirmPad(editedKit, target);
  });
  presentToast(`Note ${note} now plays ${formatPadTarget(target)}`);
}

export function removeKitNote(kitName: string, note: number): void {
  writeLog('info', 'kit', `Removed note=${note} device="${kitName}"`);
  editKitWithUndo(kitName, `Note ${note} removed`, (kit) => removeNote(kit, note));
}

export function confirmKitPad(kitName: string, target: PadTarget): void {
  editKit(kitName, (kit) => confirmPad(kit, target));
}

export function markKitPadMissing(kitName: string, { lane }: PadTarget): void {
  editKit(kitName, (kit) => ({
    ...kit,
    checkedLanes: kit.checkedLanes.filter((other) => other !== lane),
    missingLanes: [...new Set([...kit.missingLanes, lane])],
  }));
}

export function resetKitFilters(kitName: string): void {
  editKitWithUndo(kitName, 'Filters reset', (kit) => ({ ...kit, triggerFilters: {}, hihatClosedThreshold: null }));
}
