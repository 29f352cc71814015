import { create as createAxios } from 'axios';

const HEALTH_TIMEOUT_MS = 8000;
const RECHECK_DELAY_MS = 5000;

/**
 * Reports whether our own server answers, and rechecks until it does.
 * `subscribeToConnection(listener)` reports whether the device has a network at all, at once and
 * on each change, and returns a function that unsubscribes.
 */
export function createReachabilityMonitor(apiUrl, subscribeToConnection) {
  const api = createAxios({ baseURL: apiUrl, timeout: HEALTH_TIMEOUT_MS });
  let reachabilityListener = null;
  let pendingCheck = null;
  let recheckTimeoutId;

  function reportReachability(isReachable) {
    clearTimeout(recheckTimeoutId);
    if (!reachabilityListener) return;
    if (!isReachable) recheckTimeoutId = setTimeout(checkReachability, RECHECK_DELAY_MS);
    reachabilityListener(isReachable);
  }

  async function requestHealth() {
    const response = await api.get('/health').catch(() => null);
    pendingCheck = null;
    // The body tells our server from a Wi-Fi sign-in page, which also has status 200.
    reportReachability(response?.data.status === 'ok');
  }

  function checkReachability() {
    pendingCheck ??= requestHealth();
    return pendingCheck;
  }

  function subscribeToReachability(listener) {
    reachabilityListener = listener;
    const unsubscribe = subscribeToConnection((isConnected) =>
      isConnected ? checkReachability() : reportReachability(false),
    );
    return () => {
      reachabilityListener = null;
      clearTimeout(recheckTimeoutId);
      unsubscribe();
    };
  }

  return { checkReachability, subscribeToReachability };
}
