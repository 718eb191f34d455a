import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../network';

export function createNetworkService(): NetworkService {
  // By default the library polls a Google address for `isInternetReachable`, which is unused here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, which must not hold back requests.
    onConnectionChange: (handler) =>
      NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),
  };
}
