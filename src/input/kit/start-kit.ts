import { writeLog } from '@/logging/logger';
import type { Services } from '@/services/services';
import { useMidiDevicesStore } from '@/stores/kits/midi-devices-store';

import { publishActiveKit } from './active-kit';
import { applyBluetoothState, refreshBluetoothState, stopKitScan } from './bluetooth-scan';
import { applyDeviceList, closeDevice, refreshDevices } from './device-connections';
import { routePackets } from './route-packets';

/** The `StartFeature` that connects kits as they appear and sends their hits to the players. */
export async function startKit({ midiInput }: Pick<Services, 'midiInput'>): Promise<() => void> {
  useMidiDevicesStore.setState(useMidiDevicesStore.getInitialState());
  const subscriptions = [
    publishActiveKit(),
    routePackets(midiInput),
    midiInput.subscribeToDevices((sources) => applyDeviceList(midiInput, sources)),
    midiInput.subscribeToBluetoothState((state) => applyBluetoothState(midiInput, state)),
    midiInput.subscribeToExclusions((description) => writeLog('info', 'midi', `Source excluded: ${description}`)),
  ];
  void refreshDevices(midiInput);
  void refreshBluetoothState(midiInput);
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    void stopKitScan(midiInput);
    for (const device of useMidiDevicesStore.getState().devices) {
      if (device.connected) void closeDevice(midiInput, device);
    }
  };
}
