import '../../support/mock-app-config';

import { startSound } from '@/features/settings/sound/start-sound';
import { readLog, startLogger } from '@/logging/logger';
import { updateSettings } from '@/stores/settings-store';

import { createMemoryFileStore } from '../../../dev/files/memory-file-store';
import { createFakeAudioOutput } from '../../support/fake-audio-output';
import { createMemoryKeyValueStore } from '../../support/memory-key-value-store';

let audioOutput;
let stopSound;

beforeEach(async () => {
  updateSettings({ masterVolume: 0.8, metronomeVolume: 0.3 });
  audioOutput = createFakeAudioOutput();
  stopSound = await startSound({ audioOutput, fileStore: createMemoryFileStore() });
});

afterEach(() => stopSound());

test('the stored volumes apply at start-up', () => {
  expect(audioOutput.setMasterVolume).toHaveBeenLastCalledWith(0.8);
  expect(audioOutput.setMetronomeVolume).toHaveBeenLastCalledWith(0.3);
});

test('a changed volume applies at once', () => {
  updateSettings({ metronomeVolume: 1 });
  expect(audioOutput.setMetronomeVolume).toHaveBeenLastCalledWith(1);
});

test('a warning of the output is logged', async () => {
  const stopLogger = startLogger(createMemoryKeyValueStore(), () => true);
  audioOutput.emitWarning('Decoding song.ogg failed');
  expect(await readLog()).toMatchObject([{ level: 'warn', source: 'audio', message: 'Decoding song.ogg failed' }]);
  stopLogger();
});
