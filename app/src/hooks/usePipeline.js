import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import {
  fetchCompetitors,
  postCloseAsDuplicate,
  postMarkLost,
  postMarkWon,
  postReassign,
  postReopen,
} from '../services/api/pipelineApi';
import { fetchAllOpenProspects } from '../services/api/prospectApi';
import { PROSPECT_KEYS } from '../services/storage/prospectCache';

/** Each of these writes answers with the prospect, which shows without waiting for a refetch. */
function useOutcomeMutation(sendRequest) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: (prospect) =>
      queryClient.setQueryData(
        PROSPECT_KEYS.getDetail(prospect.id),
        (detail) => detail && { ...detail, sale: null, ...prospect },
      ),
  });
}

export const useMarkWon = (id) => useOutcomeMutation((api, values) => postMarkWon(api, id, values));

export const useMarkLost = (id) =>
  useOutcomeMutation((api, values) => postMarkLost(api, id, values));

export const useReopenProspect = (id) => useOutcomeMutation((api) => postReopen(api, id));

export const useCloseAsDuplicate = () =>
  useOutcomeMutation((api, { id, keptId }) => postCloseAsDuplicate(api, id, keptId));

export function useReassignProspects() {
  const api = useApi();
  return useMutation({ mutationFn: (values) => postReassign(api, values) });
}

/** `data` lists every open prospect of `ownerId`, unpaged so that all can be selected. */
export function useReassignableProspects(ownerId) {
  const api = useApi();
  return useQuery({
    queryKey: ['reassignable-prospects', ownerId],
    queryFn: () => fetchAllOpenProspects(api, ownerId),
    enabled: Boolean(ownerId),
  });
}

/** `data` lists the names of the competitors most often lost to. */
export function useFrequentCompetitors() {
  const api = useApi();
  return useQuery({
    queryKey: ['competitors'],
    queryFn: () => fetchCompetitors(api),
    select: (page) => page.items.map(({ name }) => name),
  });
}
