import difference from 'lodash/difference';
import { useEffect } from 'react';
import { useSession } from '../contexts/AuthContext';
import { purgeProspects } from '../services/sync/purgeProspects';
import { useToday } from './useToday';

async function purgeNewlyErased(session, erasedIds) {
  const newIds = difference(erasedIds, await session.userStorage.readValue('purged-prospect-ids'));
  if (newIds.length === 0) return;
  await purgeProspects(session, newIds);
  await session.userStorage.writeValue('purged-prospect-ids', erasedIds);
}

/** Removes from this device the prospects that Today reports as erased. */
export function useErasurePurge() {
  const session = useSession();
  const erasedIds = useToday().data?.erased_prospect_ids;

  useEffect(() => {
    if (erasedIds) purgeNewlyErased(session, erasedIds);
  }, [session, erasedIds]);
}
