import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';
import type { BluetoothState, MidiInput } from '@/services/midi/midi-input';
import { useKnownKitsStore } from '@/stores/kits/known-kits-store';
import { useMidiDevicesStore } from '@/stores/kits/midi-devices-store';

/** Requests permission when needed, then scans. A failure is recorded in the store, so the promise never rejects. */
export async function scanForKits(midiInput: MidiInput): Promise<void> {
  if (useMidiDevicesStore.getState().scanStatus === 'scanning') return;
  useMidiDevicesStore.setState({ scanStatus: 'scanning' });
  try {
    const bluetoothState = await midiInput.requestBluetoothAccess();
    applyBluetoothState(midiInput, bluetoothState);
    if (bluetoothState === 'ready') await midiInput.scanBluetooth();
    // `stopKitScan` resets the status, and the user can close the system picker at any time.
    const isScanning = useMidiDevicesStore.getState().scanStatus === 'scanning';
    const hasTimedOut = isScanning && bluetoothState === 'ready' && !midiInput.hasSystemBluetoothPicker;
    useMidiDevicesStore.setState({ scanStatus: hasTimedOut ? 'finished' : 'idle' });
  } catch (error) {
    writeLog('error', 'midi', `scanBluetooth failed: ${getErrorMessage(error)}`);
    useMidiDevicesStore.setState({ scanStatus: 'failed' });
  }
}

export async function stopKitScan(midiInput: MidiInput): Promise<void> {
  useMidiDevicesStore.setState({ scanStatus: 'idle' });
  try {
    await midiInput.stopBluetoothScan();
  } catch (error) {
    writeLog('error', 'midi', `stopBluetoothScan failed: ${getErrorMessage(error)}`);
  }
}

/** Android lists a known Bluetooth kit only after a scan. This scan shows no prompt and no picker. */
export function scanForKnownKits(midiInput: MidiInput): void {
  const { bluetoothState, devices } = useMidiDevicesStore.getState();
  const canScan = bluetoothState === 'ready' && !midiInput.hasSystemBluetoothPicker;
  const listedNames = devices.filter(({ transport }) => transport === 'bluetooth').map(({ name }) => name);
  const hasUnlistedKit = useKnownKitsStore
    .getState()
    .kits.some((kit) => kit.isAutoConnectEnabled && kit.timings.bluetooth && !listedNames.includes(kit.name));
  if (canScan && hasUnlistedKit) void scanForKits(midiInput);
}

export function applyBluetoothState(midiInput: MidiInput, bluetoothState: BluetoothState): void {
  if (bluetoothState === useMidiDevicesStore.getState().bluetoothState) return;
  writeLog('info', 'midi', `bluetoothState=${bluetoothState}`);
  useMidiDevicesStore.setState({ bluetoothState });
  scanForKnownKits(midiInput);
}

export async function refreshBluetoothState(midiInput: MidiInput): Promise<void> {
  try {
    applyBluetoothState(midiInput, await midiInput.getBluetoothState());
  } catch (error) {
    writeLog('error', 'midi', `getBluetoothState failed: ${getErrorMessage(error)}`);
  }
}
