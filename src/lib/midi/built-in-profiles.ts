import type { DrumModuleProfile } from './drum-module-profile';
import { DRUM_MODULES, type DrumModule } from './drum-modules';
import { PAD_ZONES } from './pad-zones';
import { LANE_IDS } from '../score/lanes';

const DEFAULT_CLOSED_THRESHOLD = 90;

function buildProfile({
  id,
  name,
  notes,
  hihatClosedThreshold = DEFAULT_CLOSED_THRESHOLD,
}: DrumModule): DrumModuleProfile {
  const profile: DrumModuleProfile = { id, name, builtIn: true, mapping: {}, zones: {}, hihatClosedThreshold };
  for (const lane of LANE_IDS) {
    for (const zone of PAD_ZONES) {
      for (const note of notes[lane][zone] ?? []) {
        profile.mapping[note] = lane;
        profile.zones[note] = zone;
      }
    }
  }
  return profile;
}

export const BUILT_IN_PROFILES: readonly DrumModuleProfile[] = DRUM_MODULES.map(buildProfile);

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Returns the profile with the longest name hint in `deviceName`, or General MIDI. */
export function suggestProfile(deviceName: string): DrumModuleProfile {
  const normalizedName = normalizeName(deviceName);
  const matchLengths = DRUM_MODULES.map(({ nameHints }) => {
    const matches = nameHints.map(normalizeName).filter((hint) => normalizedName.includes(hint));
    return Math.max(0, ...matches.map((hint) => hint.length));
  });
  return BUILT_IN_PROFILES[matchLengths.indexOf(Math.max(...matchLengths))];
}
