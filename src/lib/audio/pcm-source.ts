/** Random access to decoded audio. */
export type PcmSource = {
  sampleRate: number;
  channelCount: number;
  /** Returns `frameCount` samples, which the caller must not change. Frames outside the audio are silent. */
  readFrames(channelIndex: number, startFrame: number, frameCount: number): Float32Array;
};

/** A `PcmSource` that decodes on request. Frames that are not loaded are silent. */
export type PcmReader = PcmSource & {
  frameCount: number;
  /** Decodes `[startFrame, endFrame)`, which must be shorter than three seconds, and may discard earlier ranges. */
  loadFrames(startFrame: number, endFrame: number): Promise<void>;
};

/** One channel of audio whose first sample is frame `startFrame` of a timeline. */
export type PcmSpan = { samples: Float32Array; startFrame: number };

export function convertMsToFrames({ sampleRate }: { sampleRate: number }, timeMs: number): number {
  return Math.round((timeMs * sampleRate) / 1000);
}

/**
 * Replaces the frames of `target` that `source` covers. The first `fadeFrameCount` frames of `source` are a linear
 * crossfade from what `target` holds; only those are touched in JavaScript.
 */
export function overlaySpan(target: PcmSpan, source: PcmSpan, fadeFrameCount: number): void {
  const { samples: output } = target;
  const { samples: input } = source;
  const shift = source.startFrame - target.startFrame;
  const endIndex = Math.min(input.length, output.length - shift);
  const fadeEndIndex = Math.min(fadeFrameCount, endIndex);
  let index = Math.max(0, -shift);
  for (; index < fadeEndIndex; index++) {
    const previous = output[index + shift];
    output[index + shift] = previous + ((input[index] - previous) * index) / fadeFrameCount;
  }
  if (index < endIndex) output.set(input.subarray(index, endIndex), index + shift);
}

/** Returns the frames of `spans`, each overlaid on the ones before it. It copies only across the edge of a span. */
export function readSpans(
  spans: readonly PcmSpan[],
  startFrame: number,
  frameCount: number,
  fadeFrameCount: number,
): Float32Array {
  const lastSpan = spans.findLast((span) => span.startFrame < startFrame + frameCount);
  const offset = startFrame - (lastSpan?.startFrame ?? 0);
  if (lastSpan && offset >= fadeFrameCount && offset + frameCount <= lastSpan.samples.length) {
    return lastSpan.samples.subarray(offset, offset + frameCount);
  }
  const target = { samples: new Float32Array(frameCount), startFrame };
  for (const span of spans) overlaySpan(target, span, span.startFrame > 0 ? fadeFrameCount : 0);
  return target.samples;
}
