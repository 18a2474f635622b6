import type { MidiInput } from '@/services/midi/midi-input';

export function createFakeMidiInput(): MidiInput {
  return {};
}
