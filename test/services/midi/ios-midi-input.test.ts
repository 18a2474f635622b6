import { createIosMidiInput } from '@/services/midi/ios-midi-input';

import { createIosKitMidi } from './mock-kit-midi';

const USB_SOURCE = { id: '-17', name: 'TD-17', driver: 'com.apple.AppleMIDIUSBDriver', isOffline: false };
const BLUETOOTH_SOURCE = {
  id: '8',
  name: 'WIDI Bluetooth',
  driver: 'com.apple.AppleMIDIBluetoothDriver',
  isOffline: false,
};
const PACKET_HEADER = { deviceId: '-17', timestampMs: 1000.25, receivedAtMs: 1001 };

function createFixture() {
  const kitMidi = createIosKitMidi();
  return { kitMidi, midiInput: createIosMidiInput(kitMidi), listener: jest.fn() };
}

describe('devices', () => {
  test('derives the transport from the driver', async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.listSources.mockResolvedValue([USB_SOURCE, BLUETOOTH_SOURCE]);
    expect(await midiInput.listDevices()).toEqual([
      { id: '-17', name: 'TD-17', transport: 'usb' },
      { id: '8', name: 'WIDI Bluetooth', transport: 'bluetooth' },
    ]);
  });

  test.each([
    ['an offline source', { ...USB_SOURCE, isOffline: true }],
    ['a network session', { ...USB_SOURCE, driver: 'com.apple.AppleMIDIRTPDriver' }],
    ['a network session of a later iOS', { ...USB_SOURCE, driver: 'com.apple.AppleMIDINetworkDriver' }],
    ['a virtual source', { ...USB_SOURCE, driver: '' }],
    ["the iPad's own Bluetooth source", { ...BLUETOOTH_SOURCE, name: 'iPad Bluetooth' }],
  ])('omits %s', async (_description, source) => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.listSources.mockResolvedValue([source]);
    expect(await midiInput.listDevices()).toEqual([]);
  });

  test("lists a kit with its maker's own driver as wired", async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.listSources.mockResolvedValue([{ ...USB_SOURCE, driver: 'com.example.DrumDriver' }]);
    expect(await midiInput.listDevices()).toEqual([{ id: '-17', name: 'TD-17', transport: 'usb' }]);
  });

  test('describes an omitted source', async () => {
    const { kitMidi, midiInput, listener } = createFixture();
    midiInput.subscribeToExclusions(listener);
    kitMidi.listSources.mockResolvedValue([USB_SOURCE, { ...USB_SOURCE, name: 'Synth', driver: '' }]);
    await midiInput.listDevices();
    expect(listener.mock.calls).toEqual([['name "Synth", driver ""']]);
  });

  test('reports the list after a setup change', () => {
    const { kitMidi, midiInput, listener } = createFixture();
    midiInput.subscribeToDevices(listener);
    kitMidi.sendEvent('onMidiSourcesChange', { sources: [USB_SOURCE] });
    expect(listener).toHaveBeenCalledWith([{ id: '-17', name: 'TD-17', transport: 'usb' }]);
  });

  test('disconnects only the source that left the list', async () => {
    const { kitMidi, midiInput } = createFixture();
    await midiInput.connectDevice(USB_SOURCE.id);
    await midiInput.connectDevice(BLUETOOTH_SOURCE.id);
    kitMidi.sendEvent('onMidiSourcesChange', { sources: [USB_SOURCE] });
    expect(kitMidi.disconnectSource.mock.calls).toEqual([[BLUETOOTH_SOURCE.id]]);
  });

  test('connectDevice rejects when Core MIDI fails', async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.connectSource.mockRejectedValue(new Error('MIDIPortConnectSource returned OSStatus -10834'));
    await expect(midiInput.connectDevice(USB_SOURCE.id)).rejects.toThrow('-10834');
  });
});

describe('packets', () => {
  test('delivers words as bytes with their timestamps', () => {
    const { kitMidi, midiInput, listener } = createFixture();
    midiInput.subscribeToPackets(listener);
    kitMidi.sendEvent('onMidiPacket', { ...PACKET_HEADER, words: [0x20992664] });
    expect(listener).toHaveBeenCalledWith({ ...PACKET_HEADER, bytes: [0x99, 0x26, 0x64] });
  });

  test('delivers nothing after unsubscribing', () => {
    const { kitMidi, midiInput, listener } = createFixture();
    const unsubscribe = midiInput.subscribeToPackets(listener);
    unsubscribe();
    kitMidi.sendEvent('onMidiPacket', { ...PACKET_HEADER, words: [0x20992664] });
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('Bluetooth', () => {
  test('getBluetoothState does not prompt for an undetermined permission', async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.isBluetoothPermissionDetermined.mockResolvedValue(false);
    expect(await midiInput.getBluetoothState()).toBe('undetermined');
    expect(kitMidi.startBluetoothMonitor).not.toHaveBeenCalled();
  });

  test.each([
    ['poweredOn', 'ready'],
    ['poweredOff', 'off'],
    ['resetting', 'off'],
    ['unauthorized', 'denied'],
    ['unsupported', 'unsupported'],
  ] as const)('maps manager state %s to %s', async (managerState, expectedState) => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.startBluetoothMonitor.mockResolvedValue(managerState);
    expect(await midiInput.getBluetoothState()).toBe(expectedState);
  });

  test('requestBluetoothAccess waits for the answer to the prompt', async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.startBluetoothMonitor.mockResolvedValue('unknown');
    const request = midiInput.requestBluetoothAccess();
    kitMidi.sendEvent('onBluetoothStateChange', { state: 'unknown' });
    kitMidi.sendEvent('onBluetoothStateChange', { state: 'unauthorized' });
    expect(await request).toBe('denied');
  });

  test('reports a state change', () => {
    const { kitMidi, midiInput, listener } = createFixture();
    midiInput.subscribeToBluetoothState(listener);
    kitMidi.sendEvent('onBluetoothStateChange', { state: 'poweredOff' });
    expect(listener).toHaveBeenCalledWith('off');
  });

  test('stopBluetoothScan dismisses the picker, which ends the scan', async () => {
    const { kitMidi, midiInput } = createFixture();
    kitMidi.presentBluetoothPicker.mockReturnValue(
      new Promise((resolve) => kitMidi.dismissBluetoothPicker.mockImplementation(async () => resolve())),
    );
    const scan = midiInput.scanBluetooth();
    await midiInput.stopBluetoothScan();
    await scan;
    expect(kitMidi.presentBluetoothPicker).toHaveBeenCalledTimes(1);
  });
});
