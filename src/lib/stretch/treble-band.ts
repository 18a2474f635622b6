import { type AttackWindow, findAttackOffset, measureRisesDb, type RiseWindow } from './energy-rises';
import { readStereoFrames } from './read-stereo-frames';
import { convertMsToFrames, type PcmSource } from '../audio/pcm-source';

/** In the detector's hops: 6 ms against the 27 ms before, which separates the strokes of a roll. */
const HOP_WINDOW: RiseWindow = { levelCount: 2, historyCount: 9 };
/** The whole recording is filtered at this interval; the audio around a rise is filtered at the dense one. */
const SPARSE_STRIDE_MS = 1 / 3;
const DENSE_STRIDE_MS = 1 / 16;

/** The resolution of the measurements around a rise, and their windows in such steps. */
const STEP_MS = 1;
const SEARCH_RADIUS_STEP_COUNT = 6;
const STEP_WINDOW: RiseWindow = { levelCount: 3, historyCount: 24 };
/** The resolution of an attack's start, and its window in such steps. */
const ATTACK_STEP_MS = 0.5;
const ATTACK_WINDOW: AttackWindow = { quietCount: 16, leadCount: 12, loudCount: 12 };
/** The fourth difference over this spacing passes the band around 8 kHz. */
const STICK_SPACING_MS = 1 / 16;

/** `count` consecutive ranges of `frameCount` frames. */
export type FrameRanges = { startFrame: number; frameCount: number; count: number };
export type Rise = { frame: number; riseDb: number };

/** Returns an estimate of the treble's rise at each of `hops`, from a sample of the frames. */
export function measureTrebleRisesDb(source: PcmSource, hops: FrameRanges): Float32Array {
  return measureRangeRisesDb(source, hops, HOP_WINDOW, SPARSE_STRIDE_MS);
}

/**
 * Returns the highest rise of the treble near `frame`. It reads enough frames to meet every edge of a buzzy tone, which
 * `measureTrebleRisesDb` meets only at times and so takes for a rise.
 */
export function findTrebleRise(source: PcmSource, frame: number): Rise {
  const frameCount = convertMsToFrames(source, STEP_MS);
  const startFrame = frame - SEARCH_RADIUS_STEP_COUNT * frameCount;
  const steps = { startFrame, frameCount, count: 2 * SEARCH_RADIUS_STEP_COUNT + 1 };
  const risesDb = measureRangeRisesDb(source, steps, STEP_WINDOW, DENSE_STRIDE_MS);
  const riseDb = Math.max(...risesDb);
  return { frame: startFrame + risesDb.indexOf(riseDb) * frameCount, riseDb };
}

/** Returns the frame at which the attack of the rise at `riseFrame` starts. */
export function findTrebleAttack(source: PcmSource, riseFrame: number): number {
  const { quietCount, leadCount, loudCount } = ATTACK_WINDOW;
  const frameCount = convertMsToFrames(source, ATTACK_STEP_MS);
  const startFrame = riseFrame - (quietCount + leadCount) * frameCount;
  const energies = measureStickEnergies(source, { startFrame, frameCount, count: quietCount + leadCount + loudCount });
  return riseFrame + findAttackOffset(energies, ATTACK_WINDOW) * frameCount;
}

function measureRangeRisesDb(
  source: PcmSource,
  ranges: FrameRanges,
  window: RiseWindow,
  strideMs: number,
): Float32Array {
  const { frameCount } = ranges;
  const startFrame = ranges.startFrame - window.historyCount * frameCount;
  const count = window.historyCount + ranges.count + window.levelCount - 1;
  return measureRisesDb(measureTrebleEnergies(source, { startFrame, frameCount, count }, strideMs), window);
}

/** Returns the mean energy of the second difference in each range. It reads the first two channels in turn. */
function measureTrebleEnergies(source: PcmSource, ranges: FrameRanges, strideMs: number): Float32Array {
  const { startFrame, frameCount, count } = ranges;
  const stride = Math.max(1, convertMsToFrames(source, strideMs));
  const [left, right] = readStereoFrames(source, startFrame - 1, count * frameCount + stride + 2);
  const energies = new Float32Array(count);
  for (let range = 0; range < count; range++) {
    const endIndex = (range + 1) * frameCount;
    let energy = 0;
    for (let index = range * frameCount; index < endIndex; index += stride) {
      const leftValue = left[index] - 2 * left[index + 1] + left[index + 2];
      index += stride;
      const rightValue = right[index] - 2 * right[index + 1] + right[index + 2];
      energy += leftValue * leftValue + rightValue * rightValue;
    }
    energies[range] = (energy * stride) / frameCount;
  }
  return energies;
}

/** Returns the energy of stick and beater noise in each range. That band has less pre-echo than the one above it. */
function measureStickEnergies(source: PcmSource, { startFrame, frameCount, count }: FrameRanges): Float32Array {
  const spacing = Math.max(1, convertMsToFrames(source, STICK_SPACING_MS));
  const channels = readStereoFrames(source, startFrame - 4 * spacing, count * frameCount + 4 * spacing);
  const energies = new Float32Array(count);
  for (let index = 0, point = 0; index < count * frameCount; index += spacing, point++) {
    const samples = channels[point % 2];
    const value =
      samples[index] +
      samples[index + 4 * spacing] -
      4 * (samples[index + spacing] + samples[index + 3 * spacing]) +
      6 * samples[index + 2 * spacing];
    energies[(index / frameCount) | 0] += value * value;
  }
  return energies;
}
