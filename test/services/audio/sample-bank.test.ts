import { buildWavFile } from '../../../dev/build-wav-file';
import { createOfflineAudio, FULL_SCALE } from '../../support/offline-audio';

/** Three constant one-second layers. The bundled snare has ended by `PROBE_TIME_MS`. */
const PACK_FILE = buildWavFile(3000, () => 1);
const PROBE_TIME_MS = 900;

function createSoundPack(readSample = async () => PACK_FILE) {
  return { readSample: jest.fn(readSample) };
}

async function identifySnare({ output, renderSignal }) {
  output.playDrum('snare', 127);
  const signal = await renderSignal();
  if (signal.getPeak() === 0) return 'silent';
  return signal.getValue(PROBE_TIME_MS) === FULL_SCALE ? 'pack' : 'bundled';
}

test('a pack is not read before playback is prepared', async () => {
  const soundPack = createSoundPack();
  await createOfflineAudio().output.setSoundPack(soundPack);
  expect(soundPack.readSample).not.toHaveBeenCalled();
});

test('a pack replaces voices that are already loaded', async () => {
  const audio = createOfflineAudio();
  const soundPack = createSoundPack();
  await audio.output.preparePlayback([]);
  await audio.output.setSoundPack(soundPack);
  expect(soundPack.readSample).toHaveBeenCalledWith('hihat-open.flac');
  expect(await identifySnare(audio)).toBe('pack');
});

test('removing the pack restores the bundled voices', async () => {
  const audio = createOfflineAudio();
  await audio.output.setSoundPack(createSoundPack());
  await audio.output.preparePlayback([]);
  await audio.output.setSoundPack(null);
  expect(await identifySnare(audio)).toBe('bundled');
});

test('a pack that is removed while it loads is not used', async () => {
  const audio = createOfflineAudio();
  let resolveRead;
  const pendingRead = new Promise((resolve) => (resolveRead = resolve));
  await audio.output.setSoundPack(createSoundPack(() => pendingRead));
  const preparation = audio.output.preparePlayback([]);
  await audio.output.setSoundPack(null);
  resolveRead(PACK_FILE);
  await preparation;
  expect(await identifySnare(audio)).toBe('bundled');
});

test.each([
  ['missing', () => Promise.reject(new Error('no such file'))],
  ['corrupt', async () => new Uint8Array(100)],
])('a %s pack file falls back to the bundled sample with a warning', async (_, readSample) => {
  const audio = createOfflineAudio();
  const onWarning = jest.fn();
  audio.output.subscribeToWarnings(onWarning);
  await audio.output.setSoundPack(createSoundPack(readSample));
  await audio.output.preparePlayback([]);
  expect(await identifySnare(audio)).toBe('bundled');
  expect(onWarning).toHaveBeenCalledWith(expect.stringContaining('snare.flac'));
});

test('a failed read of a bundled file is retried by the next preparePlayback', async () => {
  const { output, host } = createOfflineAudio();
  host.readBundledSamples.mockRejectedValueOnce(new Error('disk full'));
  await expect(output.preparePlayback([])).rejects.toThrow('disk full');
  await expect(output.preparePlayback([])).resolves.toBeUndefined();
});
