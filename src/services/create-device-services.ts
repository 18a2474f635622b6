import { createDeviceAudioOutput } from './audio/device-audio-output';
import { createDeviceKeyValueStore } from './device-key-value-store';
import { createDeviceFileStore } from './files/device-file-store';
import { createDeviceMidiInput } from './midi/device-midi-input';
import type { Services } from './services';
import { createDeviceVideoEmbed } from './video/device-video-embed';

export function createDeviceServices(): Services {
  return {
    audioOutput: createDeviceAudioOutput(),
    fileStore: createDeviceFileStore(),
    keyValueStore: createDeviceKeyValueStore(),
    midiInput: createDeviceMidiInput(),
    videoEmbed: createDeviceVideoEmbed(),
  };
}
