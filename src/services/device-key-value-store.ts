import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './key-value-store';

export function createDeviceKeyValueStore(): KeyValueStore {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    readValue: (key) => AsyncStorage.getItem(key),
    writeValue: (key, value) => AsyncStorage.setItem(key, value),
    removeValue: (key) => AsyncStorage.removeItem(key),
  };
}
