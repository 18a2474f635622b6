import { EventEmitter } from 'node:events';

import type { AndroidEventPayloads, AndroidKitMidi, IosEventPayloads, IosKitMidi } from '../../../modules/kit-midi';

type EventSender<Payloads> = {
  sendEvent<Name extends keyof Payloads>(eventName: Name, payload: Payloads[Name]): void;
};

function createEventMethods() {
  const emitter = new EventEmitter();
  return {
    addListener: jest.fn().mockImplementation((eventName: string, listener: (payload: unknown) => void) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    }),
    sendEvent: (eventName: string, payload: unknown) => emitter.emit(eventName, payload),
  };
}

export function createIosKitMidi(): jest.Mocked<IosKitMidi> & EventSender<IosEventPayloads> {
  return {
    ...createEventMethods(),
    listSources: jest.fn().mockResolvedValue([]),
    connectSource: jest.fn().mockResolvedValue(undefined),
    disconnectSource: jest.fn().mockResolvedValue(undefined),
    isBluetoothPermissionDetermined: jest.fn().mockResolvedValue(true),
    startBluetoothMonitor: jest.fn().mockResolvedValue('poweredOn'),
    presentBluetoothPicker: jest.fn().mockResolvedValue(undefined),
    dismissBluetoothPicker: jest.fn().mockResolvedValue(undefined),
  };
}

export function createAndroidKitMidi(): jest.Mocked<AndroidKitMidi> & EventSender<AndroidEventPayloads> {
  return {
    ...createEventMethods(),
    isMidiSupported: jest.fn().mockResolvedValue(true),
    listDevices: jest.fn().mockResolvedValue([]),
    openUsbDevice: jest.fn().mockResolvedValue(undefined),
    openBluetoothDevice: jest.fn().mockResolvedValue(undefined),
    closeDevice: jest.fn().mockResolvedValue(undefined),
    getRadioState: jest.fn().mockResolvedValue('on'),
    startScan: jest.fn().mockResolvedValue(undefined),
    stopScan: jest.fn().mockResolvedValue(undefined),
    getBluetoothPermission: jest.fn().mockResolvedValue({ granted: true, canAskAgain: true }),
    requestBluetoothPermission: jest.fn().mockResolvedValue({ granted: true, canAskAgain: true }),
  };
}
