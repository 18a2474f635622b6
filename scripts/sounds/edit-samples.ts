/** Editing operations on one sample: a list of equally long channels at `RENDER_SAMPLE_RATE`. */

export const RENDER_SAMPLE_RATE = 48_000;

/** The onset is the first frame above this fraction of the peak (-26 dB). */
const ONSET_THRESHOLD = 0.05;
const PRE_ROLL_SECONDS = 0.0003;
const TREBLE_CUTOFF_HZ = 2500;

export type Sample = Float32Array[];

export function getFrameCount(seconds: number): number {
  return Math.round(seconds * RENDER_SAMPLE_RATE);
}

export function sliceSample(sample: Sample, startFrame: number, frameCount: number): Sample {
  return sample.map((channel) => new Float32Array(frameCount).map((_, frame) => channel[startFrame + frame] ?? 0));
}

export function joinSamples(samples: readonly Sample[]): Sample {
  return samples[0].map((_, channel) => Float32Array.from(samples.flatMap((sample) => [...sample[channel]])));
}

/** Keeps the louder channel, because summing spaced microphones would comb-filter the sound. */
export function convertToMono([left, right]: Sample): Sample {
  return [getRms([left]) >= getRms([right]) ? left : right];
}

/** A first-order high-shelf filter. */
export function applyTrebleGain(sample: Sample, gain: number): Sample {
  const coefficient = 1 - Math.exp((-2 * Math.PI * TREBLE_CUTOFF_HZ) / RENDER_SAMPLE_RATE);
  return sample.map((channel) => {
    let lowPassValue = 0;
    return channel.map((value) => {
      lowPassValue += coefficient * (value - lowPassValue);
      return lowPassValue + gain * (value - lowPassValue);
    });
  });
}

/** Returns `durationSeconds` of `sample`, starting just before its onset. */
export function trimSample(sample: Sample, durationSeconds: number): Sample {
  const threshold = getPeak(sample) * ONSET_THRESHOLD;
  if (threshold < 1e-5) throw new Error(`sample is silent: peak ${getPeak(sample)}`);
  const onsetFrame = sample[0].findIndex((_, frame) => sample.some((channel) => Math.abs(channel[frame]) > threshold));
  const preRollFrameCount = getFrameCount(PRE_ROLL_SECONDS);
  const trimmedSample = sliceSample(sample, onsetFrame - preRollFrameCount, getFrameCount(durationSeconds));
  return applyGain(trimmedSample, (frame) => Math.min(1, frame / preRollFrameCount));
}

export function fadeOutSample(sample: Sample, fadeSeconds: number): Sample {
  return applyGain(sample, (frame) => Math.min(1, (sample[0].length - 1 - frame) / getFrameCount(fadeSeconds)) ** 2);
}

/** Returns the gain that brings the RMS of the first `windowSeconds` to `rmsDb`. */
export function getLoudnessGain(sample: Sample, rmsDb: number, windowSeconds: number): number {
  return 10 ** (rmsDb / 20) / getRms(sliceSample(sample, 0, getFrameCount(windowSeconds)));
}

/** Crossfades the end of the loop into the audio before its start; frames after the loop continue from its start. */
export function crossfadeLoop(sample: Sample, startSeconds: number, endSeconds: number, fadeSeconds: number): Sample {
  const loopFrameCount = getFrameCount(endSeconds - startSeconds);
  const fadeFrameCount = getFrameCount(fadeSeconds);
  const fadeStartFrame = getFrameCount(endSeconds) - fadeFrameCount;
  return sample.map((channel) => {
    const getFadeSpan = (frame: number): Float32Array => channel.subarray(frame, frame + fadeFrameCount);
    const correlation = getCorrelation(getFadeSpan(fadeStartFrame), getFadeSpan(fadeStartFrame - loopFrameCount));
    return channel.map((value, frame) => {
      if (frame < fadeStartFrame) return value;
      const fadeIn = Math.min(1, (frame - fadeStartFrame) / fadeFrameCount);
      const fadeOut = 1 - fadeIn;
      // The divisor keeps the power constant for the correlation of the two spans; the boost is at most 10 dB.
      const power = Math.max(0.1, fadeIn ** 2 + fadeOut ** 2 + 2 * correlation * fadeIn * fadeOut);
      return (value * fadeOut + channel[frame - loopFrameCount] * fadeIn) / Math.sqrt(power);
    });
  });
}

export function applyGain(sample: Sample, getGain: (frame: number) => number): Sample {
  return sample.map((channel) => channel.map((value, frame) => value * getGain(frame)));
}

export function getPeak(sample: Sample): number {
  return Math.max(...sample.map((channel) => channel.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0)));
}

function getDotProduct(first: Float32Array, second: Float32Array): number {
  return first.reduce((sum, value, frame) => sum + value * second[frame], 0);
}

function getRms(sample: Sample): number {
  const energy = sample.reduce((sum, channel) => sum + getDotProduct(channel, channel), 0);
  return Math.sqrt(energy / (sample.length * sample[0].length));
}

function getCorrelation(first: Float32Array, second: Float32Array): number {
  return getDotProduct(first, second) / Math.sqrt(getDotProduct(first, first) * getDotProduct(second, second));
}
