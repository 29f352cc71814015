import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../contexts/AuthContext';
import { CURSOR_PAGING, listPageItems } from '../services/api/paging';
import {
  fetchReferenceImport,
  fetchReferenceImports,
  postReferenceImport,
} from '../services/api/referenceImportApi';

const POLL_INTERVAL_MS = 1500;
const IMPORTED_RESOURCES = ['catalogue', 'fleet-customers', 'organisations', 'today'];

export const isImportQueued = (run) => run.state === 'queued';

/** Polls while a run is queued, and refetches the imported data when a run finishes. */
export function useReferenceImportList() {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: ['reference-imports', 'list'],
    queryFn: ({ pageParam }) => fetchReferenceImports(api, { cursor: pageParam }),
    refetchInterval: ({ state }) =>
      listPageItems(state.data)?.some(isImportQueued) ? POLL_INTERVAL_MS : false,
    ...CURSOR_PAGING,
  });
  const lastFinishedId = listPageItems(query.data)?.find((run) => !isImportQueued(run))?.id;

  useEffect(() => {
    if (!lastFinishedId) return;
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => IMPORTED_RESOURCES.includes(queryKey[0]),
    });
  }, [lastFinishedId, queryClient]);

  return query;
}

export function useReferenceImport(id) {
  const api = useApi();
  return useQuery({
    queryKey: ['reference-imports', 'detail', id],
    queryFn: () => fetchReferenceImport(api, id),
    refetchInterval: ({ state }) =>
      state.data && isImportQueued(state.data) ? POLL_INTERVAL_MS : false,
  });
}

export function useRunReferenceImport() {
  const api = useApi();
  return useMutation({ mutationFn: () => postReferenceImport(api) });
}
