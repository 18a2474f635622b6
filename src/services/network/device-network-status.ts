import { configure, NetInfoStateType, refresh } from '@react-native-community/netinfo';

import type { NetworkStatus } from './network-status';

export function createDeviceNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google server on iOS from its first use.
  configure({ reachabilityShouldRun: () => false });
  return {
    async isOnline() {
      // NetInfo's `fetch` returns a cached state, which misses changes made while iOS had suspended the app.
      const state = await refresh().catch(() => null);
      // `isConnected` is also false for an undetermined state, in which a request can still succeed.
      return state?.type !== NetInfoStateType.none;
    },
  };
}
