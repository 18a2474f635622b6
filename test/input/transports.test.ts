import { describeActiveKit } from '@/input/kit/active-kit';
import { connectKit, disconnectKit } from '@/input/kit/device-connections';
import { registerKit, updateKitTiming } from '@/stores/kits/known-kits-store';
import { useMidiDevicesStore } from '@/stores/kits/midi-devices-store';

import { BLUETOOTH_KIT_NAME, createFakeMidiInput, DISCOVERY_DELAY_MS } from '../../dev/kit/fake-midi-input';
import { advanceClock, recordInputEvents, recordKitNotes, startKitSimulation } from '../support/kit-simulation';

const name = BLUETOOTH_KIT_NAME;

function listConnectedTransports() {
  return useMidiDevicesStore.getState().devices.flatMap(({ connected, transport }) => (connected ? [transport] : []));
}

function findSource(transport) {
  return useMidiDevicesStore.getState().devices.find((device) => device.transport === transport);
}

/** Lists one module on each of `transports` in turn, as paired in the system picker. */
async function startWithTransports(...transports) {
  const midiInput = { ...createFakeMidiInput(), hasSystemBluetoothPicker: true };
  const kit = await startKitSimulation({ midiInput, deviceNames: [] });
  for (const transport of transports) {
    midiInput.plugDevice(name, transport);
    await advanceClock();
  }
  return kit;
}

describe('one module on two transports', () => {
  test.each([
    ['usb', 'bluetooth'],
    ['bluetooth', 'usb'],
  ])('uses USB when %s is listed before %s', async (...transports) => {
    await startWithTransports(...transports);
    expect(listConnectedTransports()).toEqual(['usb']);
  });

  test('sends each stroke once', async () => {
    const kit = await startWithTransports('usb', 'bluetooth');
    const kitNotes = recordKitNotes();
    kit.sendAt(0, '99 26 64');
    expect(kitNotes).toHaveLength(1);
  });

  test('keeps USB when a slow Bluetooth connection completes later', async () => {
    const { midiInput } = await startWithTransports();
    jest.spyOn(midiInput, 'connectDevice').mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 2000)));
    midiInput.plugDevice(name, 'bluetooth');
    midiInput.plugDevice(name, 'usb');
    await advanceClock(2000);
    expect(listConnectedTransports()).toEqual(['usb']);
  });

  test('reports no disconnection when USB replaces Bluetooth', async () => {
    const { midiInput } = await startWithTransports('bluetooth');
    const disconnects = recordInputEvents('kitDisconnect');
    midiInput.plugDevice(name, 'usb');
    await advanceClock();
    expect(disconnects).toEqual([]);
  });

  test('switches to the transport that the user connects', async () => {
    const { midiInput } = await startWithTransports('usb', 'bluetooth');
    await connectKit(midiInput, findSource('bluetooth'));
    expect(listConnectedTransports()).toEqual(['bluetooth']);
  });

  test('falls back to Bluetooth with its own offset when USB is unplugged', async () => {
    const { midiInput } = await startWithTransports('bluetooth', 'usb');
    updateKitTiming({ name, transport: 'usb' }, { latencyMs: 12 });
    updateKitTiming({ name, transport: 'bluetooth' }, { latencyMs: 45 });
    expect(describeActiveKit()).toMatch(/\(usb\).* latency 12 ms/);
    midiInput.unplugDevice(name, 'usb');
    await advanceClock();
    expect(describeActiveKit()).toMatch(/\(bluetooth\).* latency 45 ms/);
  });

  test('is sought by Bluetooth at the start after it was last used by USB', async () => {
    const { keyValueStore } = await startKitSimulation({ deviceNames: [] });
    registerKit({ name, transport: 'bluetooth' });
    registerKit({ name, transport: 'usb' });
    const midiInput = createFakeMidiInput();
    midiInput.store.setState({ bluetoothState: 'ready' });
    await startKitSimulation({ keyValueStore, midiInput, deviceNames: [] });
    await advanceClock(DISCOVERY_DELAY_MS);
    expect(listConnectedTransports()).toEqual(['bluetooth']);
  });
});

describe('Disconnect', () => {
  test('persists after a restart', async () => {
    const { midiInput, keyValueStore } = await startKitSimulation();
    await disconnectKit(midiInput, findSource('usb'));
    await startKitSimulation({ keyValueStore });
    expect(listConnectedTransports()).toEqual([]);
  });

  test('is cancelled by Connect', async () => {
    const { midiInput, keyValueStore } = await startKitSimulation();
    await disconnectKit(midiInput, findSource('usb'));
    await connectKit(midiInput, findSource('usb'));
    await startKitSimulation({ keyValueStore });
    expect(listConnectedTransports()).toEqual(['usb']);
  });
});
