import { Asset } from 'expo-asset';
import { AppState } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import { createDeviceAudioOutput } from '@/services/audio/device-audio-output';

jest.mock('react-native-audio-api', () => {
  const library = require('react-native-audio-api/mock');
  // The library's own mock omits these methods.
  library.AudioManager.observeAudioInterruptions = () => undefined;
  library.AudioManager.setAudioSessionOptions = () => undefined;
  return library;
});

const ASSET_URI = 'file:///cache/ExponentAsset-1.flac';

function createDevice() {
  const listeners = {};
  const addListener = (name, listener) => void (listeners[name] = listener);
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation(addListener);
  jest.spyOn(AudioManager, 'addSystemEventListener').mockImplementation(addListener);
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri: ASSET_URI }) });
  const spies = {
    fetch: jest.spyOn(globalThis, 'fetch').mockResolvedValue({ arrayBuffer: async () => new ArrayBuffer(8) }),
    resume: jest.spyOn(AudioContext.prototype, 'resume'),
    suspend: jest.spyOn(AudioContext.prototype, 'suspend'),
    decodeAudioData: jest.spyOn(AudioContext.prototype, 'decodeAudioData'),
    observeInterruptions: jest.spyOn(AudioManager, 'observeAudioInterruptions'),
    setSessionOptions: jest.spyOn(AudioManager, 'setAudioSessionOptions'),
  };
  const output = createDeviceAudioOutput();
  const onInterruption = jest.fn();
  output.subscribeToInterruptions(onInterruption);

  function setAppState(state) {
    AppState.currentState = state;
    listeners.change(state);
  }

  return { ...spies, output, listeners, onInterruption, setAppState };
}

async function prepareDevice() {
  const device = createDevice();
  await device.output.preparePlayback([]);
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('the output is not taken from other apps before playback is prepared', () => {
  const { resume, observeInterruptions } = createDevice();
  expect(resume).not.toHaveBeenCalled();
  expect(observeInterruptions).not.toHaveBeenCalled();
});

test('bundled samples are decoded from bytes and never by path', async () => {
  const { fetch, decodeAudioData } = await prepareDevice();
  expect(fetch).toHaveBeenCalledWith(ASSET_URI);
  expect(decodeAudioData.mock.calls).toEqual(Array(15).fill([expect.any(ArrayBuffer)]));
});

test('a resume that never settles does not block a later preparePlayback', async () => {
  const { output, resume } = createDevice();
  resume.mockReturnValueOnce(new Promise(() => undefined));
  void output.preparePlayback([]);
  await expect(output.preparePlayback([])).resolves.toBeUndefined();
});

test('preparePlayback rejects when the context cannot resume', async () => {
  const { output, resume } = createDevice();
  resume.mockRejectedValueOnce(new Error('Failed to resume audio context.'));
  await expect(output.preparePlayback([])).rejects.toThrow('Failed to resume');
});

test.each([
  ['interruption', { type: 'began' }, 1],
  ['interruption', { type: 'ended', shouldResume: true }, 0],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, 1],
  ['routeChange', { reason: 'CategoryChange' }, 0],
])('%s %j is reported %i times', async (name, event, expectedCount) => {
  const { listeners, onInterruption } = await prepareDevice();
  listeners[name](event);
  expect(onInterruption).toHaveBeenCalledTimes(expectedCount);
});

test('preparePlayback takes the audio focus again after an interruption', async () => {
  const { output, listeners, observeInterruptions } = await prepareDevice();
  listeners.interruption({ type: 'began' });
  await output.preparePlayback([]);
  expect(observeInterruptions.mock.calls).toEqual([[true], [true]]);
});

test('leaving the app suspends the context', async () => {
  const { setAppState, suspend } = await prepareDevice();
  setAppState('background');
  expect(suspend).toHaveBeenCalledTimes(1);
});

test('leaving the app abandons the audio focus', async () => {
  const { setAppState, observeInterruptions } = await prepareDevice();
  setAppState('background');
  expect(observeInterruptions).toHaveBeenLastCalledWith(false);
});

test('the context does not resume in the background', async () => {
  const { output, setAppState, resume } = createDevice();
  setAppState('background');
  await output.preparePlayback([]);
  expect(resume).not.toHaveBeenCalled();
});

test('mixing with others selects the mixing session and stays without audio focus', async () => {
  const { output, setSessionOptions, observeInterruptions } = createDevice();
  output.setMixingWithOthers(true);
  await output.preparePlayback([]);
  expect(setSessionOptions.mock.lastCall[0]).toMatchObject({ iosCategory: 'playback', iosOptions: ['mixWithOthers'] });
  expect(observeInterruptions).not.toHaveBeenCalledWith(true);
});

test('ending the mixing restores the exclusive session', async () => {
  const { output, setSessionOptions, observeInterruptions } = await prepareDevice();
  output.setMixingWithOthers(true);
  output.setMixingWithOthers(false);
  expect(setSessionOptions.mock.lastCall[0]).toMatchObject({ iosCategory: 'playback', iosOptions: [] });
  expect(observeInterruptions.mock.calls).toEqual([[true], [false], [true]]);
});
