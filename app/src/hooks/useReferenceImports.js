import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../contexts/AuthContext';
import { CURSOR_PAGING, listPageItems } from '../services/api/paging';
import {
  fetchReferenceImport,
  fetchReferenceImports,
  startReferenceImport,
} from '../services/api/referenceImportApi';

const POLL_INTERVAL_MS = 1500;
const IMPORTED_RESOURCES = ['catalogue', 'fleet-customers', 'organisations', 'today'];

export const isImportQueued = (run) => run.state === 'queued';

/** A run writes after its request has been answered, so its data is refetched when it finishes. */
function useImportedDataRefresh(runs) {
  const queryClient = useQueryClient();
  const lastFinishedId = runs?.find((run) => !isImportQueued(run))?.id;

  useEffect(() => {
    if (!lastFinishedId) return;
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => IMPORTED_RESOURCES.includes(queryKey[0]),
    });
  }, [lastFinishedId, queryClient]);
}

const getPollInterval = (runs) => (runs?.some(isImportQueued) ? POLL_INTERVAL_MS : false);

export function useReferenceImportList() {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: ['reference-imports', 'list'],
    queryFn: ({ pageParam }) => fetchReferenceImports(api, { cursor: pageParam }),
    refetchInterval: ({ state }) => getPollInterval(listPageItems(state.data)),
    ...CURSOR_PAGING,
  });
  useImportedDataRefresh(listPageItems(query.data));
  return query;
}

export function useReferenceImport(id) {
  const api = useApi();
  const query = useQuery({
    queryKey: ['reference-imports', 'detail', id],
    queryFn: () => fetchReferenceImport(api, id),
    refetchInterval: ({ state }) => getPollInterval(state.data && [state.data]),
  });
  useImportedDataRefresh(query.data && [query.data]);
  return query;
}

export function useRunReferenceImport() {
  const api = useApi();
  return useMutation({ mutationFn: () => startReferenceImport(api) });
}
