import { usePermission } from '../contexts/AuthContext';
import { useCatalogue, useFleetCustomers } from '../hooks/useCatalogue';
import { useErasurePurge } from '../hooks/useErasurePurge';
import { useProfileRefresh } from '../hooks/useProfileRefresh';
import { useOwnOpenProspects } from '../hooks/useProspectList';
import { useSyncTriggers } from '../hooks/useSyncTriggers';
import { useToday } from '../hooks/useToday';

const OfflinePrefetch = () => {
  useCatalogue();
  useFleetCustomers('');
  useOwnOpenProspects();
  return null;
};

/** Work that runs whichever screen is open. As a leaf, it re-renders nothing else. */
export const BackgroundSync = () => {
  useProfileRefresh();
  useSyncTriggers();
  useErasurePurge();
  // On a slow link, the prefetch would take bandwidth from the first screen.
  const { isPending: isTodayPending } = useToday();
  return usePermission('writeProspects') && !isTodayPending && <OfflinePrefetch />;
};
