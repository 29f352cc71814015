import { useQuery } from '@tanstack/react-query';
import { useCurrentUser, useSession } from '../contexts/AuthContext';
import { fetchProspect } from '../services/api/prospectApi';
import { listCachedProspects, PROSPECT_KEYS } from '../services/storage/prospectCache';
import { listQueuedProspects, mergeProspect } from '../services/sync/mergeOutbox';
import { buildCreateWrite, buildUpdateWrite } from '../services/sync/outboxEntries';
import { pickCustomerFields } from '../utils/pickCustomerFields';
import { useUnfetchedEntries, useWaitingEntries } from './useOutbox';

const EMPTY_HISTORY = {
  status_changes: [],
  consent_changes: [],
  quotes: [],
  sale: null,
  possible_duplicates: [],
  trade_ins: [],
  reserved_cars: [],
};

// A list row or a queued record, with what Today knows of its agenda, stands in for the detail.
function findDeviceCopy(queryClient, entries, id) {
  const candidates = [...listCachedProspects(queryClient), ...listQueuedProspects(entries)];
  const prospect = candidates.find((candidate) => candidate.id === id);
  const todayItems = queryClient.getQueryData(['today'])?.agenda_items ?? [];
  return (
    prospect && {
      ...EMPTY_HISTORY,
      ...prospect,
      agenda_items: todayItems.filter((item) => item.prospect_id === id),
    }
  );
}

const addCustomerToItems = (prospect) => ({
  ...prospect,
  agenda_items: prospect.agenda_items.map((item) => ({ ...item, ...pickCustomerFields(prospect) })),
});

/**
 * A prospect's detail, with the outbox merged in. `isPartial` is true while `data` is a copy that
 * lacks the history which the server holds. Nothing is fetched when `id` is undefined.
 */
export function useProspect(id) {
  const { api, queryClient, outbox } = useSession();
  const isUnsent = listQueuedProspects(useWaitingEntries()).some((prospect) => prospect.id === id);
  const query = useQuery({
    queryKey: PROSPECT_KEYS.getDetail(id),
    queryFn: () => fetchProspect(api, id),
    enabled: Boolean(id) && !isUnsent,
    meta: { isPersisted: true },
  });

  const entries = useUnfetchedEntries(query.dataUpdatedAt);
  const prospect = query.data ?? (id && findDeviceCopy(queryClient, entries, id));
  return {
    ...query,
    data: prospect ? addCustomerToItems(mergeProspect(prospect, entries)) : undefined,
    // The server would answer 404 for a prospect that it has not received yet.
    refetch: isUnsent ? outbox.flushOutbox : query.refetch,
    isPartial: !query.data && !isUnsent,
  };
}

/** Both functions go through the outbox and resolve to `{ isPending }`. */
export function useProspectWrites() {
  const { outbox } = useSession();
  const user = useCurrentUser();

  return {
    createProspect: (values) =>
      outbox.saveWrite(
        buildCreateWrite('prospects', values, {
          status: 'new',
          owner_id: user.id,
          dealer_id: user.org_id,
          created_at: new Date().toISOString(),
        }),
      ),
    editProspect: (prospect, values) =>
      outbox.saveWrite(buildUpdateWrite('prospects', prospect, values)),
  };
}
