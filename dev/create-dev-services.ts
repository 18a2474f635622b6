import { createDeviceAudioOutput } from '@/services/audio/device-audio-output';
import { createDeviceKeyValueStore } from '@/services/device-key-value-store';
import type { Services } from '@/services/services';

import { createDevFileStore } from './files/dev-file-store';
import { createFakeMidiInput } from './kit/fake-midi-input';
import { createFakeDownloadSource, type FakeDownloadSource } from './network/fake-download-source';
import { createFakeNetworkStatus, type FakeNetworkStatus } from './network/fake-network-status';
import { createDevShareSheet } from './sharing/dev-share-sheet';
import { createDevVideoEmbed } from './video/dev-video-embed';

/** The app's services, with the controls of each fake. */
export type DevServices = Services & {
  downloadSource: FakeDownloadSource;
  fileStore: ReturnType<typeof createDevFileStore>;
  midiInput: ReturnType<typeof createFakeMidiInput>;
  networkStatus: FakeNetworkStatus;
};

export function createDevServices(): DevServices {
  const fileStore = createDevFileStore();
  const networkStatus = createFakeNetworkStatus();
  return {
    audioOutput: createDeviceAudioOutput(),
    downloadSource: createFakeDownloadSource(fileStore.privateDirectory, networkStatus),
    fileStore,
    keyValueStore: createDeviceKeyValueStore(),
    midiInput: createFakeMidiInput(),
    networkStatus,
    shareSheet: createDevShareSheet(fileStore.privateDirectory),
    videoEmbed: createDevVideoEmbed(),
  };
}
