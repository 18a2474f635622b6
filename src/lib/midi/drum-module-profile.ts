import { LANE_ZONES, type PadTarget, type PadZone } from './pad-zones';
import type { LaneId } from '../score/lanes';

export type DrumModuleProfile = {
  id: string;
  name: string;
  builtIn: boolean;
  /** Lane by note number. */
  mapping: Partial<Record<number, LaneId>>;
  /** Zone by note number. A mapped note without an entry is its lane's main zone. */
  zones: Partial<Record<number, PadZone>>;
  /** The hi-hat is closed when controller 4 is at least this value. */
  hihatClosedThreshold: number;
};

export function findPadTarget({ mapping, zones }: DrumModuleProfile, note: number): PadTarget | null {
  const lane = mapping[note];
  return lane ? { lane, zone: zones[note] ?? LANE_ZONES[lane][0] } : null;
}

/** Returns the notes of `lane` in ascending order. */
export function getLaneNotes(profile: DrumModuleProfile, lane: LaneId): { note: number; zone: PadZone }[] {
  return Object.keys(profile.mapping)
    .map(Number)
    .flatMap((note) => {
      const target = findPadTarget(profile, note);
      return target?.lane === lane ? [{ note, zone: target.zone }] : [];
    });
}

/** Returns `profile` with `note` assigned to `target`. The lane keeps its other notes. */
export function addProfileNote(profile: DrumModuleProfile, note: number, target: PadTarget): DrumModuleProfile {
  return {
    ...profile,
    mapping: { ...profile.mapping, [note]: target.lane },
    zones: { ...profile.zones, [note]: target.zone },
  };
}

export function removeProfileNote(profile: DrumModuleProfile, note: number): DrumModuleProfile {
  const mapping = { ...profile.mapping };
  const zones = { ...profile.zones };
  delete mapping[note];
  delete zones[note];
  return { ...profile, mapping, zones };
}

/** Returns an editable copy of `source`, named after `kitName`, whose ID is not in `existingProfiles`. */
export function copyProfile(
  source: DrumModuleProfile,
  kitName: string,
  existingProfiles: readonly DrumModuleProfile[],
): DrumModuleProfile {
  let number = 1;
  while (existingProfiles.some(({ id }) => id === `custom-${number}`)) number++;
  const suffix = number === 1 ? '' : ` (${number})`;
  return { ...source, id: `custom-${number}`, name: `Custom ${kitName}${suffix}`, builtIn: false };
}
