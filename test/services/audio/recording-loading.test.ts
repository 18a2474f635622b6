import { buildWavFile } from '../../../dev/build-wav-file';
import { createStemFile, expectTimesWithin1Ms, readAudioFixture } from '../../support/audio-signals';
import { createOfflineAudio, FULL_SCALE } from '../../support/offline-audio';

const createConstantStem = (name, value, durationMs = 1000) =>
  createStemFile(
    name,
    buildWavFile(durationMs, () => value),
  );

const rejectMissingFile = () => Promise.reject(new Error('no such file'));

function renderRecording({ output, renderSignal }) {
  output.scheduleRecording({ rate: 1, timeMs: 200, positionMs: 0, durationMs: Infinity });
  return renderSignal();
}

test('the duration is that of the longest stem', async () => {
  const files = [createConstantStem('song.wav', 0, 1500), createConstantStem('drums.wav', 0, 500)];
  const { recording } = await createOfflineAudio().output.loadRecording(files);
  expect(recording.durationMs).toBe(1500);
});

test('files are read one at a time, with progress after each', async () => {
  const files = ['song', 'bass', 'guitar', 'drums'].map((name) => createConstantStem(name, 0));
  const readCounts = {};
  await createOfflineAudio().output.loadRecording(files, {
    onProgress: (progress) => (readCounts[progress] = files.filter((file) => file.readBytes.mock.lastCall).length),
  });
  expect(readCounts).toEqual({ 0.25: 1, 0.5: 2, 0.75: 3, 1: 4 });
});

test('corrupt, empty and unreadable stems are named while the others play', async () => {
  const audio = createOfflineAudio();
  const result = await audio.output.loadRecording([
    createStemFile('drums_1.ogg', new Uint8Array(500).fill(7)),
    createConstantStem('song.wav', 0.5),
    createStemFile('drums_2.ogg', new Uint8Array(0)),
    { name: 'bass.opus', gain: 1, getByteCount: rejectMissingFile, readBytes: rejectMissingFile },
  ]);
  expect(result).toMatchObject({ status: 'loaded', undecodableNames: ['drums_1.ogg', 'drums_2.ogg', 'bass.opus'] });
  expect((await renderRecording(audio)).getValue(700)).toBeCloseTo(0.5 * FULL_SCALE);
});

test('a recording without a decodable file is undecodable', async () => {
  const result = await createOfflineAudio().output.loadRecording([createStemFile('song.ogg', new Uint8Array(9))]);
  expect(result).toEqual({ status: 'undecodable', undecodableNames: ['song.ogg'] });
});

test('a stem that is a view into a larger buffer decodes', async () => {
  const bytes = buildWavFile(1000, () => 0);
  const container = new Uint8Array(bytes.length + 10_000);
  container.set(buildWavFile(10, () => 0));
  container.set(bytes, 10_000);
  const result = await createOfflineAudio().output.loadRecording([createStemFile('song', container.subarray(10_000))]);
  expect(result.recording.durationMs).toBe(1000);
});

test('a file over 20 minutes is refused without decoding', async () => {
  const { output, host } = createOfflineAudio();
  const result = await output.loadRecording([
    createStemFile(
      'song.wav',
      buildWavFile(1_201_000, () => 0, 10),
    ),
  ]);
  expect(result).toEqual({ status: 'tooLong' });
  expect(host.context.decodeAudioData).not.toHaveBeenCalled();
});

const createSizedStem = (byteCount) => ({ ...createConstantStem('song.wav', 0), getByteCount: async () => byteCount });

test.each([
  ['a 2 GB file', [2e9]],
  ['eight five-minute CD-quality WAV files', Array(8).fill(52_920_044)],
])('a recording of %s is refused without a read', async (_, byteCounts) => {
  const files = byteCounts.map(createSizedStem);
  expect(await createOfflineAudio().output.loadRecording(files)).toEqual({ status: 'tooLarge' });
  expect(files[0].readBytes).not.toHaveBeenCalled();
});

test('a recording of six five-minute CD-quality WAV files loads', async () => {
  const result = await createOfflineAudio().output.loadRecording(Array(6).fill(52_920_044).map(createSizedStem));
  expect(result.status).toBe('loaded');
});

test('aborting rejects, reads no further file and leaves nothing to play', async () => {
  const audio = createOfflineAudio();
  const files = [createConstantStem('song.wav', 1), createConstantStem('drums.wav', 1)];
  const controller = new AbortController();
  const result = audio.output.loadRecording(files, { signal: controller.signal, onProgress: () => controller.abort() });
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(files[1].readBytes).not.toHaveBeenCalled();
  expect((await renderRecording(audio)).getPeak()).toBe(0);
});

test('a later load aborts an unfinished one', async () => {
  const audio = createOfflineAudio();
  const results = await Promise.allSettled([
    audio.output.loadRecording([createConstantStem('first.wav', 1)]),
    audio.output.loadRecording([createConstantStem('second.wav', 0.5)]),
  ]);
  expect(results[0].reason.name).toBe('AbortError');
  expect((await renderRecording(audio)).getValue(700)).toBeCloseTo(0.5 * FULL_SCALE);
});

test('a replaced recording does not affect the current one', async () => {
  const audio = createOfflineAudio();
  const { recording } = await audio.output.loadRecording([createConstantStem('first.wav', 1)]);
  recording.setVolume(0.1);
  await audio.output.loadRecording([createConstantStem('second.wav', 0.5)]);
  recording.setGains([0]);
  recording.releaseBuffers();
  expect((await renderRecording(audio)).getValue(700)).toBeCloseTo(0.5 * FULL_SCALE);
});

test('a 44.1 kHz Vorbis file is on time in a 48 kHz context', async () => {
  const audio = createOfflineAudio();
  await audio.output.loadRecording([createStemFile('song.ogg', readAudioFixture('click.ogg'))]);
  expectTimesWithin1Ms((await renderRecording(audio)).findOnsetsMs(0.1), [700]);
});

test.each(['click-48000-vbr.mp3', 'click-44100-stereo.mp3', 'click-22050.mp3'])('%s is on time', async (fileName) => {
  const audio = createOfflineAudio();
  await audio.output.loadRecording([createStemFile(fileName, readAudioFixture(fileName))]);
  expectTimesWithin1Ms((await renderRecording(audio)).findOnsetsMs(0.1), [700]);
});
