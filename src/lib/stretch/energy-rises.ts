/** Rises are sought in the energies of consecutive hops of this length. */
export const HOP_MS = 2;
/** The level at a hop is the energy of this many hops from it on. */
export const LEVEL_HOP_COUNT = 3;
/** A level is compared with the highest one of this many earlier hops, which span the period of a low bass note. */
export const HISTORY_HOP_COUNT = 18;
/** The rise in energy that counts as an onset. */
export const MIN_RISE_RATIO = 2.2;
/** A rise is sharp when its level is this many times the one just before it. */
const SHARP_RISE_RATIO = 12;
/** The mean energy of a signal near -80 dBFS. */
const SILENCE_ENERGY = 1e-8;
/** An attack starts where the energy stays above this share of its mean, which ignores a codec's pre-echo. */
const ATTACK_ENERGY_SHARE = 0.2;

/**
 * Returns the hops in `[startHop, endHop)` whose level exceeds all in their history, which `energies` must cover. A
 * sharp rise needs to exceed only the latest `sharpHistoryHopCount` of them.
 */
export function findRiseHops(
  energies: Float32Array,
  startHop: number,
  endHop: number,
  sharpHistoryHopCount = HISTORY_HOP_COUNT,
): number[] {
  const levels = new Float32Array(endHop);
  const riseHops: number[] = [];
  for (let hop = startHop - HISTORY_HOP_COUNT; hop < endHop; hop++) {
    const level = energies[hop] + energies[hop + 1] + energies[hop + 2];
    levels[hop] = level;
    if (hop < startHop) continue;
    const maxEarlierLevel = level / MIN_RISE_RATIO - SILENCE_ENERGY;
    let age = LEVEL_HOP_COUNT;
    while (age <= HISTORY_HOP_COUNT && levels[hop - age] < maxEarlierLevel) age++;
    if (age <= sharpHistoryHopCount) continue;
    const isSharp = level > SHARP_RISE_RATIO * levels[hop - LEVEL_HOP_COUNT];
    if (isSharp || age > HISTORY_HOP_COUNT) riseHops.push(hop);
  }
  return riseHops;
}

/** Returns the index that best divides `energies` into a quiet part and a loud part. The first `quietCount` are quiet. */
export function findAttackIndex(energies: Float32Array, quietCount: number): number {
  const quietEnergy = getMeanEnergy(energies.subarray(0, quietCount));
  const loudEnergy = getMeanEnergy(energies.subarray(quietCount));
  const threshold = Math.max(Math.sqrt(quietEnergy * loudEnergy), ATTACK_ENERGY_SHARE * loudEnergy);
  let excess = 0;
  let minExcess = 0;
  let attackIndex = 0;
  for (let index = 0; index < energies.length; index++) {
    excess += Math.sqrt(energies[index] / threshold) - 1;
    if (excess >= minExcess) continue;
    minExcess = excess;
    attackIndex = index + 1;
  }
  return attackIndex;
}

export function getMeanEnergy(energies: Float32Array): number {
  return energies.reduce((sum, energy) => sum + energy, 0) / energies.length;
}
