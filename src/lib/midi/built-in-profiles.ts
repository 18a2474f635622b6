import type { DrumModuleProfile } from './drum-module-profile';
import { ADAPTER_NAME_PATTERN, DRUM_MAKERS, DRUM_MODULES, type DrumMaker, type DrumModule } from './drum-modules';
import { PAD_ZONES } from './pad-zones';
import { LANE_IDS } from '../score/lanes';

const DEFAULT_CLOSED_THRESHOLD = 90;

/** A note that `notes` lacks keeps its assignment in `base`. */
function buildProfile(
  { id, name, notes, hihatClosedThreshold = DEFAULT_CLOSED_THRESHOLD }: DrumModule | DrumMaker,
  base?: DrumModuleProfile,
): DrumModuleProfile {
  const assignments = { mapping: { ...base?.mapping }, zones: { ...base?.zones } };
  const profile: DrumModuleProfile = { id, name, builtIn: true, ...assignments, hihatClosedThreshold };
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

const MODEL_PROFILES = DRUM_MODULES.map((drumModule) => buildProfile(drumModule));

/** General MIDI. */
export const FALLBACK_PROFILE = MODEL_PROFILES[0];

const MAKER_PROFILES = DRUM_MAKERS.map((maker) => buildProfile(maker, FALLBACK_PROFILE));

export const BUILT_IN_PROFILES: readonly DrumModuleProfile[] = [...MODEL_PROFILES, ...MAKER_PROFILES];

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Returns the profile with the longest name hint in `deviceName`, else its maker's, else General MIDI. */
export function suggestProfile(deviceName: string): DrumModuleProfile {
  const normalizedName = normalizeName(deviceName);
  const matchLengths = DRUM_MODULES.map(({ nameHints }) => {
    const matches = nameHints.map(normalizeName).filter((hint) => normalizedName.includes(hint));
    return Math.max(0, ...matches.map((hint) => hint.length));
  });
  const maxMatchLength = Math.max(...matchLengths);
  if (maxMatchLength > 0) return MODEL_PROFILES[matchLengths.indexOf(maxMatchLength)];
  if (ADAPTER_NAME_PATTERN.test(deviceName)) return FALLBACK_PROFILE;
  return MAKER_PROFILES.find((_, index) => DRUM_MAKERS[index].namePattern.test(deviceName)) ?? FALLBACK_PROFILE;
}
