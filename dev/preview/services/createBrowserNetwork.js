import { createReachabilityMonitor } from '@showlane/app/src/services/createReachabilityMonitor';

function subscribeToConnection(listener) {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: controller.signal });
  window.addEventListener('offline', () => listener(false), { signal: controller.signal });
  listener(navigator.onLine);
  return () => controller.abort();
}

export const createBrowserNetwork = (apiUrl) =>
  createReachabilityMonitor(apiUrl, subscribeToConnection);
