import { createDeviceAudioOutput } from './audio/device-audio-output';
import { createDeviceKeyValueStore } from './device-key-value-store';
import { createDeviceFileStore } from './files/device-file-store';
import { createDeviceMidiInput } from './midi/device-midi-input';
import { createDeviceDownloadSource } from './network/device-download-source';
import { createDeviceNetworkStatus } from './network/device-network-status';
import type { Services } from './services';
import { createDeviceShareSheet } from './sharing/device-share-sheet';
import { createDeviceVideoEmbed } from './video/device-video-embed';

export function createDeviceServices(): Services {
  return {
    audioOutput: createDeviceAudioOutput(),
    downloadSource: createDeviceDownloadSource(),
    fileStore: createDeviceFileStore(),
    keyValueStore: createDeviceKeyValueStore(),
    midiInput: createDeviceMidiInput(),
    networkStatus: createDeviceNetworkStatus(),
    shareSheet: createDeviceShareSheet(),
    videoEmbed: createDeviceVideoEmbed(),
  };
}
