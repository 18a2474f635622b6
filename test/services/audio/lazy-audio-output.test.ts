import { createLazyAudioOutput } from '@/services/audio/lazy-audio-output';

function createOutputs() {
  const output = {
    setMasterVolume: jest.fn(),
    setMetronomeVolume: jest.fn(),
    setSoundPack: jest.fn(async () => undefined),
    subscribeToWarnings: jest.fn(),
    playDrum: jest.fn(),
  };
  const createOutput = jest.fn(() => output);
  return { output, createOutput, lazyOutput: createLazyAudioOutput(createOutput) };
}

test('the calls of start-up create no output', async () => {
  const { lazyOutput, createOutput } = createOutputs();
  lazyOutput.setMasterVolume(0.3);
  lazyOutput.setMetronomeVolume(0.6);
  lazyOutput.subscribeToWarnings(jest.fn());
  await lazyOutput.setSoundPack(null);
  expect(createOutput).not.toHaveBeenCalled();
});

test('two sounds share one output', () => {
  const { lazyOutput, createOutput } = createOutputs();
  lazyOutput.playDrum('snare', 100);
  lazyOutput.playDrum('kick', 90);
  expect(createOutput).toHaveBeenCalledTimes(1);
});

describe.each([
  ['setMasterVolume', 0.3],
  ['setMetronomeVolume', 0.6],
  ['setSoundPack', { readSample: jest.fn() }],
])('%s', (method, value) => {
  test('is applied when the output is created', async () => {
    const { lazyOutput, output } = createOutputs();
    await lazyOutput[method](value);
    lazyOutput.playDrum('snare', 100);
    expect(output[method]).toHaveBeenLastCalledWith(value);
  });

  test('reaches an existing output', async () => {
    const { lazyOutput, output } = createOutputs();
    lazyOutput.playDrum('snare', 100);
    await lazyOutput[method](value);
    expect(output[method]).toHaveBeenLastCalledWith(value);
  });
});

test('a listener that subscribed before the output was created receives its warnings', () => {
  const { lazyOutput, output } = createOutputs();
  const listener = jest.fn();
  lazyOutput.subscribeToWarnings(listener);
  lazyOutput.playDrum('snare', 100);
  const [[reportWarning]] = output.subscribeToWarnings.mock.calls;
  reportWarning('Decoding failed');
  expect(listener).toHaveBeenCalledWith('Decoding failed');
});

test('preparePlayback rejects when the output cannot be created', async () => {
  const lazyOutput = createLazyAudioOutput(() => {
    throw new Error('No audio device');
  });
  await expect(lazyOutput.preparePlayback([])).rejects.toThrow('No audio device');
});
