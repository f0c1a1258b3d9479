import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { apiAddress } from './address';

/** Keeps `onlineManager`, the app's one word on being online, up to date. */
export function watchConnection(): () => void {
  // Left alone, NetInfo would probe a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiAddress()}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
}
