import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { CURSOR_PAGING } from '../services/api/paging';
import {
  fetchUser,
  fetchUsers,
  patchUser,
  postResendInvitation,
  postUser,
} from '../services/api/userApi';

export function useUserList(filters) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['users', 'list', filters],
    queryFn: ({ pageParam }) => fetchUsers(api, { ...filters, cursor: pageParam }),
    placeholderData: keepPreviousData,
    ...CURSOR_PAGING,
  });
}

export function useUser(id) {
  const api = useApi();
  return useQuery({
    queryKey: ['users', 'detail', id],
    queryFn: () => fetchUser(api, id),
    enabled: Boolean(id),
  });
}

export function useInviteUser() {
  const api = useApi();
  return useMutation({ mutationFn: (user) => postUser(api, user) });
}

export function useUpdateUser(id) {
  const api = useApi();
  return useMutation({ mutationFn: (changes) => patchUser(api, id, changes) });
}

export function useResendInvitation(id) {
  const api = useApi();
  return useMutation({ mutationFn: () => postResendInvitation(api, id) });
}
