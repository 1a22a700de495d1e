import { addEventListener, configure } from '@react-native-community/netinfo';

export interface NetworkStatus {
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export function createNetworkStatus(apiBaseUrl: string): NetworkStatus {
  // The default probe goes to a third party. Any response from the API proves connectivity.
  configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: () => Promise.resolve(true),
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      // null means unknown, which must not block writes.
      addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
