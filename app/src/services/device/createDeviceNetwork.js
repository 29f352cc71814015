import { addEventListener, configure } from '@react-native-community/netinfo';
import { createReachabilityMonitor } from '../createReachabilityMonitor';

export function createDeviceNetwork(apiUrl) {
  // NetInfo's own probe is off. On Android, the system's verdict on the internet overwrites its
  // result at each refresh, even with `useNativeReachability: false`.
  configure({ reachabilityShouldRun: () => false });

  return createReachabilityMonitor(apiUrl, (listener) =>
    addEventListener(({ isConnected }) => listener(isConnected !== false)),
  );
}
