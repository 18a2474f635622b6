import type { MidiInput } from './midi-input';

/** An input without devices. */
export function createDeviceMidiInput(): MidiInput {
  return {
    hasSystemBluetoothPicker: false,
    listDevices: async () => [],
    connectDevice: (deviceId) => Promise.reject(new Error(`Unknown deviceId ${deviceId}`)),
    disconnectDevice: async () => undefined,
    getBluetoothState: async () => 'unsupported',
    requestBluetoothAccess: async () => 'unsupported',
    scanBluetooth: async () => undefined,
    stopBluetoothScan: async () => undefined,
    subscribeToDevices: () => () => undefined,
    subscribeToBluetoothState: () => () => undefined,
    subscribeToPackets: () => () => undefined,
  };
}
