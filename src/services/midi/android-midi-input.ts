import { createNanoEvents } from 'nanoevents';

import { createAndroidScanner } from './android-scanner';
import type { BluetoothState, MidiInput, MidiSource } from './midi-input';
import { createSubscriptions, type MidiInputEvents } from './midi-input-events';
import type { AndroidKitMidi, AndroidMidiDevice } from '../../../modules/kit-midi';

/** `MidiDeviceInfo.TYPE_USB`. */
const USB_DEVICE_TYPE = 1;
const OPEN_TIMEOUT_MS = 15_000;
const SCAN_TIMEOUT_MS = 10_000;
/** Long enough to restart a drum module. */
const RECONNECT_SCAN_TIMEOUT_MS = 60_000;

function isUsbSource({ type, outputPortCount }: AndroidMidiDevice): boolean {
  return type === USB_DEVICE_TYPE && outputPortCount > 0;
}

/** Prefers `product`, because `name` can end in a number that changes with each connection. */
function createUsbSource({ id, name, product }: AndroidMidiDevice): MidiSource {
  return { id, name: product?.trim() || name?.trim() || 'MIDI device', transport: 'usb' };
}

async function readBluetoothState(kitMidi: AndroidKitMidi): Promise<BluetoothState> {
  const radioState = await kitMidi.getRadioState();
  if (radioState === 'unsupported' || !(await kitMidi.isMidiSupported())) return 'unsupported';
  const { granted, canAskAgain } = await kitMidi.getBluetoothPermission();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return radioState === 'on' ? 'ready' : 'off';
}

/** `MidiManager` has no timeout of its own. */
function openSource(kitMidi: AndroidKitMidi, { id, transport }: MidiSource): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutMessage = `deviceId ${id} did not open within ${OPEN_TIMEOUT_MS} ms`;
    const timer = setTimeout(() => reject(new Error(timeoutMessage)), OPEN_TIMEOUT_MS);
    const request = transport === 'usb' ? kitMidi.openUsbDevice(id) : kitMidi.openBluetoothDevice(id);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Lists USB devices from `MidiManager` and Bluetooth devices from scans. */
export function createAndroidMidiInput(kitMidi: AndroidKitMidi): MidiInput {
  const events = createNanoEvents<MidiInputEvents>();
  const scanner = createAndroidScanner(kitMidi);
  const sources = new Map<string, MidiSource>();
  const openedIds = new Set<string>();
  const advertisingIds = new Set<string>();
  /** Connected Bluetooth devices that were lost, and that the running scan is looking for. */
  const lostIds = new Set<string>();

  kitMidi.addListener('onMidiPacket', (packet) => events.emit('packet', packet));

  kitMidi.addListener('onMidiDeviceAdded', (device) => {
    if (isUsbSource(device)) addSource(createUsbSource(device));
  });

  kitMidi.addListener('onMidiDeviceRemoved', ({ id, type }) => {
    if (type === USB_DEVICE_TYPE) {
      removeSources([id]);
    } else if (openedIds.has(id)) {
      // Closing a Bluetooth device also removes it from `MidiManager`, but that device can be opened again.
      removeSources([id]);
      void scanForLostDevice(id);
    }
  });

  kitMidi.addListener('onScanResult', ({ address, name }) => {
    advertisingIds.add(address);
    // Scanning takes radio time from MIDI packets.
    if (lostIds.delete(address) && lostIds.size === 0) scanner.stopScan();
    addSource({ id: address, name: name?.trim() || address, transport: 'bluetooth' });
  });

  kitMidi.addListener('onRadioStateChange', async ({ state }) => {
    if (state !== 'on') {
      scanner.stopScan();
      // Some Android versions report no disconnection when the radio turns off.
      removeSources(listBluetoothIds());
    }
    events.emit('bluetoothState', await readBluetoothState(kitMidi));
  });

  function listBluetoothIds(): string[] {
    return [...sources.values()].filter(({ transport }) => transport === 'bluetooth').map(({ id }) => id);
  }

  function addSource(source: MidiSource): void {
    if (sources.has(source.id)) return;
    sources.set(source.id, source);
    events.emit('devices', [...sources.values()]);
  }

  function removeSources(deviceIds: readonly string[]): void {
    const listedIds = deviceIds.filter((deviceId) => sources.has(deviceId));
    if (listedIds.length === 0) return;
    for (const deviceId of listedIds) sources.delete(deviceId);
    void Promise.allSettled(listedIds.map(disconnectDevice));
    events.emit('devices', [...sources.values()]);
  }

  async function scanForLostDevice(deviceId: string): Promise<void> {
    lostIds.add(deviceId);
    // The user did not start this scan, so its failure is not reported.
    const outcome = await scanner.runScan(RECONNECT_SCAN_TIMEOUT_MS).catch(() => 'failed');
    if (outcome !== 'stopped') lostIds.clear();
  }

  function disconnectDevice(deviceId: string): Promise<void> {
    openedIds.delete(deviceId);
    return kitMidi.closeDevice(deviceId);
  }

  return {
    hasSystemBluetoothPicker: false,
    async listDevices() {
      const usbSources = (await kitMidi.listDevices()).filter(isUsbSource).map(createUsbSource);
      for (const source of usbSources) sources.set(source.id, source);
      return [...sources.values()];
    },
    async connectDevice(deviceId) {
      const source = sources.get(deviceId);
      if (!source) throw new Error(`Unknown deviceId ${deviceId}`);
      openedIds.add(deviceId);
      try {
        await openSource(kitMidi, source);
      } catch (error) {
        await disconnectDevice(deviceId);
        throw error;
      }
    },
    disconnectDevice,
    getBluetoothState: () => readBluetoothState(kitMidi),
    async requestBluetoothAccess() {
      // `canAskAgain` is also false after the user dismisses the prompt, so `denied` requests again.
      // Android answers a permanently denied request at once, without a prompt.
      const state = await readBluetoothState(kitMidi);
      if (state !== 'undetermined' && state !== 'denied') return state;
      await kitMidi.requestBluetoothPermission();
      return readBluetoothState(kitMidi);
    },
    async scanBluetooth() {
      lostIds.clear();
      advertisingIds.clear();
      if ((await scanner.runScan(SCAN_TIMEOUT_MS)) === 'stopped') return;
      // A connected device does not advertise.
      removeSources(listBluetoothIds().filter((id) => !advertisingIds.has(id) && !openedIds.has(id)));
    },
    stopBluetoothScan: async () => scanner.stopScan(),
    ...createSubscriptions(events),
  };
}
