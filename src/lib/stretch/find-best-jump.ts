import { convertMsToFrames, type PcmSource } from '../audio/pcm-source';
import { clamp } from '../math';

/** The spacing of the jumps that are compared. */
const STEP_MS = 0.25;
/** Two positions are compared at every third step of the 24 ms around them, of which 16 ms are before them. */
const POINT_STEP_COUNT = 3;
const WINDOW_STEP_COUNT = 96;
const LEADING_STEP_COUNT = 64;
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
  const pattern = readPoints(source, windowFrame, step * POINT_STEP_COUNT, WINDOW_STEP_COUNT / POINT_STEP_COUNT);
  // One extra step on each side serves the interpolation.
  const firstJump = minJump - step;
  const candidates = readPoints(source, windowFrame + firstJump, step, jumpCount + WINDOW_STEP_COUNT + 2);

  let bestIndex = 1;
  let bestCost = Infinity;
  for (let index = 1; index <= jumpCount; index++) {
    const distance = Math.abs(firstJump + index * step);
    const cost = (measureDifference(pattern, candidates, index, bestCost * distance) + 1) / distance;
    if (cost >= bestCost) continue;
    bestCost = cost;
    bestIndex = index;
  }

  const [before, best, after] = [-1, 0, 1].map((offset) =>
    measureDifference(pattern, candidates, bestIndex + offset, Infinity),
  );
  const curvature = before - 2 * best + after;
  const vertexOffset = curvature > 0 ? clamp((before - after) / (2 * curvature), -0.5, 0.5) : 0;
  return clamp(Math.round(firstJump + (bestIndex + vertexOffset) * step), minJump, maxJump);
}

/** Returns the sum of squared differences, or a partial sum as soon as that exceeds `limit`. */
function measureDifference(pattern: Int32Array, candidates: Int32Array, startIndex: number, limit: number): number {
  const pointCount = pattern.length;
  let sum = 0;
  for (let point = 0, index = startIndex; point < pointCount && sum <= limit; point++, index += POINT_STEP_COUNT) {
    const difference = pattern[point] - candidates[index];
    sum += difference * difference;
  }
  return sum;
}

/** Returns the sum of the first two channels at every `stride` frames. */
function readPoints(source: PcmSource, startFrame: number, stride: number, pointCount: number): Int32Array {
  const left = source.readFrames(0, startFrame, pointCount * stride);
  const right = source.channelCount > 1 ? source.readFrames(1, startFrame, pointCount * stride) : left;
  const points = new Int32Array(pointCount);
  for (let point = 0, index = 0; point < pointCount; point++, index += stride) {
    points[point] = (left[index] + right[index]) * SAMPLE_SCALE;
  }
  return points;
}
