import { createDeviceAudioOutput } from '@/services/audio/device-audio-output';
import { createDeviceKeyValueStore } from '@/services/device-key-value-store';
import type { Services } from '@/services/services';

import { createDevFileStore } from './files/dev-file-store';
import { createFakeMidiInput } from './kit/fake-midi-input';
import { createDevVideoEmbed } from './video/dev-video-embed';

/** The app's services, with the controls of each fake. */
export type DevServices = Services & {
  fileStore: ReturnType<typeof createDevFileStore>;
  midiInput: ReturnType<typeof createFakeMidiInput>;
};

export function createDevServices(): DevServices {
  return {
    audioOutput: createDeviceAudioOutput(),
    fileStore: createDevFileStore(),
    keyValueStore: createDeviceKeyValueStore(),
    midiInput: createFakeMidiInput(),
    videoEmbed: createDevVideoEmbed(),
  };
}
