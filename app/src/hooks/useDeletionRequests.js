import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useApi, useCurrentUser } from '../contexts/AuthContext';
import {
  fetchDeletionPreview,
  fetchDeletionRequest,
  fetchDeletionRequests,
  postDeletionRequest,
  postProcessRequest,
  postRelatedRequest,
} from '../services/api/deletionRequestApi';
import { CURSOR_PAGING } from '../services/api/paging';

export function useDeletionRequestList(state) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['deletion-requests', 'list', state],
    queryFn: ({ pageParam }) => fetchDeletionRequests(api, { state, cursor: pageParam }),
  });
}

export function useDeletionRequest(id) {
  const api = useApi();
  return useQuery({
    queryKey: ['deletion-requests', 'detail', id],
    queryFn: () => fetchDeletionRequest(api, id),
  });
}

/** `data` is the prospect, with the `related_records` that share its phone or e-mail. */
export function useDeletionPreview(prospectId) {
  const api = useApi();
  return useQuery({
    queryKey: ['deletion-requests', 'preview', prospectId],
    queryFn: () => fetchDeletionPreview(api, prospectId),
  });
}

/** `data.request` is the request for the user's own account, if they have raised one. */
export function useAccountDeletionRequest() {
  const api = useApi();
  const user = useCurrentUser();
  return useQuery({
    queryKey: ['deletion-requests', 'own'],
    queryFn: () => fetchDeletionRequests(api, { subject_id: user.id }),
    select: (page) => ({ request: page.items[0] }),
  });
}

/** Takes an array of prospect ids. After a failure it is safe to repeat with the same ids. */
export function useRequestProspectDeletions() {
  const api = useApi();
  return useMutation({
    mutationFn: (ids) => Promise.all(ids.map((id) => postDeletionRequest(api, 'prospect', id))),
  });
}

export function useRequestAccountDeletion() {
  const api = useApi();
  const user = useCurrentUser();
  return useMutation({ mutationFn: () => postDeletionRequest(api, 'user', user.id) });
}

export function useRequestRelatedDeletion(id) {
  const api = useApi();
  return useMutation({ mutationFn: (prospectId) => postRelatedRequest(api, id, prospectId) });
}

export function useProcessDeletionRequest(id) {
  const api = useApi();
  return useMutation({ mutationFn: (successorId) => postProcessRequest(api, id, successorId) });
}
