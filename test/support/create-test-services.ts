import { createFakeAudioOutput } from './fake-audio-output';
import { createFakeVideoEmbed } from './fake-video-embed';
import { createMemoryKeyValueStore } from './memory-key-value-store';
import { createMemoryFileStore } from '../../dev/files/memory-file-store';
import { createFakeMidiInput } from '../../dev/kit/fake-midi-input';
import { createFakeDownloadSource } from '../../dev/network/fake-download-source';
import { createFakeNetworkStatus } from '../../dev/network/fake-network-status';
import { createFakeShareSheet } from '../../dev/sharing/fake-share-sheet';

export function createTestServices() {
  const fileStore = createMemoryFileStore();
  const networkStatus = createFakeNetworkStatus();
  return {
    audioOutput: createFakeAudioOutput(),
    downloadSource: createFakeDownloadSource(fileStore.privateDirectory, networkStatus),
    fileStore,
    keyValueStore: createMemoryKeyValueStore(),
    midiInput: createFakeMidiInput(),
    networkStatus,
    shareSheet: createFakeShareSheet(fileStore.privateDirectory),
    videoEmbed: createFakeVideoEmbed(),
  };
}
