import { buildFakeSoundPack } from '../../dev/network/build-fake-sound-pack';
import { createOfflineAudio } from '../support/offline-audio';
import { unpackArchive } from '../support/unpack-archive';

const BEEP_END_MS = 300;

async function renderCrash(soundPack) {
  const { output, renderSignal } = createOfflineAudio();
  await output.setSoundPack(soundPack);
  await output.preparePlayback([]);
  output.playDrum('crash', 127);
  return renderSignal();
}

test('the fake pack replaces the long bundled crash with a short beep', async () => {
  const files = await unpackArchive(buildFakeSoundPack());
  const packSignal = await renderCrash({ readSample: async (name) => files.find(({ path }) => path === name).bytes });
  const bundledSignal = await renderCrash(null);
  expect(packSignal.getPeak()).toBeGreaterThan(0.1);
  expect(packSignal.getPeak(BEEP_END_MS)).toBe(0);
  expect(bundledSignal.getPeak(BEEP_END_MS)).toBeGreaterThan(0.01);
});
