import { useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { fetchTeamMembers } from '../services/api/teamApi';

/** `data` lists the active people at the user's dealer as `{ id, name, role }`. */
export function useTeamMembers() {
  const api = useApi();
  return useQuery({
    queryKey: ['team-members'],
    queryFn: () => fetchTeamMembers(api),
    select: (page) => page.items,
    meta: { isPersisted: true, ignoresWrites: true },
  });
}
