import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

const REACHABILITY_TIMEOUT_MS = 8000;

/** Reachability means our own server answers, not that the device has a network. */
export function createDeviceNetwork(apiUrl) {
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // The body tells our server from a Wi-Fi sign-in page, which also answers 200.
    reachabilityTest: async (response) => response.ok && (await response.json()).status === 'ok',
    reachabilityRequestTimeout: REACHABILITY_TIMEOUT_MS,
    useNativeReachability: false,
  });

  return {
    checkReachability: refresh,
    // isInternetReachable is null until the first check, which must not show as offline.
    subscribeToReachability: (listener) =>
      addEventListener(({ isInternetReachable }) => listener(isInternetReachable !== false)),
  };
}
