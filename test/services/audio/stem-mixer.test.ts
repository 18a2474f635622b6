import { buildWavFile } from '../../../dev/build-wav-file';
import { createStemFile } from '../../support/audio-signals';
import { createOfflineAudio, FULL_SCALE } from '../../support/offline-audio';

const SAMPLE_RATE = 8000;
/** Longer than one mixdown chunk. */
const DURATION_MS = 21_000;
const TRACK_BYTE_COUNT = (DURATION_MS / 1000) * SAMPLE_RATE * 8;
const STEM_DURATIONS_MS = [DURATION_MS, 5000, DURATION_MS, DURATION_MS, 20_500, DURATION_MS];
const INITIAL_GAINS = [1, 0.5, 0, 0.8, 0.3, 1];

const getStemValue = (index, timeMs) => (timeMs < STEM_DURATIONS_MS[index] ? Math.sin(timeMs * (1 + index / 7)) : 0);
const STEM_BYTES = STEM_DURATIONS_MS.map((durationMs, index) =>
  buildWavFile(durationMs, (timeMs) => getStemValue(index, timeMs), SAMPLE_RATE),
);

async function loadStems(trackCapacity) {
  const audio = createOfflineAudio({
    durationMs: DURATION_MS + 1000,
    sampleRate: SAMPLE_RATE,
    maxRecordingByteCount: trackCapacity * TRACK_BYTE_COUNT,
  });
  const files = STEM_BYTES.map((bytes, index) => createStemFile(`stem-${index}.wav`, bytes, INITIAL_GAINS[index]));
  const { recording } = await audio.output.loadRecording(files);
  return { ...audio, recording, files, getReadCounts: () => files.map((file) => file.readBytes.mock.calls.length) };
}

async function expectMix({ output, renderSignal }, gains) {
  output.scheduleRecording({ timeMs: 500, positionMs: 500, durationMs: Infinity });
  const getExpectedValue = (timeMs) =>
    FULL_SCALE * gains.reduce((sum, gain, index) => sum + gain * getStemValue(index, timeMs), 0);
  expect((await renderSignal()).getMaxError(520, DURATION_MS, getExpectedValue)).toBeLessThan(1e-4);
}

describe.each([1, 3, 6])('with memory for %i of six stems', (trackCapacity) => {
  test('the output is the sum of the stems at their gains', async () => {
    await expectMix(await loadStems(trackCapacity), INITIAL_GAINS);
  });

  test('the output follows a change of every gain', async () => {
    const audio = await loadStems(trackCapacity);
    const gains = [0, 1, 0.7, 0.1, 0.9, 0.2];
    await audio.recording.setGains(gains);
    await expectMix(audio, gains);
  });
});

test('stems that fit in memory are neither mixed down nor read again', async () => {
  const { host, recording, getReadCounts } = await loadStems(6);
  await recording.setGains([0, 0, 1, 0, 0, 0]);
  expect(getReadCounts()).toEqual([1, 1, 1, 1, 1, 1]);
  expect(host.createOfflineContext).not.toHaveBeenCalled();
});

test('moving one slider repeatedly reads only that stem, once', async () => {
  const { recording, getReadCounts } = await loadStems(3);
  for (const gain of [0.9, 0.8, 0.7]) await recording.setGains(INITIAL_GAINS.with(0, gain));
  expect(getReadCounts()).toEqual([2, 1, 1, 1, 1, 1]);
});

test('the gain of the last stem changes without a read', async () => {
  const { recording, getReadCounts } = await loadStems(3);
  await recording.setGains(INITIAL_GAINS.with(5, 0));
  expect(getReadCounts()).toEqual([1, 1, 1, 1, 1, 1]);
});

test('a change of gains during another one ends with the later gains', async () => {
  const audio = await loadStems(3);
  const gains = [0.2, 0.5, 0, 0.4, 1, 0.6];
  let laterChange;
  await audio.recording.setGains([0, 1, 1, 0, 0, 0], {
    onProgress: () => (laterChange ??= audio.recording.setGains(gains)),
  });
  await laterChange;
  await expectMix(audio, gains);
});

test('an aborted change of gains can be followed by another', async () => {
  const audio = await loadStems(3);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(audio.recording.setGains([0, 1, 1, 0, 0, 0], options)).rejects.toMatchObject({ name: 'AbortError' });
  await audio.recording.setGains(INITIAL_GAINS);
  await expectMix(audio, INITIAL_GAINS);
});

test('a stem that can no longer be read keeps its previous gain', async () => {
  const audio = await loadStems(3);
  audio.files[0].readBytes.mockRejectedValue(new Error('no such file'));
  await audio.recording.setGains(INITIAL_GAINS.with(0, 0));
  await expectMix(audio, INITIAL_GAINS);
});
