import { useActiveKitStore } from '@/input/active-kit-store';
import { emitTouchHit } from '@/input/emit-touch-hit';
import { describeActiveKit } from '@/input/kit/active-kit';
import { scanForKits } from '@/input/kit/bluetooth-scan';
import { readLog } from '@/logging/logger';
import { registerKit, updateKitTiming } from '@/stores/kits/known-kits-store';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

import { BLUETOOTH_KIT_NAME, createFakeMidiInput, DISCOVERY_DELAY_MS } from '../../dev/kit/fake-midi-input';
import { advanceClock, recordInputEvents, startKitSimulation } from '../support/kit-simulation';

function getKitName() {
  return useActiveKitStore.getState().kitName;
}

test('a new USB kit connects with its suggested profile', async () => {
  await startKitSimulation();
  expect(describeActiveKit()).toBe('TD-17 (usb), profile Roland TD-17, latency 0 ms');
});

test('Settings.latencyMs follows the active input', async () => {
  const { midiInput } = await startKitSimulation();
  updateKitTiming({ name: 'TD-17', transport: 'usb' }, { latencyMs: 24 });
  updateSettings({ touchLatencyMs: 70 });
  expect(useSettingsStore.getState().latencyMs).toBe(24);
  midiInput.unplugDevice();
  expect(useSettingsStore.getState().latencyMs).toBe(70);
});

test('a restart without the kit returns to the touch latency', async () => {
  const { keyValueStore } = await startKitSimulation();
  updateKitTiming({ name: 'TD-17', transport: 'usb' }, { latencyMs: 24 });
  await startKitSimulation({ keyValueStore, deviceNames: [] });
  expect(useSettingsStore.getState().latencyMs).toBe(0);
});

test('a kit that is unplugged while it connects does not become active', async () => {
  const { midiInput } = await startKitSimulation({ deviceNames: [] });
  midiInput.plugDevice();
  midiInput.unplugDevice();
  await advanceClock();
  expect(getKitName()).toBeNull();
});

test('a failure to list the devices is logged and does not stop the start', async () => {
  const midiInput = { ...createFakeMidiInput(), listDevices: () => Promise.reject(new Error('no MIDI service')) };
  await startKitSimulation({ midiInput, deviceNames: [] });
  expect(await readLog()).toMatchObject([{ level: 'error', message: 'listDevices failed: no MIDI service' }]);
});

test('an unmapped note is logged and ignored', async () => {
  const kit = await startKitSimulation();
  const hits = recordInputEvents('hit');
  kit.sendAt(0, '99 1B 64');
  expect(hits).toEqual([]);
  expect((await readLog()).at(-1)).toMatchObject({
    level: 'warn',
    message: 'unmapped note=27 velocity=100 channel=10 timestampAgeMs=0 clockAgeMs=0 device="TD-17"',
  });
});

test('the log reveals a native clock that differs from performance.now()', async () => {
  const { midiInput } = await startKitSimulation();
  const nativeNowMs = performance.now() - 5000;
  midiInput.playVoice('snare', { timestampMs: nativeNowMs - 3, receivedAtMs: nativeNowMs });
  expect((await readLog()).at(-1).message).toContain('timestampAgeMs=3 clockAgeMs=5003');
});

test('a touch hit is logged', async () => {
  await startKitSimulation();
  emitTouchHit({ voice: 'hihatOpen', timestampMs: performance.now() - 8 });
  expect((await readLog()).at(-1)).toMatchObject({
    source: 'touch',
    message: 'hit lane=hihat voice=hihatOpen velocity=100 clockAgeMs=8',
  });
});

describe('two devices', () => {
  const deviceNames = ['TD-17', 'DTX502'];

  test('each use their own profile and latency', async () => {
    const kit = await startKitSimulation({ deviceNames });
    updateKitTiming({ name: 'DTX502', transport: 'usb' }, { latencyMs: 30 });
    const hits = recordInputEvents('hit');
    for (const deviceName of deviceNames) kit.sendAt(0, '99 3B 64', { deviceName });
    expect(hits).toMatchObject([
      { lane: 'ride', latencyMs: 0 },
      { lane: 'crash', latencyMs: 30 },
    ]);
  });

  test('can interleave unfinished messages', async () => {
    const kit = await startKitSimulation({ deviceNames });
    const hits = recordInputEvents('hit');
    kit.sendAt(0, '99 26', { deviceName: 'TD-17' });
    kit.sendAt(0, '99 24', { deviceName: 'DTX502' });
    kit.sendAt(1, '64', { deviceName: 'TD-17' });
    kit.sendAt(1, '70', { deviceName: 'DTX502' });
    expect(hits).toMatchObject([
      { lane: 'snare', velocity: 100 },
      { lane: 'kick', velocity: 112 },
    ]);
  });

  test('keep the first active until it is unplugged', async () => {
    const { midiInput } = await startKitSimulation({ deviceNames });
    expect(getKitName()).toBe('TD-17');
    midiInput.unplugDevice('TD-17');
    expect(getKitName()).toBe('DTX502');
  });
});

describe('Bluetooth', () => {
  async function startScannedSimulation() {
    const kit = await startKitSimulation({ deviceNames: [] });
    void scanForKits(kit.midiInput);
    await advanceClock(DISCOVERY_DELAY_MS);
    return kit;
  }

  async function restartWithKnownKit(midiInput) {
    const { keyValueStore } = await startKitSimulation({ deviceNames: [] });
    registerKit({ name: BLUETOOTH_KIT_NAME, transport: 'bluetooth' });
    midiInput.store.setState({ bluetoothState: 'ready' });
    await startKitSimulation({ keyValueStore, midiInput, deviceNames: [] });
    await advanceClock(DISCOVERY_DELAY_MS);
  }

  test('the start requests no permission', async () => {
    const { midiInput } = await startKitSimulation();
    expect(await midiInput.getBluetoothState()).toBe('undetermined');
  });

  test('an unknown device from a scan is not connected', async () => {
    await startScannedSimulation();
    expect(getKitName()).toBeNull();
  });

  test('losing a device that was not connected pauses nothing', async () => {
    const { midiInput } = await startScannedSimulation();
    const disconnects = recordInputEvents('kitDisconnect');
    midiInput.unplugDevice(BLUETOOTH_KIT_NAME);
    expect(disconnects).toHaveLength(0);
  });

  test('a device that was paired in the system picker is connected', async () => {
    const midiInput = { ...createFakeMidiInput(), hasSystemBluetoothPicker: true };
    midiInput.plugDevice(BLUETOOTH_KIT_NAME, 'bluetooth');
    await startKitSimulation({ midiInput, deviceNames: [] });
    expect(getKitName()).toBe(BLUETOOTH_KIT_NAME);
  });

  test('a known kit reconnects at the start', async () => {
    await restartWithKnownKit(createFakeMidiInput());
    expect(getKitName()).toBe(BLUETOOTH_KIT_NAME);
  });

  test('the system picker never opens by itself', async () => {
    const midiInput = { ...createFakeMidiInput(), hasSystemBluetoothPicker: true, scanBluetooth: jest.fn() };
    await restartWithKnownKit(midiInput);
    expect(midiInput.scanBluetooth).not.toHaveBeenCalled();
  });
});
