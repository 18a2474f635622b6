import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';
import type { MidiInput, MidiSource } from '@/services/midi/midi-input';
import { registerKit, useKnownKitsStore } from '@/stores/kits/known-kits-store';
import { findDevice, type MidiDevice, updateDevice, useMidiDevicesStore } from '@/stores/kits/midi-devices-store';

import { inputEvents } from '../input-events';

function describeSource({ id, name, transport }: MidiSource): string {
  return `device="${name}" id=${id} transport=${transport}`;
}

/** Opens `source`. A failure is recorded on the device, so the promise never rejects. */
export async function connectKit(midiInput: MidiInput, source: MidiSource): Promise<void> {
  updateDevice(source.id, { attempt: 'pending' });
  try {
    await midiInput.connectDevice(source.id);
    registerKit(source);
    writeLog('info', 'midi', `Connected ${describeSource(source)}`);
    updateDevice(source.id, { connected: true, attempt: null });
  } catch (error) {
    writeLog('error', 'midi', `connectDevice failed for ${describeSource(source)}: ${getErrorMessage(error)}`);
    updateDevice(source.id, { attempt: 'failed' });
  }
}

export async function disconnectKit(midiInput: MidiInput, source: MidiSource): Promise<void> {
  writeLog('info', 'midi', `Disconnecting ${describeSource(source)}`);
  updateDevice(source.id, { connected: false });
  try {
    await midiInput.disconnectDevice(source.id);
  } catch (error) {
    writeLog('error', 'midi', `disconnectDevice failed for ${describeSource(source)}: ${getErrorMessage(error)}`);
  }
}

/** A scan can find a neighbour's device, so a new Bluetooth device needs the user's choice, here or in the picker. */
function shouldAutoConnect(midiInput: MidiInput, source: MidiSource): boolean {
  if (source.transport === 'usb' || midiInput.hasSystemBluetoothPicker) return true;
  return useKnownKitsStore.getState().kits.some(({ name }) => name === source.name);
}

/** Replaces the device list with `sources`, reports lost kits and connects new ones. */
export function applyDeviceList(midiInput: MidiInput, sources: readonly MidiSource[]): void {
  const { devices } = useMidiDevicesStore.getState();
  const listedDevices = devices.filter((device) => sources.some(({ id }) => id === device.id));
  const lostDevices = devices.filter((device) => device.connected && !listedDevices.includes(device));
  const newDevices = sources
    .filter(({ id }) => !findDevice(id))
    .map((source): MidiDevice => ({ ...source, connected: false, attempt: null, unmappedNotes: [] }));
  useMidiDevicesStore.setState({ devices: [...listedDevices, ...newDevices] });

  for (const device of lostDevices) writeLog('warn', 'midi', `Lost ${describeSource(device)}`);
  if (lostDevices.length > 0) inputEvents.emit('kitDisconnect');
  for (const device of newDevices) {
    if (shouldAutoConnect(midiInput, device)) void connectKit(midiInput, device);
  }
}

export async function refreshDevices(midiInput: MidiInput): Promise<void> {
  try {
    applyDeviceList(midiInput, await midiInput.listDevices());
  } catch (error) {
    writeLog('error', 'midi', `listDevices failed: ${getErrorMessage(error)}`);
  }
}
