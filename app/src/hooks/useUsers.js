import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { CURSOR_PAGING } from '../services/api/paging';
import {
  createUser,
  fetchUser,
  fetchUsers,
  resendInvitation,
  updateUser,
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
  return useMutation({ mutationFn: (user) => createUser(api, user) });
}

export function useUpdateUser(id) {
  const api = useApi();
  return useMutation({ mutationFn: (changes) => updateUser(api, id, changes) });
}

export function useResendInvitation(id) {
  const api = useApi();
  return useMutation({ mutationFn: () => resendInvitation(api, id) });
}
