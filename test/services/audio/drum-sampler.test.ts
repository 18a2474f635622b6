import { LAYER_VELOCITIES } from '@/lib/audio/velocity';
import { DRUM_VOICES } from '@/lib/score/voices';

import { buildWavFile } from '../../../dev/build-wav-file';
import { expectTimesWithin1Ms } from '../../support/audio-signals';
import { createOfflineAudio, FULL_SCALE } from '../../support/offline-audio';

const SILENCE = 1e-4;
const AUDIBLE = 0.01;

async function prepareAudio(options) {
  const audio = createOfflineAudio(options);
  await audio.output.preparePlayback([]);
  return audio;
}

/** Gives every voice three one-second layers with the value `getValue(timeMs)`. */
function prepareSyntheticKit(getValue) {
  const bytes = buildWavFile(3000, getValue);
  return prepareAudio({ readBundledSamples: async () => bytes });
}

test.each(DRUM_VOICES)('each layer of %s starts within 1 ms', async (voice) => {
  const { output, renderSignal } = await prepareAudio({ durationMs: 1000 });
  LAYER_VELOCITIES.forEach((velocity, index) => {
    setTimeout(() => output.scheduleDrum(voice, velocity, index * 300 + 100), index * 300);
    setTimeout(() => output.stopScheduledSounds(), index * 300 + 120);
  });
  expectTimesWithin1Ms((await renderSignal()).findOnsetsMs(0.001), [100, 400, 700]);
});

test.each([
  [1, 200],
  [55, 200],
  [56, 400],
  [100, 400],
  [101, 600],
  [127, 600],
])('velocity %i plays the layer recorded at %i Hz', async (velocity, expectedHz) => {
  const getLayerHz = (timeMs) => 200 * (Math.floor(timeMs / 1000) + 1);
  const audio = await prepareSyntheticKit((timeMs) => Math.sin((2 * Math.PI * getLayerHz(timeMs) * timeMs) / 1000));
  audio.output.playDrum('snare', velocity);
  expect((await audio.renderSignal()).getFrequencyHz(0, 900)).toBeCloseTo(expectedHz, 0);
});

test('a ghost note is at least 12 dB below an accent', async () => {
  const { output, renderSignal } = await prepareAudio();
  output.scheduleDrum('snare', 40, 0);
  output.scheduleDrum('snare', 122, 1000);
  const signal = await renderSignal();
  expect(signal.getPeak(0, 500)).toBeLessThan(signal.getPeak(1000, 1500) / 4);
});

test('kick, snare and crash together at full velocity do not clip', async () => {
  const { output, renderSignal } = await prepareAudio();
  for (const voice of ['kick', 'snare', 'crash']) output.playDrum(voice, 127);
  expect((await renderSignal()).getPeak()).toBeLessThan(1);
});

test('the metronome volume does not affect the drums', async () => {
  const { output, renderSignal } = await prepareSyntheticKit(() => 1);
  output.setMetronomeVolume(0);
  output.playDrum('kick', 127);
  expect((await renderSignal()).getValue(500)).toBeCloseTo(FULL_SCALE);
});

describe('choke', () => {
  test.each(['hihatClosed', 'hihatPedal'])('a scheduled %s chokes the open hi-hat at its own time', async (voice) => {
    const { output, renderSignal } = await prepareAudio();
    output.scheduleDrum('hihatOpen', 127, 0);
    output.scheduleDrum(voice, 1, 300);
    const signal = await renderSignal();
    expect(signal.getPeak(280, 300)).toBeGreaterThan(AUDIBLE);
    expect(signal.getPeak(360)).toBeLessThan(SILENCE);
  });

  test('a live pedal stroke chokes the live open hi-hat', async () => {
    const { output, advanceTo, renderSignal } = await prepareAudio();
    output.playDrum('hihatOpen', 127);
    advanceTo(300);
    output.playDrum('hihatPedal', 1);
    expect((await renderSignal()).getPeak(360)).toBeLessThan(SILENCE);
  });

  test('a cancelled closed hi-hat does not choke the open one', async () => {
    const { output, advanceTo, renderSignal } = await prepareAudio();
    output.scheduleDrum('hihatOpen', 127, 0);
    output.scheduleDrum('hihatClosed', 1, 300);
    advanceTo(100);
    output.cancelScheduledSounds(200);
    expect((await renderSignal()).getPeak(600)).toBeGreaterThan(AUDIBLE);
  });

  test('a choke at 410 ms stops the crash', async () => {
    const { output, advanceTo, renderSignal } = await prepareAudio();
    output.playDrum('crash', 112);
    advanceTo(410);
    output.chokeCymbal('crash');
    const signal = await renderSignal();
    expect(signal.getPeak(400, 410)).toBeGreaterThan(AUDIBLE);
    expect(signal.getPeak(460)).toBeLessThan(SILENCE);
  });

  test('choking the crash does not affect the ride', async () => {
    const { output, advanceTo, renderSignal } = await prepareAudio();
    output.playDrum('rideBell', 127);
    advanceTo(100);
    output.chokeCymbal('crash');
    expect((await renderSignal()).getPeak(300)).toBeGreaterThan(AUDIBLE);
  });
});

describe('stopScheduledSounds', () => {
  test('fades a sounding voice without a discontinuity', async () => {
    const { output, advanceTo, renderSignal } = await prepareSyntheticKit(() => 1);
    output.scheduleDrum('crash', 127, 0);
    advanceTo(300);
    output.stopScheduledSounds();
    const signal = await renderSignal();
    expect(signal.getPeak(360)).toBe(0);
    expect(signal.getMaxStep(100)).toBeLessThan(0.005);
  });

  test('does not affect a live hit', async () => {
    const { output, advanceTo, renderSignal } = await prepareAudio();
    output.playDrum('crash', 127);
    advanceTo(100);
    output.stopScheduledSounds();
    expect((await renderSignal()).getPeak(500)).toBeGreaterThan(AUDIBLE);
  });
});

describe('nodes', () => {
  test('a repeated live hit creates no source', async () => {
    const { output, host, advanceTo } = await prepareAudio();
    output.playDrum('snare', 100);
    advanceTo(30);
    host.context.createBufferSource.mockClear();
    output.playDrum('snare', 100);
    expect(host.context.createBufferSource).not.toHaveBeenCalled();
  });

  test('finished and cancelled voices are disconnected', async () => {
    const { output, connectedNodes, advanceTo } = await prepareAudio();
    const idleNodeCount = connectedNodes.size;
    output.playDrum('snare', 100);
    output.scheduleDrum('kick', 100, 100);
    output.scheduleDrum('crash', 100, 500);
    output.cancelScheduledSounds(400);
    advanceTo(1500);
    expect(connectedNodes.size).toBe(idleNodeCount);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a suspended session', () => {
  test('is activated by a live hit, which then sounds', async () => {
    const { output, host, renderSignal } = await prepareAudio();
    host.session.isRunning.mockReturnValueOnce(false);
    output.playDrum('snare', 127);
    await jest.advanceTimersByTimeAsync(0);
    expect(host.session.activateSession).toHaveBeenCalledTimes(2);
    expect((await renderSignal()).getPeak()).toBeGreaterThan(AUDIBLE);
  });

  test('that cannot be activated drops the hit with a warning', async () => {
    const { output, host, renderSignal } = await prepareAudio();
    const onWarning = jest.fn();
    output.subscribeToWarnings(onWarning);
    host.session.isRunning.mockReturnValue(false);
    host.session.activateSession.mockRejectedValue(new Error('call in progress'));
    output.playDrum('snare', 127);
    await jest.advanceTimersByTimeAsync(0);
    expect(onWarning).toHaveBeenCalledWith(expect.stringContaining('call in progress'));
    expect((await renderSignal()).getPeak()).toBe(0);
  });
});
