import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells react-query's managers, which the whole app reads, when the server is reachable and the app is in front. */
export const watchConnection = (apiUrl: string): void => {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: 3000,
    reachabilityLongTimeout: 30_000,
    // Android's own answer is about the internet, and the server may be on the local network or down.
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) setOnline(false);
      else if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // iOS sends no network events to an app in the background.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
};
