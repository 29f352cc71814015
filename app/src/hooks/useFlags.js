import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import {
  createFlag,
  fetchFlag,
  fetchFlagTargets,
  fetchFlags,
  updateFlag,
} from '../services/api/managementApi';
import { CURSOR_PAGING } from '../services/api/paging';
import { useCompletionToggle } from './useCompletionToggle';

export function useFlagList(state) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['flags', 'list', state],
    queryFn: ({ pageParam }) => fetchFlags(api, { state, cursor: pageParam }),
  });
}

export function useFlag(id) {
  const api = useApi();
  return useQuery({ queryKey: ['flags', 'detail', id], queryFn: () => fetchFlag(api, id) });
}

/** `data` lists the people at a dealer who can be flagged. Nothing is fetched without `dealerId`. */
export function useFlagTargets(dealerId) {
  const api = useApi();
  return useQuery({
    queryKey: ['flags', 'targets', dealerId],
    queryFn: () => fetchFlagTargets(api, dealerId),
    select: (page) => page.items,
    enabled: Boolean(dealerId),
  });
}

export function useRaiseFlag() {
  const api = useApi();
  return useMutation({ mutationFn: (flag) => createFlag(api, flag) });
}

export function useFlagCompletion(flag) {
  const api = useApi();
  return useCompletionToggle(flag.state === 'done', (isDone) =>
    updateFlag(api, { id: flag.id, state: isDone ? 'done' : 'open' }),
  );
}
