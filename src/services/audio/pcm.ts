import type { AudioBuffer, BaseAudioContext } from 'react-native-audio-api';

/** The native decoder reads its input on a worker thread without retaining it. */
const retainedInputs = new Set<ArrayBuffer>();

/** Decodes from memory at the context's sample rate. Decoding a corrupt file by path aborts the process. */
export async function decodeBytes(context: BaseAudioContext, bytes: Uint8Array): Promise<AudioBuffer> {
  // `decodeAudioData` takes a whole ArrayBuffer and may detach it, so it receives a copy.
  const input = new Uint8Array(bytes).buffer;
  retainedInputs.add(input);
  try {
    return await context.decodeAudioData(input);
  } finally {
    retainedInputs.delete(input);
  }
}

/**
 * Returns views of the channels. Keep them: on a device, every `getChannelData` call reports the whole channel to the
 * garbage collector as a new allocation. Write through them, because the native `copyToChannel` ignores subarray bounds.
 */
export function getChannels(buffer: AudioBuffer): Float32Array[] {
  return Array.from({ length: buffer.numberOfChannels }, (_, index) => buffer.getChannelData(index));
}

/** The native source truncates `seconds * sampleRate`, so the result never rounds to below `frameCount`. */
export function convertFramesToSeconds({ sampleRate }: BaseAudioContext, frameCount: number): number {
  const seconds = frameCount / sampleRate;
  return seconds * sampleRate < frameCount ? seconds * (1 + Number.EPSILON) : seconds;
}
