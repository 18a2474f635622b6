// Runs NetInfo's own TypeScript on a mock of its native module. `fetch` is a mock too, so nothing is requested.
const getCurrentState = jest.fn();

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ status: 204 }));
  Object.assign(require('react-native').NativeModules.RNCNetInfo, { getCurrentState, configure: jest.fn() });
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
});

afterEach(() => jest.useRealTimers());

function createNetworkStatus() {
  return require('@/services/network/device-network-status').createDeviceNetworkStatus();
}

test('NetInfo runs its reachability probe by default', async () => {
  await require('@react-native-community/netinfo').refresh();
  expect(global.fetch).toHaveBeenCalled();
});

test('the adapter turns the reachability probe off before the first use', async () => {
  await createNetworkStatus().isOnline();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
  [{ type: 'wifi', isConnected: true }, true],
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: false }, true],
])('the native state %j makes isOnline %s', async (nativeState, expected) => {
  getCurrentState.mockResolvedValue(nativeState);
  expect(await createNetworkStatus().isOnline()).toBe(expected);
});

test('isOnline sees a change for which the native module sent no event', async () => {
  const networkStatus = createNetworkStatus();
  await networkStatus.isOnline();
  getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  expect(await networkStatus.isOnline()).toBe(false);
});

test('a failure of the native module counts as online', async () => {
  const networkStatus = createNetworkStatus();
  await networkStatus.isOnline();
  getCurrentState.mockRejectedValue(new Error('SecurityException'));
  expect(await networkStatus.isOnline()).toBe(true);
});
