import { createNanoEvents } from 'nanoevents';

import type { BluetoothState, MidiInput, MidiSource } from './midi-input';
import { createSubscriptions, type MidiInputEvents } from './midi-input-events';
import { unpackUniversalPackets } from './unpack-universal-packets';
import type { CoreBluetoothState, CoreMidiSource, IosKitMidi } from '../../../modules/kit-midi';

const BLUETOOTH_DRIVER = 'com.apple.AppleMIDIBluetoothDriver';

/** Every other driver serves a wired device. Another app's virtual source has no driver. */
const EXCLUDED_DRIVERS = [
  '',
  'com.apple.AppleMIDIIACDriver',
  'com.apple.AppleMIDINetworkDriver',
  'com.apple.AppleMIDIRTPDriver',
];

/** The Bluetooth driver also publishes a source for the iPhone or iPad itself. */
const HOST_SOURCE_NAME = /^(.*\b(iPhone|iPad)\b.*)?Bluetooth$/;

const BLUETOOTH_STATES: Record<Exclude<CoreBluetoothState, 'unknown'>, BluetoothState> = {
  poweredOn: 'ready',
  poweredOff: 'off',
  resetting: 'off',
  unauthorized: 'denied',
  unsupported: 'unsupported',
};

export function createIosMidiInput(kitMidi: IosKitMidi): MidiInput {
  const events = createNanoEvents<MidiInputEvents>();
  const openedIds = new Set<string>();

  function selectKitSources(sources: readonly CoreMidiSource[]): MidiSource[] {
    return sources.flatMap(({ id, name, driver, isOffline }) => {
      if (isOffline) return [];
      if (EXCLUDED_DRIVERS.includes(driver) || HOST_SOURCE_NAME.test(name)) {
        events.emit('exclusion', `name "${name}", driver "${driver}"`);
        return [];
      }
      return [{ id, name: name.trim() || 'MIDI device', transport: driver === BLUETOOTH_DRIVER ? 'bluetooth' : 'usb' }];
    });
  }

  kitMidi.addListener('onMidiSourcesChange', ({ sources }) => {
    const kitSources = selectKitSources(sources);
    const lostIds = [...openedIds].filter((deviceId) => !kitSources.some(({ id }) => id === deviceId));
    void Promise.allSettled(lostIds.map(disconnectDevice));
    events.emit('devices', kitSources);
  });

  kitMidi.addListener('onMidiPacket', ({ words, ...header }) => {
    const bytes = unpackUniversalPackets(words);
    if (bytes.length > 0) events.emit('packet', { ...header, bytes });
  });

  kitMidi.addListener('onBluetoothStateChange', ({ state }) => {
    if (state !== 'unknown') events.emit('bluetoothState', BLUETOOTH_STATES[state]);
  });

  const firstBluetoothState = new Promise<BluetoothState>((resolve) => events.on('bluetoothState', resolve));

  async function requestBluetoothAccess(): Promise<BluetoothState> {
    const state = await kitMidi.startBluetoothMonitor();
    return state === 'unknown' ? firstBluetoothState : BLUETOOTH_STATES[state];
  }

  function disconnectDevice(deviceId: string): Promise<void> {
    openedIds.delete(deviceId);
    return kitMidi.disconnectSource(deviceId);
  }

  return {
    hasSystemBluetoothPicker: true,
    listDevices: async () => selectKitSources(await kitMidi.listSources()),
    connectDevice(deviceId) {
      openedIds.add(deviceId);
      return kitMidi.connectSource(deviceId);
    },
    disconnectDevice,
    async getBluetoothState() {
      return (await kitMidi.isBluetoothPermissionDetermined()) ? requestBluetoothAccess() : 'undetermined';
    },
    requestBluetoothAccess,
    scanBluetooth: () => kitMidi.presentBluetoothPicker(),
    stopBluetoothScan: () => kitMidi.dismissBluetoothPicker(),
    ...createSubscriptions(events),
  };
}
