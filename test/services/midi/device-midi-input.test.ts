import { readFileSync } from 'node:fs';

import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createDeviceMidiInput } from '@/services/midi/device-midi-input';

import { createAndroidKitMidi, createIosKitMidi } from './mock-kit-midi';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const SWIFT_PATH = 'modules/kit-midi/ios/KitMidiModule.swift';
const KOTLIN_PATH = 'modules/kit-midi/android/src/main/java/app/stickwork/kitmidi/KitMidiModule.kt';

describe.each([
  { platform: 'ios', sourcePath: SWIFT_PATH, createKitMidi: createIosKitMidi },
  { platform: 'android', sourcePath: KOTLIN_PATH, createKitMidi: createAndroidKitMidi },
] as const)('on $platform', ({ platform, sourcePath, createKitMidi }) => {
  function createFixture() {
    const kitMidi = createKitMidi();
    Platform.OS = platform;
    jest.mocked(requireNativeModule).mockReturnValue(kitMidi);
    return { kitMidi, midiInput: createDeviceMidiInput() };
  }

  function findNativeNames(pattern: RegExp): string[] {
    return [...readFileSync(sourcePath, 'utf8').matchAll(pattern)].map((match) => match[1]).sort();
  }

  test('only iOS has the system picker', () => {
    expect(createFixture().midiInput.hasSystemBluetoothPicker).toBe(platform === 'ios');
  });

  test('requires the module by the name that the native source declares', () => {
    createFixture();
    expect(requireNativeModule).toHaveBeenLastCalledWith(...findNativeNames(/\bName\("(\w+)"\)/g));
  });

  test('the typed wrapper has exactly the functions that the native source declares', () => {
    const functionNames = Object.keys(createKitMidi()).filter((name) => name !== 'addListener' && name !== 'sendEvent');
    expect(functionNames.sort()).toEqual(findNativeNames(/AsyncFunction[^(]*\("(\w+)"\)/g));
  });

  test('listens to exactly the events that the native source declares', () => {
    const eventNames = createFixture().kitMidi.addListener.mock.calls.map(([eventName]) => eventName);
    expect(eventNames.sort()).toEqual(findNativeNames(/= "(on\w+)"/g));
  });
});
