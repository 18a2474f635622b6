import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { requireKitMidi } from '../../../modules/kit-midi';

const NAME = 'TD-17';
const DEVICE_IDS = { usb: '7', bluetooth: '00:11:22:33:44:55' };
const IOS_DRIVERS = { usb: 'com.apple.AppleMIDIUSBDriver', bluetooth: 'com.apple.AppleMIDIBluetoothDriver' };
const ANDROID_USB_DEVICE = { id: DEVICE_IDS.usb, type: 1, name: `Roland ${NAME}`, product: NAME, outputPortCount: 1 };
/** A snare note-on, as a Universal MIDI Packet for iOS and as bytes for Android. */
const SNARE_PAYLOAD = Platform.select({ ios: { words: [0x20992664] }, android: { bytes: [0x99, 0x26, 0x64] } });

/** One module behind modules/kit-midi. It has one name on both transports and sends each stroke on every open one. */
export function mockDrumModule() {
  const kitMidi = requireKitMidi();
  const openIds = new Set();
  const availableTransports = new Set();
  for (const name of ['connectSource', 'openUsbDevice', 'openBluetoothDevice']) {
    kitMidi[name]?.mockImplementation(async (id) => void openIds.add(id));
  }
  for (const name of ['disconnectSource', 'closeDevice']) {
    kitMidi[name]?.mockImplementation(async (id) => void openIds.delete(id));
  }

  async function sendEvent(name, payload) {
    act(() => void kitMidi.sendEvent(name, payload));
    await act(() => jest.advanceTimersByTimeAsync(0));
  }

  function sendIosSources() {
    const sources = [...availableTransports].map((transport) => ({
      id: DEVICE_IDS[transport],
      name: NAME,
      driver: IOS_DRIVERS[transport],
      isOffline: false,
    }));
    return sendEvent('onMidiSourcesChange', { sources });
  }

  return {
    listOpenTransports: () => Object.keys(DEVICE_IDS).filter((transport) => openIds.has(DEVICE_IDS[transport])),
    addTransport(transport) {
      availableTransports.add(transport);
      if (Platform.OS === 'ios') return sendIosSources();
      if (transport === 'usb') return sendEvent('onMidiDeviceAdded', ANDROID_USB_DEVICE);
      return sendEvent('onScanResult', { address: DEVICE_IDS.bluetooth, name: NAME });
    },
    unplugUsb() {
      availableTransports.delete('usb');
      return Platform.OS === 'ios' ? sendIosSources() : sendEvent('onMidiDeviceRemoved', ANDROID_USB_DEVICE);
    },
    async strikeSnare() {
      const timestampMs = performance.now();
      for (const deviceId of openIds) {
        await sendEvent('onMidiPacket', { deviceId, timestampMs, receivedAtMs: timestampMs, ...SNARE_PAYLOAD });
      }
    },
  };
}
