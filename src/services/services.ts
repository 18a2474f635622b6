import type { AudioOutput } from './audio/audio-output';
import type { FileStore } from './files/file-store';
import type { KeyValueStore } from './key-value-store';
import type { MidiInput } from './midi/midi-input';
import type { VideoEmbed } from './video/video-embed';

/** Everything that touches the device. Entry points construct it and pass it to `App`. */
export type Services = {
  audioOutput: AudioOutput;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  midiInput: MidiInput;
  videoEmbed: VideoEmbed;
};
