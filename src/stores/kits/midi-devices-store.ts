import { create } from 'zustand';

import type { BluetoothState, MidiSource } from '@/services/midi/midi-input';

export type MidiDevice = MidiSource & {
  connected: boolean;
  /** The state of an attempt to connect that has not succeeded. */
  attempt: 'pending' | 'failed' | null;
  /** The distinct notes that had no lane when the device sent them, oldest first. */
  unmappedNotes: readonly number[];
};

type MidiDevicesState = {
  devices: readonly MidiDevice[];
  /** The user's choice among several connected devices. */
  selectedDeviceId: string | null;
  bluetoothState: BluetoothState;
  /** `finished` means that the scan ran its full time. */
  scanStatus: 'idle' | 'scanning' | 'finished' | 'failed';
};

export const useMidiDevicesStore = create<MidiDevicesState>(() => ({
  devices: [],
  selectedDeviceId: null,
  bluetoothState: 'undetermined',
  scanStatus: 'idle',
}));

export function findDevice(deviceId: string): MidiDevice | undefined {
  return useMidiDevicesStore.getState().devices.find(({ id }) => id === deviceId);
}

/** Every connected device plays. The active one is named on Home and edited in MIDI Setup. */
export function findActiveDevice({ devices, selectedDeviceId }: MidiDevicesState): MidiDevice | undefined {
  const connectedDevices = devices.filter((device) => device.connected);
  return connectedDevices.find(({ id }) => id === selectedDeviceId) ?? connectedDevices[0];
}

export function updateDevice(deviceId: string, changes: Partial<MidiDevice>): void {
  useMidiDevicesStore.setState(({ devices }) => ({
    devices: devices.map((device) => (device.id === deviceId ? { ...device, ...changes } : device)),
  }));
}

export function selectDevice(deviceId: string): void {
  useMidiDevicesStore.setState({ selectedDeviceId: deviceId });
}
