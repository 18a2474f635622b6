import { LANE_IDS, type LaneId, type LaneSubstitutions } from '../score/lanes';

/** The replacements for each pad, nearest first. */
const NEAREST_LANES: Record<LaneId, readonly LaneId[]> = {
  crash: ['ride', 'hihat'],
  hihat: ['ride', 'crash'],
  snare: ['tom1', 'tom2', 'tom3'],
  kick: ['tom3', 'tom2', 'tom1', 'snare'],
  tom1: ['tom2', 'tom3', 'snare'],
  tom2: ['tom1', 'tom3', 'snare'],
  tom3: ['tom2', 'tom1', 'snare'],
  ride: ['crash', 'hihat'],
};

/** Assigns each of `missingLanes` to the nearest lane that the kit has. */
export function getLaneSubstitutions(missingLanes: readonly LaneId[]): LaneSubstitutions {
  const substitutions: LaneSubstitutions = {};
  for (const lane of missingLanes) {
    const substitute = [...NEAREST_LANES[lane], ...LANE_IDS].find((candidate) => !missingLanes.includes(candidate));
    if (substitute) substitutions[lane] = substitute;
  }
  return substitutions;
}
