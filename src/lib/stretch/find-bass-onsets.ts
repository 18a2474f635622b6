import { findAttackIndex, findRiseHops, getMeanEnergy, HISTORY_HOP_COUNT, HOP_MS } from './energy-rises';
import { readStereoFrames } from './read-stereo-frames';
import { convertMsToFrames, type PcmSource } from '../audio/pcm-source';

/** The spacing of the samples that are averaged. A wider one aliases more of the treble into the bass. */
const STRIDE_MS = 1 / 6;
/** The delay of that average, which spans two hops. */
const FILTER_DELAY_HOP_COUNT = 0.5;
/** The predictor reads this many consecutive hops, of which the latest is `PREDICTION_HOP_COUNT` before its result. */
const TAP_COUNT = 12;
const PREDICTION_HOP_COUNT = 3;
/** The step size of the normalised least-mean-squares update. */
const ADAPTATION_RATE = 0.15;
/** Keeps that update finite in silence. */
const MIN_INPUT_ENERGY = 1e-6;
/** The predictor adapts for this many hops before its errors count. */
const WARM_UP_HOP_COUNT = 45;
/** The hops before and from a rise in which its exact start is sought. */
const QUIET_HOP_COUNT = 2;
const ATTACK_HOP_COUNT = 6;
/** An attack with less than this share of the whole signal's energy is aliased treble, or is masked. */
const MIN_ENERGY_SHARE = 0.02;

/**
 * Returns the frames in and just around `[startFrame, endFrame)` at which the band below 150 Hz departs from its
 * linear prediction. Held notes are predictable, so this finds a kick or tom that is no louder than the bass guitar.
 */
export function findBassOnsets(source: PcmSource, startFrame: number, endFrame: number): number[] {
  const hopFrameCount = convertMsToFrames(source, HOP_MS);
  const startHop = WARM_UP_HOP_COUNT + HISTORY_HOP_COUNT;
  const firstFrame = (Math.floor(startFrame / hopFrameCount) - ATTACK_HOP_COUNT - startHop) * hopFrameCount;
  const endHop = Math.ceil((endFrame - firstFrame) / hopFrameCount) + QUIET_HOP_COUNT + 1;
  const bass = readBass(source, firstFrame, hopFrameCount, endHop + ATTACK_HOP_COUNT);
  const energies = measurePredictionErrors(bass);
  return findRiseHops(energies, startHop, endHop).flatMap((hop) => {
    const attackEnergy = getMeanEnergy(energies.subarray(hop, hop + ATTACK_HOP_COUNT));
    const totalEnergy = measureTotalEnergy(source, firstFrame + hop * hopFrameCount, ATTACK_HOP_COUNT * hopFrameCount);
    if (attackEnergy < MIN_ENERGY_SHARE * totalEnergy) return [];
    const quietHop = hop - QUIET_HOP_COUNT;
    const attackHop = quietHop + findAttackIndex(energies.subarray(quietHop, hop + ATTACK_HOP_COUNT), QUIET_HOP_COUNT);
    return firstFrame + Math.round((attackHop - FILTER_DELAY_HOP_COUNT) * hopFrameCount);
  });
}

/** Returns one sample per hop: the mean of the first two channels over that hop and the one before it. */
function readBass(source: PcmSource, startFrame: number, hopFrameCount: number, hopCount: number): Float32Array {
  const [left, right] = readStereoFrames(source, startFrame, hopCount * hopFrameCount);
  const stride = Math.max(1, convertMsToFrames(source, STRIDE_MS));
  const pairCount = Math.floor(hopFrameCount / (2 * stride));
  const bass = new Float32Array(hopCount);
  let previousSum = 0;
  for (let hop = 0; hop < hopCount; hop++) {
    let sum = 0;
    for (let pair = 0, index = hop * hopFrameCount; pair < pairCount; pair++, index += 2 * stride) {
      sum += left[index] + right[index + stride];
    }
    bass[hop] = (sum + previousSum) / (4 * pairCount);
    previousSum = sum;
  }
  return bass;
}

/** Returns the squared error of an adaptive linear predictor at each of `samples`. */
function measurePredictionErrors(samples: Float32Array): Float32Array {
  // Without a JIT, a local is read faster than a module constant.
  const tapCount = TAP_COUNT;
  const weights = new Float32Array(tapCount);
  const energies = new Float32Array(samples.length);
  let inputEnergy = samples.subarray(0, tapCount).reduce((sum, sample) => sum + sample * sample, MIN_INPUT_ENERGY);
  let step = 0;
  for (let start = 1, index = tapCount + PREDICTION_HOP_COUNT; index < samples.length; start++, index++) {
    let previousInput = samples[start - 1];
    const latestInput = samples[start + tapCount - 1];
    inputEnergy += latestInput * latestInput - previousInput * previousInput;
    let error = samples[index];
    // One pass applies the previous sample's update and predicts this one.
    for (let tap = 0; tap < tapCount; tap++) {
      const input = samples[start + tap];
      error -= (weights[tap] += step * previousInput) * input;
      previousInput = input;
    }
    step = (ADAPTATION_RATE * error) / inputEnergy;
    energies[index] = error * error;
  }
  return energies;
}

function measureTotalEnergy(source: PcmSource, startFrame: number, frameCount: number): number {
  const [left, right] = readStereoFrames(source, startFrame, frameCount);
  const stride = Math.max(1, convertMsToFrames(source, 2 * STRIDE_MS));
  let energy = 0;
  for (let index = 0; index < frameCount; index += stride) energy += left[index] ** 2 + right[index] ** 2;
  return (energy * stride) / (2 * frameCount);
}
