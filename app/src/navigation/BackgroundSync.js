import { usePermission } from '../contexts/AuthContext';
import { useCatalogue, useFleetCustomers } from '../hooks/useCatalogue';
import { useErasurePurge } from '../hooks/useErasurePurge';
import { useProfileRefresh } from '../hooks/useProfileRefresh';
import { useOwnOpenProspects } from '../hooks/useProspectList';
import { useSyncTriggers } from '../hooks/useSyncTriggers';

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
  return usePermission('writeProspects') && <OfflinePrefetch />;
};
