import { filterProspects } from '@showlane/domain/prospects/filterProspects';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import countBy from 'lodash/countBy';
import differenceBy from 'lodash/differenceBy';
import pickBy from 'lodash/pickBy';
import { useApi, useCurrentUser } from '../contexts/AuthContext';
import { CURSOR_PAGING, listPageItems } from '../services/api/paging';
import { fetchAllOpenProspects, fetchProspects } from '../services/api/prospectApi';
import { listCachedProspects, PROSPECT_KEYS } from '../services/storage/prospectCache';
import { listQueuedProspects, mergeProspect } from '../services/sync/mergeOutbox';
import { useDebouncedSearch } from './useDebouncedSearch';
import { useIsOnline } from './useIsOnline';
import { useUnfetchedEntries } from './useOutbox';

const PREFETCH_INTERVAL_MS = 5 * 60 * 1000;

/** Keeps all the user's open prospects on the device, for searching and opening offline. */
export function useOwnOpenProspects() {
  const api = useApi();
  const user = useCurrentUser();
  return useQuery({
    queryKey: PROSPECT_KEYS.ownOpen,
    queryFn: () => fetchAllOpenProspects(api, user.id),
    refetchInterval: PREFETCH_INTERVAL_MS,
    meta: { isPersisted: true, ignoresWrites: true },
  });
}

function mergeProspects(prospects, entries) {
  const mergeEntries = (prospect) => mergeProspect(prospect, entries);
  return {
    queued: differenceBy(listQueuedProspects(entries), prospects, 'id').map(mergeEntries),
    fetched: prospects.map(mergeEntries),
  };
}

function readDeviceList(queryClient, entries, filters) {
  const { queued, fetched } = mergeProspects(listCachedProspects(queryClient), entries);
  const matches = filterProspects([...queued, ...fetched], { ...filters, status: null });
  return {
    prospects: filterProspects(matches, { status: filters.status }),
    statusCounts: countBy(matches, 'status'),
  };
}

function readServerList(data, entries, filters) {
  if (!data) return {};
  const { queued, fetched } = mergeProspects(listPageItems(data), entries);
  return {
    prospects: [...filterProspects(queued, filters), ...fetched],
    statusCounts: data.pages[0].status_counts,
  };
}

/**
 * Returns `{ query, prospects, statusCounts }` for the filters of GET /prospects, with the outbox
 * merged in. Offline, it searches what is on the device. `isNarrowed` is true while the result may
 * reflect a search or earlier filters, so an empty one does not mean that there are no prospects.
 */
export function useProspectList({ search_text: typedText = '', ...otherFilters }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const searchText = useDebouncedSearch(typedText);
  const filters = pickBy({ ...otherFilters, search_text: searchText });

  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: PROSPECT_KEYS.getList(filters),
    queryFn: ({ pageParam }) => fetchProspects(api, { ...filters, cursor: pageParam }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: !searchText },
  });
  const entries = useUnfetchedEntries(query.dataUpdatedAt);

  return {
    query,
    isNarrowed: Boolean(typedText || searchText) || (isOnline && query.isPlaceholderData),
    ...(isOnline
      ? readServerList(query.data, entries, filters)
      : readDeviceList(queryClient, entries, filters)),
  };
}
