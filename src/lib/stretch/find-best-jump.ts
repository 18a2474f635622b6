import { readStereoFrames } from './read-stereo-frames';
import { convertMsToFrames, type PcmSource } from '../audio/pcm-source';
import { clamp } from '../math';

/** The spacing of the jumps that are compared. */
const STEP_MS = 1 / 3;
/** Two positions are compared over the 30 ms around them, of which 22 ms are before them. */
const WINDOW_STEP_COUNT = 90;
const LEADING_STEP_COUNT = 66;
/** The steps of the window that are compared. They are uneven, so that no frequency is sampled only at its zeros. */
const POINT_STEPS = [0, 2, 7, 10, 16, 17, 21, 28, 31, 33, 38, 42, 43, 49, 52, 57, 59, 66, 70, 71, 76, 82, 85, 89];
/** A perfect match between two steps differs at the nearer one by about this share of the energy. */
const OFF_GRID_SHARE = 0.05;
/** Without a JIT, integer arithmetic is the fastest; at this scale the sums stay within 31 bits. */
const SAMPLE_SCALE = 2048;

/**
 * Returns the jump in `[minJump, maxJump]` frames from `frame` to the position where the waveform is most alike. The
 * range must not include 0. A longer jump needs fewer splices, so the difference is weighed per frame jumped.
 */
export function findBestJump(source: PcmSource, frame: number, minJump: number, maxJump: number): number {
  const step = Math.max(1, convertMsToFrames(source, STEP_MS));
  const jumpCount = Math.floor((maxJump - minJump) / step) + 1;
  const windowFrame = frame - LEADING_STEP_COUNT * step;
  const points = readPoints(source, windowFrame, step, WINDOW_STEP_COUNT);
  // The loudest points come first, because they reject a poor jump soonest.
  const steps = [...POINT_STEPS].sort((first, second) => Math.abs(points[second]) - Math.abs(points[first]));
  const pattern = steps.map((pointStep) => points[pointStep]);
  // One extra step on each side serves the interpolation.
  const firstJump = minJump - step;
  const candidates = readPoints(source, windowFrame + firstJump, step, jumpCount + WINDOW_STEP_COUNT + 2);
  const offGridDifference = OFF_GRID_SHARE * pattern.reduce((sum, point) => sum + point * point, 0);

  const direction = Math.sign(minJump);
  let bestJump = minJump;
  let bestCost = Infinity;
  let previousDifference = Infinity;
  for (let index = 1; index <= jumpCount; index++) {
    const distance = direction * (firstJump + index * step);
    const limit = bestCost * distance + offGridDifference;
    const difference = measureDifference(pattern, steps, candidates, index, limit);
    const isDescending = difference <= previousDifference;
    previousDifference = difference;
    if (difference >= limit || !isDescending) continue;
    const after = measureDifference(pattern, steps, candidates, index + 1, Infinity);
    if (after < difference && index < jumpCount) continue;
    const before = measureDifference(pattern, steps, candidates, index - 1, Infinity);
    // The minimum of the parabola through the three values, within half a step.
    const curvature = before - 2 * difference + after;
    const offset = curvature > 0 ? clamp((before - after) / (2 * curvature), -0.5, 0.5) : 0;
    const minDifference = difference + ((after - before + curvature * offset) * offset) / 2;
    const cost = (Math.max(0, minDifference) + 1) / distance;
    if (cost >= bestCost) continue;
    bestCost = cost;
    bestJump = Math.round(firstJump + (index + offset) * step);
  }
  return clamp(bestJump, minJump, maxJump);
}

/** Returns the sum of squared differences, or a partial sum as soon as that exceeds `limit`. */
function measureDifference(
  pattern: number[],
  steps: number[],
  candidates: Int32Array,
  startIndex: number,
  limit: number,
): number {
  const pointCount = steps.length;
  let sum = 0;
  // Without a JIT, the loop's condition costs as much as a point, so each pass adds two. `pointCount` is even.
  for (let point = 0; point < pointCount && sum <= limit; point++) {
    const first = pattern[point] - candidates[startIndex + steps[point]];
    point++;
    const second = pattern[point] - candidates[startIndex + steps[point]];
    sum += first * first + second * second;
  }
  return sum;
}

/** Returns the sum of the first two channels at every `stride` frames. */
function readPoints(source: PcmSource, startFrame: number, stride: number, pointCount: number): Int32Array {
  const [left, right] = readStereoFrames(source, startFrame, pointCount * stride);
  const points = new Int32Array(pointCount);
  for (let point = 0, index = 0; point < pointCount; point++, index += stride) {
    points[point] = (left[index] + right[index]) * SAMPLE_SCALE;
  }
  return points;
}
