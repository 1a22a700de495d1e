import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface NetworkStatus {
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export function createNetworkStatus(apiBaseUrl: string): NetworkStatus {
  return {
    subscribe: (listener) => {
      // The default probe goes to a third party. It runs every 60 s, and 5 s after a failure.
      configure({
        reachabilityUrl: `${apiBaseUrl}/health`,
        reachabilityMethod: 'GET',
        useNativeReachability: false,
        // Any response proves connectivity. NetInfo reports only a changed probe result, which
        // would leave the app offline on a network that Android has not validated.
        reachabilityTest: () => {
          listener(true);
          return Promise.resolve(true);
        },
      });
      // null means unknown, which must not block writes.
      const unsubscribe = addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      // iOS sends no network events in the background, and suspension fails a running probe.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
