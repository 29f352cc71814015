import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';

/** Tells TanStack Query when the server is reachable and when the app is in the foreground. */
export function useDeviceSignals() {
  const { network } = useServices();

  useEffect(() => {
    onlineManager.setEventListener(network.subscribeToReachability);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') network.checkReachability();
      focusManager.setFocused(appState === 'active');
    });
    return () => subscription.remove();
  }, [network]);
}
