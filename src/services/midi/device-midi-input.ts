import { Platform } from 'react-native';

import { createAndroidMidiInput } from './android-midi-input';
import { createIosMidiInput } from './ios-midi-input';
import type { MidiInput } from './midi-input';
import { requireKitMidi } from '../../../modules/kit-midi';

export function createDeviceMidiInput(): MidiInput {
  return Platform.OS === 'ios' ? createIosMidiInput(requireKitMidi()) : createAndroidMidiInput(requireKitMidi());
}
