import type { AudioBuffer, BaseAudioContext, OfflineAudioContext } from 'react-native-audio-api';

/**
 * Decoded audio that spans `[startFrame, endFrame)` of a timeline. The channel views are cached, because on a
 * device every `getChannelData` call reports the whole channel to the garbage collector as a new allocation.
 */
export type Clip = { buffer: AudioBuffer; channels: Float32Array[]; startFrame: number; endFrame: number };

const retainedObjects = new Set<object>();

/** Keeps `object` from garbage collection. Native worker threads use their inputs without retaining them. */
async function retainUntilSettled<Result>(object: object, promise: Promise<Result>): Promise<Result> {
  retainedObjects.add(object);
  try {
    return await promise;
  } finally {
    retainedObjects.delete(object);
  }
}

/** Decodes from memory at the context's sample rate. Decoding a corrupt file by path aborts the process. */
export function decodeBytes(context: BaseAudioContext, bytes: Uint8Array): Promise<AudioBuffer> {
  // `decodeAudioData` takes a whole ArrayBuffer and may detach it, so it receives a copy.
  const input = new Uint8Array(bytes).buffer;
  return retainUntilSettled(input, context.decodeAudioData(input));
}

export function renderContext(context: OfflineAudioContext): Promise<AudioBuffer> {
  return retainUntilSettled(context, context.startRendering());
}

export function createClip(buffer: AudioBuffer, startFrame: number): Clip {
  const channels = Array.from({ length: buffer.numberOfChannels }, (_, index) => buffer.getChannelData(index));
  return { buffer, channels, startFrame, endFrame: startFrame + buffer.length };
}

/** Copies `[startFrame, endFrame)` of the non-empty list `clips` to a new buffer. Uncovered frames are silent. */
export function copyFrames(
  context: BaseAudioContext,
  clips: readonly Clip[],
  startFrame: number,
  endFrame: number,
): AudioBuffer {
  const buffer = context.createBuffer(clips[0].channels.length, endFrame - startFrame, context.sampleRate);
  for (const clip of clips) {
    const fromFrame = Math.max(startFrame, clip.startFrame);
    const toFrame = Math.min(endFrame, clip.endFrame);
    if (fromFrame >= toFrame) continue;
    clip.channels.forEach((channel, index) => {
      const frames = channel.subarray(fromFrame - clip.startFrame, toFrame - clip.startFrame);
      // The native `copyToChannel` ignores the bounds of a subarray.
      buffer.getChannelData(index).set(frames, fromFrame - startFrame);
    });
  }
  return buffer;
}

export function convertMsToFrames(context: BaseAudioContext, timeMs: number): number {
  return Math.round((timeMs * context.sampleRate) / 1000);
}

/** The native source truncates `seconds * sampleRate`, so the result never rounds to below `frameCount`. */
export function convertFramesToSeconds({ sampleRate }: BaseAudioContext, frameCount: number): number {
  const seconds = frameCount / sampleRate;
  return seconds * sampleRate < frameCount ? seconds * (1 + Number.EPSILON) : seconds;
}
