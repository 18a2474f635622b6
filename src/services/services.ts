import type { AudioOutput } from './audio/audio-output';
import type { FileStore } from './files/file-store';
import type { KeyValueStore } from './key-value-store';
import type { MidiInput } from './midi/midi-input';
import type { DownloadSource } from './network/download-source';
import type { NetworkStatus } from './network/network-status';
import type { ShareSheet } from './sharing/share-sheet';
import type { VideoEmbed } from './video/video-embed';

/** Everything that touches the device. Entry points construct it and pass it to `App`. */
export type Services = {
  audioOutput: AudioOutput;
  downloadSource: DownloadSource;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  midiInput: MidiInput;
  networkStatus: NetworkStatus;
  shareSheet: ShareSheet;
  videoEmbed: VideoEmbed;
};
