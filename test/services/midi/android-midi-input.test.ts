import { createAndroidMidiInput } from '@/services/midi/android-midi-input';

import { createAndroidKitMidi } from './mock-kit-midi';

const USB_DEVICE = { id: '4', type: 1, name: 'Roland TD-17#2 MIDI 1.0', product: 'TD-17', outputPortCount: 1 };
const USB_SOURCE = { id: '4', name: 'TD-17', transport: 'usb' };
const ADDRESS = 'C4:7F:51:00:12:AB';
const SCAN_RESULT = { address: ADDRESS, name: 'WIDI' };
const BLUETOOTH_DEVICE = { id: ADDRESS, type: 3, name: 'WIDI', product: null, outputPortCount: 1 };
const BLUETOOTH_SOURCE = { id: ADDRESS, name: 'WIDI', transport: 'bluetooth' };

function createFixture() {
  const kitMidi = createAndroidKitMidi();
  const midiInput = createAndroidMidiInput(kitMidi);
  const onDevices = jest.fn();
  midiInput.subscribeToDevices(onDevices);
  return { kitMidi, midiInput, onDevices };
}

async function connectBluetoothKit() {
  const fixture = createFixture();
  fixture.kitMidi.sendEvent('onScanResult', SCAN_RESULT);
  await fixture.midiInput.connectDevice(ADDRESS);
  fixture.kitMidi.sendEvent('onMidiDeviceAdded', BLUETOOTH_DEVICE);
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('USB', () => {
  test('lists a device by its product name', async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.listDevices.mockResolvedValue([USB_DEVICE]);
    expect(await midiInput.listDevices()).toEqual([USB_SOURCE]);
  });

  test.each([
    ['a virtual device', { ...USB_DEVICE, type: 2 }],
    ['a device without output ports', { ...USB_DEVICE, outputPortCount: 0 }],
  ])('omits %s', async (_description, device) => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.listDevices.mockResolvedValue([device]);
    expect(await midiInput.listDevices()).toEqual([]);
  });

  test('reports the list after plugging and unplugging', () => {
    const { kitMidi, onDevices } = createFixture();
    kitMidi.sendEvent('onMidiDeviceAdded', USB_DEVICE);
    kitMidi.sendEvent('onMidiDeviceRemoved', USB_DEVICE);
    expect(onDevices.mock.calls).toEqual([[[USB_SOURCE]], [[]]]);
  });

  test('closes an unplugged device', async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.sendEvent('onMidiDeviceAdded', USB_DEVICE);
    await midiInput.connectDevice('4');
    kitMidi.sendEvent('onMidiDeviceRemoved', USB_DEVICE);
    expect(kitMidi.closeDevice).toHaveBeenCalledWith('4');
  });

  test('connectDevice rejects an unlisted device', async () => {
    await expect(createFixture().midiInput.connectDevice('9')).rejects.toThrow('Unknown deviceId 9');
  });

  test('cancels an open request that times out', async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.sendEvent('onMidiDeviceAdded', USB_DEVICE);
    kitMidi.openUsbDevice.mockReturnValue(new Promise(() => undefined));
    const connection = midiInput.connectDevice('4');
    jest.advanceTimersByTime(15_000);
    await expect(connection).rejects.toThrow('did not open within 15000 ms');
    expect(kitMidi.closeDevice).toHaveBeenCalledWith('4');
  });

  test('delivers a packet unchanged', () => {
    const { kitMidi, midiInput } = createFixture();
    const packet = { deviceId: '4', bytes: [0x99, 0x26], timestampMs: 1000.25, receivedAtMs: 1001 };
    const onPacket = jest.fn();
    midiInput.subscribeToPackets(onPacket);
    kitMidi.sendEvent('onMidiPacket', packet);
    expect(onPacket).toHaveBeenCalledWith(packet);
  });
});

describe('Bluetooth state', () => {
  test.each([
    ['on', { granted: true, canAskAgain: true }, 'ready'],
    ['off', { granted: true, canAskAgain: true }, 'off'],
    ['on', { granted: false, canAskAgain: true }, 'undetermined'],
    ['on', { granted: false, canAskAgain: false }, 'denied'],
    ['unsupported', { granted: false, canAskAgain: true }, 'unsupported'],
  ] as const)('radio %s with permission %j is %s, without a prompt', async (radioState, permission, expectedState) => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.getRadioState.mockResolvedValue(radioState);
    kitMidi.getBluetoothPermission.mockResolvedValue(permission);
    expect(await midiInput.getBluetoothState()).toBe(expectedState);
    expect(kitMidi.requestBluetoothPermission).not.toHaveBeenCalled();
  });

  test('requestBluetoothAccess resolves to the state after the prompt', async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.getBluetoothPermission.mockImplementation(async () => ({
      granted: kitMidi.requestBluetoothPermission.mock.calls.length > 0,
      canAskAgain: true,
    }));
    expect(await midiInput.requestBluetoothAccess()).toBe('ready');
  });

  test('a device without the MIDI feature is unsupported and never prompts', async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.isMidiSupported.mockResolvedValue(false);
    kitMidi.getBluetoothPermission.mockResolvedValue({ granted: false, canAskAgain: true });
    expect(await midiInput.requestBluetoothAccess()).toBe('unsupported');
    expect(kitMidi.requestBluetoothPermission).not.toHaveBeenCalled();
  });

  test('reports a radio change', async () => {
    const { kitMidi, midiInput } = createFixture();
    const nextState = new Promise((resolve) => midiInput.subscribeToBluetoothState(resolve));
    kitMidi.getRadioState.mockResolvedValue('off');
    kitMidi.sendEvent('onRadioStateChange', { state: 'off' });
    expect(await nextState).toBe('off');
  });
});

describe('Bluetooth scan', () => {
  test('reports a device once, however often it advertises', () => {
    const { kitMidi, onDevices } = createFixture();
    kitMidi.sendEvent('onScanResult', SCAN_RESULT);
    kitMidi.sendEvent('onScanResult', SCAN_RESULT);
    expect(onDevices.mock.calls).toEqual([[[BLUETOOTH_SOURCE]]]);
  });

  test('stops after ten seconds', async () => {
    const { kitMidi, midiInput } = createFixture();
    const scan = midiInput.scanBluetooth();
    jest.advanceTimersByTime(9_999);
    expect(kitMidi.stopScan).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    await scan;
    expect(kitMidi.stopScan).toHaveBeenCalledTimes(1);
  });

  test('stopBluetoothScan ends the scan', async () => {
    const { kitMidi, midiInput } = createFixture();
    await Promise.all([midiInput.scanBluetooth(), midiInput.stopBluetoothScan()]);
    expect(kitMidi.stopScan).toHaveBeenCalledTimes(1);
  });

  test('rejects when the scan cannot start', async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.startScan.mockRejectedValue(new Error('Scanning on API 30 needs location services'));
    await expect(midiInput.scanBluetooth()).rejects.toThrow('location services');
  });

  test('rejects when Android aborts the scan', async () => {
    const { kitMidi, midiInput } = createFixture();
    const scan = midiInput.scanBluetooth();
    kitMidi.sendEvent('onScanFailure', { errorCode: 6 });
    await expect(scan).rejects.toThrow('errorCode 6');
  });

  test('a complete scan removes only devices that are neither advertising nor connected', async () => {
    const { kitMidi, midiInput } = await connectBluetoothKit();
    kitMidi.sendEvent('onScanResult', { address: '00:00:00:00:00:01', name: 'Switched off' });
    const scan = midiInput.scanBluetooth();
    kitMidi.sendEvent('onScanResult', { address: '00:00:00:00:00:02', name: 'Advertising' });
    jest.advanceTimersByTime(10_000);
    await scan;
    expect((await midiInput.listDevices()).map(({ name }) => name)).toEqual(['WIDI', 'Advertising']);
  });
});

describe('Bluetooth connection', () => {
  test('opens a scan result by its address', async () => {
    const { kitMidi } = await connectBluetoothKit();
    expect(kitMidi.openBluetoothDevice).toHaveBeenCalledWith(ADDRESS);
  });

  test('a device that the user disconnects stays listed', async () => {
    const { kitMidi, midiInput } = await connectBluetoothKit();
    await midiInput.disconnectDevice(ADDRESS);
    kitMidi.sendEvent('onMidiDeviceRemoved', BLUETOOTH_DEVICE);
    expect(await midiInput.listDevices()).toEqual([BLUETOOTH_SOURCE]);
  });

  test('a lost device leaves the list', async () => {
    const { kitMidi, onDevices } = await connectBluetoothKit();
    kitMidi.sendEvent('onMidiDeviceRemoved', BLUETOOTH_DEVICE);
    expect(onDevices).toHaveBeenLastCalledWith([]);
  });

  test('scans for a lost device until it advertises', async () => {
    const { kitMidi } = await connectBluetoothKit();
    kitMidi.sendEvent('onMidiDeviceRemoved', BLUETOOTH_DEVICE);
    expect(kitMidi.startScan).toHaveBeenCalledTimes(1);
    kitMidi.sendEvent('onScanResult', SCAN_RESULT);
    expect(kitMidi.stopScan).toHaveBeenCalledTimes(1);
  });

  test('turning the radio off removes Bluetooth devices and keeps USB devices', async () => {
    const { kitMidi, onDevices } = await connectBluetoothKit();
    kitMidi.sendEvent('onMidiDeviceAdded', USB_DEVICE);
    kitMidi.sendEvent('onRadioStateChange', { state: 'off' });
    expect(onDevices).toHaveBeenLastCalledWith([USB_SOURCE]);
  });
});
