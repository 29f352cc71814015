import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { SURFACE_COLOURS } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useIsOnline } from './useIsOnline';

/** Returns a RefreshControl that spins only for the user's pull, never for a background refetch. */
export function useRefreshControl(onRefresh) {
  const { network } = useServices();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    if (!isOnline) network.checkReachability();
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  };

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        tintColor={SURFACE_COLOURS.dark.secondary}
      />
    )
  );
}
