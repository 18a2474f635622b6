import type { NetworkStatus } from '@/services/network/network-status';

export type FakeNetworkStatus = NetworkStatus & { setOnline(isOnline: boolean): void };

export function createFakeNetworkStatus(): FakeNetworkStatus {
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    setOnline(value) {
      isOnline = value;
    },
  };
}
