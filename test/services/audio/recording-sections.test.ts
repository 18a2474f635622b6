import { buildWavFile } from '../../../dev/build-wav-file';
import { createStemFile, expectTimesWithin1Ms, readAudioFixture } from '../../support/audio-signals';
import { createOfflineAudio, FULL_SCALE } from '../../support/offline-audio';

const SAMPLE_RATE = 8000;
const DURATION_MS = 30_000;
const STEM_DURATIONS_MS = [DURATION_MS, 5000, 20_500];

const getStemValue = (index, timeMs) => (timeMs < STEM_DURATIONS_MS[index] ? Math.sin(timeMs * (1 + index / 7)) : 0);
const STEM_BYTES = STEM_DURATIONS_MS.map((durationMs, index) =>
  buildWavFile(durationMs, (timeMs) => getStemValue(index, timeMs), SAMPLE_RATE),
);

async function loadStems(gains) {
  const audio = createOfflineAudio({ durationMs: DURATION_MS + 1000, sampleRate: SAMPLE_RATE });
  const files = gains.map((gain, index) => createStemFile(`stem-${index}.wav`, STEM_BYTES[index], gain));
  const { recording } = await audio.output.loadRecording(files);
  return { ...audio, recording, files };
}

const getExpectedMix = (gains, offsetMs) => (timeMs) =>
  FULL_SCALE * gains.reduce((sum, gain, index) => sum + gain * getStemValue(index, timeMs + offsetMs), 0);

function scheduleRecordingFrom({ output }, positionMs) {
  output.scheduleRecording({ rate: 1, timeMs: 500, positionMs, durationMs: Infinity });
}

test('the output is the sum of the stems at their gains, across every section', async () => {
  const gains = [1, 0.5, 0.3];
  const audio = await loadStems(gains);
  scheduleRecordingFrom(audio, 500);
  expect((await audio.renderSignal()).getMaxError(520, DURATION_MS, getExpectedMix(gains, 0))).toBeLessThan(1e-4);
});

test('a change of gains applies while playing and reads no file', async () => {
  const audio = await loadStems([1, 0.5, 0]);
  scheduleRecordingFrom(audio, 500);
  await audio.playTo(1000);
  const gains = [0, 1, 0.7];
  audio.recording.setGains(gains);
  expect((await audio.renderSignal()).getMaxError(1200, DURATION_MS, getExpectedMix(gains, 0))).toBeLessThan(1e-4);
  expect(audio.files.map((file) => file.readBytes.mock.calls.length)).toEqual([1, 1, 1]);
});

test('loading decodes only the first two sections', async () => {
  const { host } = await loadStems([1]);
  const buffers = await Promise.all(host.context.decodeAudioData.mock.results.map(({ value }) => value));
  expect(buffers.map((buffer) => buffer.duration)).toEqual([3, 3.5]);
});

test('a span from a position that is not decoded yet starts on time', async () => {
  const audio = await loadStems([1]);
  scheduleRecordingFrom(audio, 20_500);
  expect((await audio.renderSignal()).getMaxError(520, 9000, getExpectedMix([1], 20_000))).toBeLessThan(1e-4);
});

test('only the latest sections stay decoded', async () => {
  const audio = await loadStems([1]);
  scheduleRecordingFrom(audio, 500);
  await audio.playTo(DURATION_MS);
  audio.host.context.decodeAudioData.mockClear();
  audio.output.scheduleRecording({ rate: 1, timeMs: DURATION_MS + 100, positionMs: 0, durationMs: 100 });
  expect(audio.host.context.decodeAudioData).toHaveBeenCalledTimes(1);
});

test('a section that fails to decode is silent and reported, and playback continues', async () => {
  const audio = await loadStems([1]);
  const onWarning = jest.fn();
  audio.output.subscribeToWarnings(onWarning);
  audio.host.context.decodeAudioData.mockRejectedValueOnce(new Error('corrupt frame'));
  scheduleRecordingFrom(audio, 500);
  const signal = await audio.renderSignal();
  expect(signal.getPeak(6000, 8980)).toBeLessThan(1e-6);
  expect(signal.getMaxError(9000, DURATION_MS, getExpectedMix([1], 0))).toBeLessThan(1e-4);
  expect(onWarning.mock.calls).toEqual([['Decoding stem-0.wav failed: corrupt frame']]);
});

test('resampled sections join without a discontinuity', async () => {
  const audio = createOfflineAudio({ durationMs: 8000 });
  const bytes = buildWavFile(7500, (timeMs) => Math.sin(timeMs * 2), 44_100);
  await audio.output.loadRecording([createStemFile('song.wav', bytes)]);
  scheduleRecordingFrom(audio, 500);
  const signal = await audio.renderSignal();
  expect(signal.getMaxStep(600, 7400)).toBeLessThan(1.05 * signal.getMaxStep(600, 2900));
});

test.each(['clicks-7s.mp3', 'clicks-7s.ogg'])('every section of %s is on time', async (fileName) => {
  const audio = createOfflineAudio({ durationMs: 8000 });
  await audio.output.loadRecording([createStemFile(fileName, readAudioFixture(fileName))]);
  scheduleRecordingFrom(audio, 0);
  expectTimesWithin1Ms((await audio.renderSignal()).findOnsetsMs(0.1), [1000, 2000, 3000, 4000, 5000, 6000]);
});
