import type { BaseAudioContext } from 'react-native-audio-api';

import { getRemainingDelayMs, readAudioTiming } from '@/lib/audio/audio-timing';

import { MAX_RECORDING_DURATION_MS, type StemFile } from '../audio-output';
import { type Clip, convertMsToFrames, createClip, decodeBytes } from '../pcm';

/** Codec delay and padding do not put a file of exactly the maximum length over the limit. */
const DURATION_TOLERANCE_MS = 500;

export class DurationLimitError extends Error {}

function assertDuration(durationMs: number): void {
  if (durationMs > MAX_RECORDING_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new DurationLimitError(`durationMs ${durationMs} exceeds ${MAX_RECORDING_DURATION_MS}`);
  }
}

/** Returns the PCM of `file`, with any encoder delay before frame 0. Throws `DurationLimitError` over the limit. */
export async function decodeStem(context: BaseAudioContext, file: StemFile): Promise<Clip> {
  const bytes = await file.readBytes();
  const timing = readAudioTiming(bytes);
  if (timing) assertDuration(timing.durationMs);
  const buffer = await decodeBytes(context, bytes);
  const decodedDurationMs = buffer.duration * 1000;
  assertDuration(decodedDurationMs);
  const delayMs = timing ? getRemainingDelayMs(timing, decodedDurationMs) : 0;
  return createClip(buffer, -convertMsToFrames(context, delayMs));
}
