import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = (listener) => onlineManager.subscribe(listener);

/** Whether our server is reachable. Wi-Fi with an unreachable server counts as offline. */
export const useIsOnline = () =>
  useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
