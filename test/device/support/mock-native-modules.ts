// The native modules that jest-expo does not mock. Each uses the library's own mock where it has one.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

jest.mock('react-native-audio-api', () => {
  const library = require('react-native-audio-api/mock');
  // The library's mock omits these methods.
  Object.assign(library.AudioManager, { observeAudioInterruptions: jest.fn(), setAudioSessionOptions: jest.fn() });
  // Its `currentTime` is constant.
  Object.defineProperty(library.AudioContext.prototype, 'currentTime', { get: () => performance.now() / 1000 });
  return library;
});

// A build embeds app.json in this module.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../../app.json').expo },
}));

jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({ shouldStartLoadWithLockIdentifier: jest.fn() }));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({ __esModule: true, default: 'RNCWebView' }));

jest.mock('../../../modules/document-tree', () => require('../../services/files/mock-document-tree'));

// The mock of the legacy native module does not share the in-memory files of the current one.
jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: async (uri) => new (require('expo-file-system').Directory)(uri).list().map(({ name }) => name),
}));

jest.mock('../../../modules/kit-midi', () => {
  const { createAndroidKitMidi, createIosKitMidi } = require('../../services/midi/mock-kit-midi');
  const kitMidi = require('react-native').Platform.OS === 'ios' ? createIosKitMidi() : createAndroidKitMidi();
  return { requireKitMidi: () => kitMidi };
});

// expo-router's testing library replaces the first module with the second.
jest.mock('react-native-reanimated', () => require('./checked-reanimated').createCheckedReanimated());
jest.mock('react-native-reanimated/mock', () => require('./checked-reanimated').createCheckedReanimated());
