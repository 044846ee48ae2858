import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types';

export function createNetwork(): Network {
  // The default probe contacts Google. The sync loop learns from its own
  // requests whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      // `isConnected` is null while unknown, and a request is then worth trying.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
