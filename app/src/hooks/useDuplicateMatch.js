import { buildDuplicateCheckSchema } from '@showlane/domain/pipeline/duplicateSchemas';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useApi, useCurrentUser } from '../contexts/AuthContext';
import { postDuplicateCheck } from '../services/api/pipelineApi';
import { listCachedProspects } from '../services/storage/prospectCache';
import { listQueuedProspects } from '../services/sync/mergeOutbox';
import { useDebouncedSearch } from './useDebouncedSearch';
import { useWaitingEntries } from './useOutbox';

/**
 * Returns another prospect whose `field` ("phone" or "email") equals `typedText`, if there is one.
 * A colleague's has only `owner_name`. Records on this device match offline too.
 */
export function useDuplicateMatch({ field, typedText, prospectId }) {
  const api = useApi();
  const queryClient = useQueryClient();
  // Read once, because saving the form adds its own record to the outbox.
  const [queuedProspects] = useState(listQueuedProspects(useWaitingEntries()));
  const { country } = useCurrentUser().market;
  const text = useDebouncedSearch(typedText ?? '');
  const address = useMemo(
    () => buildDuplicateCheckSchema(country).shape[field].safeParse(text).data,
    [country, field, text],
  );

  const { data: serverMatches } = useQuery({
    queryKey: ['duplicate-check', address, prospectId],
    queryFn: () => postDuplicateCheck(api, { [field]: address, prospect_id: prospectId }),
    enabled: Boolean(address),
    gcTime: 0,
    // A refetch after saving would find the record that this form has just created.
    meta: { ignoresWrites: true },
  });
  if (!address) return undefined;

  const cachedProspects = serverMatches ? [] : listCachedProspects(queryClient);
  const deviceMatch = [...queuedProspects, ...cachedProspects].find(
    (prospect) => prospect[field] === address && prospect.id !== prospectId,
  );
  return deviceMatch ?? serverMatches?.items[0];
}
