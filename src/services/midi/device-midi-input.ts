import type { MidiInput } from './midi-input';

export function createDeviceMidiInput(): MidiInput {
  return {};
}
