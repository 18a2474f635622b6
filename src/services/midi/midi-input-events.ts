import type { Emitter } from 'nanoevents';

import type { MidiPacket } from '@/lib/midi/midi-packet';

import type { BluetoothState, MidiInput, MidiSource } from './midi-input';

export type MidiInputEvents = {
  devices: (devices: MidiSource[]) => void;
  bluetoothState: (state: BluetoothState) => void;
  exclusion: (description: string) => void;
  packet: (packet: MidiPacket) => void;
};

type Subscriptions = Pick<
  MidiInput,
  'subscribeToDevices' | 'subscribeToBluetoothState' | 'subscribeToExclusions' | 'subscribeToPackets'
>;

export function createSubscriptions(events: Emitter<MidiInputEvents>): Subscriptions {
  return {
    subscribeToDevices: (listener) => events.on('devices', listener),
    subscribeToBluetoothState: (listener) => events.on('bluetoothState', listener),
    subscribeToExclusions: (listener) => events.on('exclusion', listener),
    subscribeToPackets: (listener) => events.on('packet', listener),
  };
}
