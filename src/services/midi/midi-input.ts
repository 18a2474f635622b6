import type { MidiPacket } from '@/lib/midi/midi-packet';

/** In order of preference. */
export const MIDI_TRANSPORTS = ['usb', 'bluetooth'] as const;

export type MidiTransport = (typeof MIDI_TRANSPORTS)[number];

/** `id` is stable while the device is listed and can change when it returns. `name` does not change. */
export type MidiSource = { id: string; name: string; transport: MidiTransport };

/** `undetermined` means that the permission prompt can still be shown. */
export type BluetoothState = 'undetermined' | 'ready' | 'off' | 'denied' | 'unsupported';

/** USB and Bluetooth MIDI input. Each `subscribeTo…` method returns the function that unsubscribes. */
export type MidiInput = {
  /** True on iOS, where `scanBluetooth` presents the system picker and only paired devices are listed. */
  hasSystemBluetoothPicker: boolean;
  /** Lists the devices that can be connected: plugged in, paired, or found by a scan. */
  listDevices(): Promise<MidiSource[]>;
  /** Starts the device's packets. Rejects when the device cannot be opened. */
  connectDevice(deviceId: string): Promise<void>;
  /** Stops the device's packets. Does nothing for a device that is not connected. */
  disconnectDevice(deviceId: string): Promise<void>;
  /** Never shows a prompt. */
  getBluetoothState(): Promise<BluetoothState>;
  /** Shows the permission prompt when the state is `undetermined`, and resolves to the resulting state. */
  requestBluetoothAccess(): Promise<BluetoothState>;
  /** Resolves when the scan times out or is stopped, or the picker closes. Results arrive as device changes. */
  scanBluetooth(): Promise<void>;
  /** Does nothing when no scan is running. */
  stopBluetoothScan(): Promise<void>;
  /** Reports the whole list after each change. A connected device that leaves the list is disconnected. */
  subscribeToDevices(listener: (devices: MidiSource[]) => void): () => void;
  subscribeToBluetoothState(listener: (state: BluetoothState) => void): () => void;
  /** Describes each source that a device list omits because it is not a kit, such as a network session. */
  subscribeToExclusions(listener: (description: string) => void): () => void;
  subscribeToPackets(listener: (packet: MidiPacket) => void): () => void;
};
