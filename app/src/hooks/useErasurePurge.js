import { useEffect } from 'react';
import { useSession } from '../contexts/AuthContext';
import { useToday } from './useToday';

/**
 * Removes from this device the prospects that Today reports as erased. It runs again at each
 * start, because the app may have been killed before the purged cache was stored.
 */
export function useErasurePurge() {
  const { purgeProspects } = useSession();
  const erasedIds = useToday().data?.erased_prospect_ids;

  useEffect(() => {
    if (erasedIds?.length > 0) purgeProspects(erasedIds);
  }, [purgeProspects, erasedIds]);
}
