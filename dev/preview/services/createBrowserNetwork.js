const POLL_INTERVAL_MS = 5000;

export function createBrowserNetwork(apiUrl) {
  let reportReachability = () => {};

  async function checkReachability() {
    const response = await fetch(`${apiUrl}/health`, { cache: 'no-store' }).catch(() => null);
    reportReachability(navigator.onLine && Boolean(response?.ok));
  }

  return {
    checkReachability,
    subscribeToReachability(listener) {
      reportReachability = listener;
      const intervalId = setInterval(checkReachability, POLL_INTERVAL_MS);
      window.ononline = checkReachability;
      window.onoffline = () => listener(false);
      checkReachability();
      return () => clearInterval(intervalId);
    },
  };
}
