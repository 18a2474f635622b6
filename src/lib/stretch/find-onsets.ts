import { convertMsToFrames, type PcmSource } from '../audio/pcm-source';

/** Hits that are closer than this, such as a tight flam, are one onset. */
export const MIN_ONSET_GAP_MS = 25;

const HOP_MS = 2;
/** The level at a hop is the energy of this many hops from it on. */
const LEVEL_HOP_COUNT = 3;
/** A level is compared with the highest one of this many earlier hops, which span the period of a low bass note. */
const HISTORY_HOP_COUNT = 18;
/** The rise in energy that counts as an onset. */
const MIN_RISE_RATIO = 2.2;
/** The mean energy of a signal near -80 dBFS. */
const SILENCE_ENERGY = 1e-8;

/** The time after a rise in which its exact start is sought, and the resolution of that search. */
const ATTACK_MS = 12;
const ATTACK_HOP_MS = 0.25;
/** An attack starts where the energy stays above this share of its mean, which ignores a codec's pre-echo. */
const ATTACK_ENERGY_SHARE = 0.1;

/** The second difference over `spacingMs` is the band's filter. It is evaluated once per `strideMs`. */
type Band = { spacingMs: number; strideMs: number };

/** Cymbals and stick noise; drum bodies; kick and bass. An earlier band locates an onset more exactly. */
const BANDS: readonly Band[] = [
  { spacingMs: 0.02, strideMs: 1 / 6 },
  { spacingMs: 1 / 3, strideMs: 1 / 3 },
  { spacingMs: 2, strideMs: 1 / 2 },
];

/**
 * Returns the frames in `[startFrame, endFrame)` at which a hit or note starts, in ascending order. It reads about
 * 100 ms beyond both ends, so consecutive ranges give the onsets of their union.
 */
export function findOnsets(source: PcmSource, startFrame: number, endFrame: number): number[] {
  const gapFrameCount = convertMsToFrames(source, MIN_ONSET_GAP_MS);
  const marginFrameCount = gapFrameCount + convertMsToFrames(source, ATTACK_MS);
  const onsets: number[] = [];
  for (const band of BANDS) {
    const isNew = (frame: number): boolean => onsets.every((onset) => Math.abs(onset - frame) >= gapFrameCount);
    for (const riseFrame of findRises(source, band, startFrame - marginFrameCount, endFrame + marginFrameCount)) {
      if (!isNew(riseFrame) || !isRiseConfirmed(source, band, riseFrame)) continue;
      const onset = findAttackStart(source, band, riseFrame);
      if (isNew(onset)) onsets.push(onset);
    }
  }
  return onsets.filter((onset) => onset >= startFrame && onset < endFrame).sort((first, second) => first - second);
}

/** Returns the first frame of each hop whose level exceeds all recent ones. Hops lie on a grid from frame 0. */
function findRises(source: PcmSource, band: Band, startFrame: number, endFrame: number): number[] {
  const hopFrameCount = convertMsToFrames(source, HOP_MS);
  const firstFrame = (Math.floor(startFrame / hopFrameCount) - HISTORY_HOP_COUNT) * hopFrameCount;
  const hopCount = Math.ceil((endFrame - firstFrame) / hopFrameCount);
  const levels = measureEnergies(source, band, firstFrame, hopFrameCount, hopCount + LEVEL_HOP_COUNT);
  const riseFrames: number[] = [];
  for (let hop = 0; hop < hopCount; hop++) {
    levels[hop] += levels[hop + 1] + levels[hop + 2];
    if (hop < HISTORY_HOP_COUNT) continue;
    const maxEarlierLevel = levels[hop] / MIN_RISE_RATIO - SILENCE_ENERGY;
    let age = LEVEL_HOP_COUNT;
    while (age <= HISTORY_HOP_COUNT && levels[hop - age] < maxEarlierLevel) age++;
    if (age > HISTORY_HOP_COUNT) riseFrames.push(firstFrame + hop * hopFrameCount);
  }
  return riseFrames;
}

/** A stride above the band's spacing meets the edges of a buzzy tone only at times, so its rise is measured again. */
function isRiseConfirmed(source: PcmSource, band: Band, riseFrame: number): boolean {
  if (band.strideMs <= band.spacingMs) return true;
  const levelFrameCount = convertMsToFrames(source, HOP_MS * LEVEL_HOP_COUNT);
  const historyCount = HISTORY_HOP_COUNT / LEVEL_HOP_COUNT - 2;
  const denseBand = { ...band, strideMs: 2 * band.spacingMs };
  const firstFrame = riseFrame - historyCount * levelFrameCount;
  const levels = measureEnergies(source, denseBand, firstFrame, levelFrameCount, historyCount + 1);
  return levels.subarray(0, historyCount).every((level) => level * MIN_RISE_RATIO < levels[historyCount]);
}

/** Returns the frame that best divides the time around a rise into a quiet part and a loud part. */
function findAttackStart(source: PcmSource, band: Band, riseFrame: number): number {
  const hopFrameCount = convertMsToFrames(source, ATTACK_HOP_MS);
  const quietHopCount = (2 * HOP_MS) / ATTACK_HOP_MS;
  const firstFrame = riseFrame - quietHopCount * hopFrameCount;
  const attackBand = { ...band, strideMs: Math.min(band.strideMs, ATTACK_HOP_MS) / 2 };
  const hopCount = quietHopCount + ATTACK_MS / ATTACK_HOP_MS;
  const energies = measureEnergies(source, attackBand, firstFrame, hopFrameCount, hopCount);
  const quietEnergy = getMean(energies.subarray(0, quietHopCount));
  const loudEnergy = getMean(energies.subarray(quietHopCount));
  const threshold = Math.max(Math.sqrt(quietEnergy * loudEnergy), ATTACK_ENERGY_SHARE * loudEnergy);
  let excess = 0;
  let minExcess = 0;
  let startHop = 0;
  for (let hop = 0; hop < hopCount; hop++) {
    excess += Math.sqrt(energies[hop] / threshold) - 1;
    if (excess >= minExcess) continue;
    minExcess = excess;
    startHop = hop + 1;
  }
  return firstFrame + startHop * hopFrameCount;
}

function getMean(values: Float32Array): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the mean energy of `band` in each hop. It reads the first two channels in turn. */
function measureEnergies(
  source: PcmSource,
  band: Band,
  startFrame: number,
  hopFrameCount: number,
  hopCount: number,
): Float32Array {
  const spacing = Math.max(1, convertMsToFrames(source, band.spacingMs));
  const stride = Math.max(1, convertMsToFrames(source, band.strideMs));
  const pointCount = Math.ceil(hopFrameCount / stride);
  const span = 2 * spacing;
  const frameCount = span + hopCount * hopFrameCount;
  let channel = source.readFrames(0, startFrame - span, frameCount);
  let otherChannel = source.channelCount > 1 ? source.readFrames(1, startFrame - span, frameCount) : channel;
  const energies = new Float32Array(hopCount);
  for (let hop = 0; hop < hopCount; hop++) {
    const endIndex = (hop + 1) * hopFrameCount;
    let energy = 0;
    for (let index = hop * hopFrameCount; index < endIndex; index += stride) {
      const difference = channel[index] + channel[index + span] - 2 * channel[index + spacing];
      energy += difference * difference;
      const previousChannel = channel;
      channel = otherChannel;
      otherChannel = previousChannel;
    }
    energies[hop] = energy / pointCount;
  }
  return energies;
}
