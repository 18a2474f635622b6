import { createNanoEvents } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand';

import type { MidiPacket } from '@/lib/midi/midi-packet';
import { GENERAL_MIDI_NOTES } from '@/lib/score/general-midi';
import type { DrumVoice } from '@/lib/score/voices';
import type { BluetoothState, MidiInput, MidiSource, MidiTransport } from '@/services/midi/midi-input';

export const USB_KIT_NAME = 'TD-17';
export const SECOND_KIT_NAME = 'Alesis Nitro';
export const BLUETOOTH_KIT_NAME = 'EFNOTE 5';

export const DISCOVERY_DELAY_MS = 1000;
export const SCAN_DURATION_MS = 10_000;

const NOTE_ON_CHANNEL_10 = 0x99;

type FakeMidiState = {
  devices: MidiSource[];
  bluetoothState: BluetoothState;
  /** A scan finds `BLUETOOTH_KIT_NAME`. */
  isBluetoothKitInRange: boolean;
  /** Connections and scans reject. */
  isFailing: boolean;
};

/** `deviceName` defaults to the first device, `timestampMs` to now and `receivedAtMs` to `timestampMs`. */
type SendOptions = { deviceName?: string; timestampMs?: number; receivedAtMs?: number };

export type FakeMidiInput = MidiInput & {
  store: StoreApi<FakeMidiState>;
  /** Lists the device under a new ID, as the operating system does. */
  plugDevice(name?: string, transport?: MidiTransport): void;
  /** Without `transport`, removes the device from every transport. */
  unplugDevice(name?: string, transport?: MidiTransport): void;
  /** Sends on each transport of the device that the app has connected. */
  sendBytes(bytes: readonly number[], options?: SendOptions): void;
  playVoice(voice: DrumVoice, options?: SendOptions & { velocity?: number }): void;
};

/** A `MidiInput` that behaves like Android's: a scan adds Bluetooth devices to the list. */
export function createFakeMidiInput(): FakeMidiInput {
  const store = createStore<FakeMidiState>(() => ({
    devices: [],
    bluetoothState: 'undetermined',
    isBluetoothKitInRange: true,
    isFailing: false,
  }));
  const events = createNanoEvents<{ packet: (packet: MidiPacket) => void }>();
  const connectedIds = new Set<string>();
  let plugCount = 0;
  let finishScan: (() => void) | undefined;

  function plugDevice(name = USB_KIT_NAME, transport: MidiTransport = 'usb'): void {
    const { devices } = store.getState();
    if (devices.some((device) => device.name === name && device.transport === transport)) return;
    store.setState({ devices: [...devices, { id: `port-${++plugCount}`, name, transport }] });
  }

  function unplugDevice(name = USB_KIT_NAME, transport?: MidiTransport): void {
    const isUnplugged = (device: MidiSource): boolean =>
      device.name === name && (transport === undefined || device.transport === transport);
    store.setState(({ devices }) => ({ devices: devices.filter((device) => !isUnplugged(device)) }));
  }

  function sendBytes(bytes: readonly number[], options: SendOptions = {}): void {
    const { devices } = store.getState();
    const { deviceName = devices.at(0)?.name, timestampMs = performance.now(), receivedAtMs = timestampMs } = options;
    for (const { id, name } of devices) {
      if (name === deviceName && connectedIds.has(id))
        events.emit('packet', { deviceId: id, bytes, timestampMs, receivedAtMs });
    }
  }

  async function scanBluetooth(): Promise<void> {
    if (store.getState().isFailing) throw new Error('Simulated scan failure');
    const discoveryTimeout = setTimeout(() => {
      if (isBluetoothKitReachable(store.getState())) plugDevice(BLUETOOTH_KIT_NAME, 'bluetooth');
    }, DISCOVERY_DELAY_MS);
    const scanTimeout = setTimeout(() => finishScan?.(), SCAN_DURATION_MS);
    await new Promise<void>((resolve) => (finishScan = resolve));
    clearTimeout(discoveryTimeout);
    clearTimeout(scanTimeout);
  }

  function subscribeToField<Key extends keyof FakeMidiState>(
    key: Key,
    listener: (value: FakeMidiState[Key]) => void,
  ): () => void {
    return store.subscribe((state, previous) => {
      if (state[key] !== previous[key]) listener(state[key]);
    });
  }

  store.subscribe((state, previous) => {
    if (isBluetoothKitReachable(previous) && !isBluetoothKitReachable(state)) unplugDevice(BLUETOOTH_KIT_NAME);
  });

  return {
    store,
    plugDevice,
    unplugDevice,
    sendBytes,
    playVoice: (voice, { velocity = 100, ...options } = {}) =>
      sendBytes([NOTE_ON_CHANNEL_10, GENERAL_MIDI_NOTES[voice], velocity], options),

    hasSystemBluetoothPicker: false,
    listDevices: async () => store.getState().devices,
    async connectDevice(deviceId) {
      if (store.getState().isFailing) throw new Error(`Simulated connection failure for deviceId ${deviceId}`);
      connectedIds.add(deviceId);
    },
    async disconnectDevice(deviceId) {
      connectedIds.delete(deviceId);
    },
    getBluetoothState: async () => store.getState().bluetoothState,
    async requestBluetoothAccess() {
      if (store.getState().bluetoothState === 'undetermined') store.setState({ bluetoothState: 'ready' });
      return store.getState().bluetoothState;
    },
    scanBluetooth,
    stopBluetoothScan: async () => finishScan?.(),
    subscribeToDevices: (listener) => subscribeToField('devices', listener),
    subscribeToBluetoothState: (listener) => subscribeToField('bluetoothState', listener),
    subscribeToExclusions: () => () => undefined,
    subscribeToPackets: (listener) => events.on('packet', listener),
  };
}

function isBluetoothKitReachable({ bluetoothState, isBluetoothKitInRange }: FakeMidiState): boolean {
  return bluetoothState === 'ready' && isBluetoothKitInRange;
}
