/** The mean energy of a signal near -80 dBFS. */
const SILENCE_ENERGY = 1e-8;
/** An attack starts where the energy stays above this multiple of the energy before it. */
const ATTACK_ENERGY_RATIO = 2.2;
/** It must also stay above this share of its own mean, which ignores a codec's pre-echo. */
const ATTACK_ENERGY_SHARE = 0.15;

export type RiseWindow = {
  /** The level at an index is the sum of this many energies from it on. */
  levelCount: number;
  /** A level is compared with those that start up to this many indices earlier and do not overlap it. */
  historyCount: number;
};

export type AttackWindow = {
  /** The number of energies before the search range that give the background. */
  quietCount: number;
  /** The number of indices before the rise that are searched. */
  leadCount: number;
  /** The number of energies from the rise on that give the attack's mean. They are searched up to their peak. */
  loudCount: number;
};

/**
 * Returns by how many decibels each level exceeds the highest in its history, or 0. The first result is for index
 * `historyCount` of `energies`, and the last for the last complete level.
 */
export function measureRisesDb(energies: Float32Array, { levelCount, historyCount }: RiseWindow): Float32Array {
  const levels = new Float32Array(energies.length - levelCount + 1);
  const risesDb = new Float32Array(levels.length - historyCount);
  for (let index = 0; index < levels.length; index++) {
    let level = SILENCE_ENERGY;
    for (let offset = 0; offset < levelCount; offset++) level += energies[index + offset];
    levels[index] = level;
    if (index < historyCount) continue;
    let maxLevel = 0;
    for (let age = levelCount; age <= historyCount && maxLevel < level; age++) {
      if (levels[index - age] > maxLevel) maxLevel = levels[index - age];
    }
    if (level > maxLevel) risesDb[index - historyCount] = 10 * Math.log10(level / maxLevel);
  }
  return risesDb;
}

/**
 * Returns the start of an attack as an offset from its rise, which is at index `quietCount + leadCount` of `energies`:
 * the offset that best divides the search range into a quiet part and a loud part.
 */
export function findAttackOffset(energies: Float32Array, { quietCount, leadCount, loudCount }: AttackWindow): number {
  const riseIndex = quietCount + leadCount;
  const quietEnergy = getMeanEnergy(energies.subarray(0, quietCount));
  const loudEnergies = energies.subarray(riseIndex, riseIndex + loudCount);
  const loudEnergy = getMeanEnergy(loudEnergies);
  const peakOffset = loudEnergies.indexOf(Math.max(...loudEnergies));
  const threshold = Math.max(
    Math.min(ATTACK_ENERGY_RATIO * quietEnergy, Math.sqrt(quietEnergy * loudEnergy)),
    ATTACK_ENERGY_SHARE * loudEnergy,
  );
  let excess = 0;
  let minExcess = 0;
  let attackOffset = -leadCount;
  for (let offset = -leadCount; offset < peakOffset; offset++) {
    excess += Math.sqrt(energies[riseIndex + offset] / threshold) - 1;
    if (excess >= minExcess) continue;
    minExcess = excess;
    attackOffset = offset + 1;
  }
  return attackOffset;
}

function getMeanEnergy(energies: Float32Array): number {
  return energies.reduce((sum, energy) => sum + energy, 0) / energies.length;
}
