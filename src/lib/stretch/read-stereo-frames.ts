import type { PcmSource } from '../audio/pcm-source';

/** Returns the first two channels of `source`, or its only channel twice. */
export function readStereoFrames(
  source: PcmSource,
  startFrame: number,
  frameCount: number,
): [left: Float32Array, right: Float32Array] {
  const left = source.readFrames(0, startFrame, frameCount);
  return [left, source.channelCount > 1 ? source.readFrames(1, startFrame, frameCount) : left];
}
