import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';
import { MIDI_TRANSPORTS, type MidiInput, type MidiSource } from '@/services/midi/midi-input';
import type { KnownKit } from '@/storage/definitions/kits';
import {
  deleteKnownKit,
  findKnownKit,
  registerKit,
  saveKnownKit,
  updateKnownKit,
} from '@/stores/kits/known-kits-store';
import { findDevice, type MidiDevice, updateDevice, useMidiDevicesStore } from '@/stores/kits/midi-devices-store';

import { useActiveKitStore } from '../active-kit-store';
import { inputEvents } from '../input-events';
import { scanForKnownKits } from './bluetooth-scan';

function describeSource({ id, name, transport }: MidiSource): string {
  return `device="${name}" id=${id} transport=${transport}`;
}

/** Returns the devices named `kitName` that are connected or connecting. */
function listOpenDevices(kitName: string): MidiDevice[] {
  const { devices } = useMidiDevicesStore.getState();
  return devices.filter(({ name, connected, attempt }) => name === kitName && (connected || attempt === 'pending'));
}

/** Returns the open devices that are the kit of `source` on another transport. */
function listOtherTransports(source: MidiSource): MidiDevice[] {
  return listOpenDevices(source.name).filter(({ transport }) => transport !== source.transport);
}

/** Closes `source` or cancels its connection attempt. A failure is logged, so the promise never rejects. */
export async function closeDevice(midiInput: MidiInput, source: MidiSource): Promise<void> {
  writeLog('info', 'midi', `Disconnecting ${describeSource(source)}`);
  updateDevice(source.id, { connected: false, attempt: null });
  try {
    await midiInput.disconnectDevice(source.id);
  } catch (error) {
    writeLog('error', 'midi', `disconnectDevice failed for ${describeSource(source)}: ${getErrorMessage(error)}`);
  }
}

/**
 * Opens `source` and then closes the kit's other transport, which would repeat every stroke.
 * A failure is recorded on the device, so the promise never rejects.
 */
export async function connectKit(midiInput: MidiInput, source: MidiSource): Promise<void> {
  const isPending = (): boolean => findDevice(source.id)?.attempt === 'pending';
  for (const device of listOtherTransports(source)) {
    if (!device.connected) void closeDevice(midiInput, device);
  }
  updateDevice(source.id, { attempt: 'pending' });
  try {
    await midiInput.connectDevice(source.id);
  } catch (error) {
    writeLog('error', 'midi', `connectDevice failed for ${describeSource(source)}: ${getErrorMessage(error)}`);
    if (isPending()) updateDevice(source.id, { attempt: 'failed' });
    return;
  }
  if (!isPending() && !findDevice(source.id)?.connected) return closeDevice(midiInput, source);

  registerKit(source);
  writeLog('info', 'midi', `Connected ${describeSource(source)}`);
  updateDevice(source.id, { connected: true, attempt: null });
  useActiveKitStore.setState({ lossStatus: null });
  for (const device of listOtherTransports(source)) void closeDevice(midiInput, device);
}

/** Closes `source` and keeps its kit from connecting by itself, also after a restart. */
export function disconnectKit(midiInput: MidiInput, source: MidiSource): Promise<void> {
  updateKnownKit(source.name, { isAutoConnectEnabled: false });
  return closeDevice(midiInput, source);
}

/** Disconnects `kit` and deletes its settings. Returns the function that restores both. */
export function removeKit(midiInput: MidiInput, kit: KnownKit): () => void {
  const openDevices = listOpenDevices(kit.name);
  for (const device of openDevices) void closeDevice(midiInput, device);
  deleteKnownKit(kit.name);
  return () => {
    saveKnownKit(kit);
    for (const device of openDevices) void connectKit(midiInput, device);
  };
}

function shouldAutoConnect(midiInput: MidiInput, source: MidiSource): boolean {
  if (source.transport === 'bluetooth' && listOtherTransports(source).length > 0) return false;
  const knownKit = findKnownKit(source.name);
  if (knownKit) return knownKit.isAutoConnectEnabled;
  // A scan can find a neighbour's device, so a new Bluetooth device needs the user's choice, here or in the picker.
  return source.transport === 'usb' || midiInput.hasSystemBluetoothPicker;
}

/** Replaces the device list with `sources`, reports lost kits, and connects new kits and lost kits' other transport. */
export function applyDeviceList(midiInput: MidiInput, sources: readonly MidiSource[]): void {
  const { devices } = useMidiDevicesStore.getState();
  const listedDevices = devices.filter((device) => sources.some(({ id }) => id === device.id));
  const lostDevices = devices.filter((device) => device.connected && !listedDevices.includes(device));
  const newDevices = sources
    .filter(({ id }) => !findDevice(id))
    .map((source): MidiDevice => ({ ...source, connected: false, attempt: null, unmappedNotes: [] }));
  useMidiDevicesStore.setState({ devices: [...listedDevices, ...newDevices] });

  for (const device of lostDevices) writeLog('warn', 'midi', `Lost ${describeSource(device)}`);
  if (lostDevices.length > 0) {
    useActiveKitStore.setState({ lossStatus: 'lost' });
    inputEvents.emit('kitDisconnect');
  }

  const fallbackDevices = listedDevices.filter((device) =>
    lostDevices.some(({ name, transport }) => name === device.name && transport !== device.transport),
  );
  for (const transport of MIDI_TRANSPORTS) {
    for (const device of [...newDevices, ...fallbackDevices]) {
      if (device.transport === transport && shouldAutoConnect(midiInput, device)) void connectKit(midiInput, device);
    }
  }
  if (lostDevices.some(({ transport }) => transport === 'usb')) scanForKnownKits(midiInput);
}

export async function refreshDevices(midiInput: MidiInput): Promise<void> {
  try {
    applyDeviceList(midiInput, await midiInput.listDevices());
  } catch (error) {
    writeLog('error', 'midi', `listDevices failed: ${getErrorMessage(error)}`);
  }
}
