import { readFileSync } from 'node:fs';
import path from 'node:path';

const MIN_ONSET_GAP_MS = 40;

export function readAudioFixture(fileName) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/audio', fileName)));
}

export function createStemFile(name, bytes, gain = 1) {
  return { name, gain, getByteCount: async () => bytes.length, readBytes: jest.fn(async () => bytes) };
}

/** Measurements of one channel. Times are in milliseconds. */
export function createSignal(samples, sampleRate) {
  const getFrame = (timeMs) => Math.round((timeMs * sampleRate) / 1000);
  const getTimeMs = (frame) => (frame * 1000) / sampleRate;
  const getSpan = (fromMs = 0, toMs = Infinity) => samples.subarray(getFrame(fromMs), getFrame(toMs));
  const getMaximum = (values, getValue) =>
    values.reduce((maximum, value, index) => Math.max(maximum, Math.abs(getValue(value, index))), 0);

  return {
    samples,
    getValue: (timeMs) => samples[getFrame(timeMs)],
    getPeak: (fromMs, toMs) => getMaximum(getSpan(fromMs, toMs), (value) => value),
    getMaxError: (fromMs, toMs, getExpectedValue) =>
      getMaximum(getSpan(fromMs, toMs), (value, index) => value - getExpectedValue(fromMs + getTimeMs(index))),
    /** The largest difference between adjacent frames; a discontinuity is heard as a click. */
    getMaxStep(fromMs, toMs) {
      const span = getSpan(fromMs, toMs);
      return getMaximum(span.subarray(1), (value, index) => value - span[index]);
    },
    /** Counts rising zero crossings, so it suits pure tones only. */
    getFrequencyHz(fromMs, toMs) {
      const span = getSpan(fromMs, toMs);
      const frames = [...span.keys()].filter((frame) => span[frame - 1] < 0 && span[frame] >= 0);
      return ((frames.length - 1) * sampleRate) / (frames.at(-1) - frames[0]);
    },
    /** Returns each time at which the signal exceeds `threshold` after a gap. */
    findOnsetsMs(threshold = 0.02) {
      const onsetsMs = [];
      const gapFrameCount = getFrame(MIN_ONSET_GAP_MS);
      let lastLoudFrame = -Infinity;
      samples.forEach((value, frame) => {
        if (value < threshold && value > -threshold) return;
        if (frame - lastLoudFrame > gapFrameCount) onsetsMs.push(getTimeMs(frame));
        lastLoudFrame = frame;
      });
      return onsetsMs;
    },
  };
}

export function expectTimesWithin1Ms(actualTimesMs, expectedTimesMs) {
  const matchedTimesMs = actualTimesMs.map((timeMs, index) =>
    Math.abs(timeMs - expectedTimesMs[index]) < 1 ? expectedTimesMs[index] : timeMs,
  );
  expect(matchedTimesMs).toEqual(expectedTimesMs);
}
