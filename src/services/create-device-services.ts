import { createDeviceAudioOutput } from './audio/device-audio-output';
import { createDeviceKeyValueStore } from './device-key-value-store';
import { createDeviceFileStore } from './files/device-file-store';
import { createDeviceMidiInput } from './midi/device-midi-input';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    audioOutput: createDeviceAudioOutput(),
    fileStore: createDeviceFileStore(),
    keyValueStore: createDeviceKeyValueStore(),
    midiInput: createDeviceMidiInput(),
  };
}
