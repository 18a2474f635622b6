import { createFakeAudioOutput } from './fake-audio-output';
import { createFakeVideoEmbed } from './fake-video-embed';
import { createMemoryKeyValueStore } from './memory-key-value-store';
import { createMemoryFileStore } from '../../dev/files/memory-file-store';
import { createFakeMidiInput } from '../../dev/kit/fake-midi-input';

export function createTestServices() {
  return {
    audioOutput: createFakeAudioOutput(),
    fileStore: createMemoryFileStore(),
    keyValueStore: createMemoryKeyValueStore(),
    midiInput: createFakeMidiInput(),
    videoEmbed: createFakeVideoEmbed(),
  };
}
