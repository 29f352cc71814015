import { useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { fetchTeamMemberDay } from '../services/api/managementApi';

export function useTeamMemberDay(userId) {
  const api = useApi();
  return useQuery({
    queryKey: ['team-members', userId, 'today'],
    queryFn: () => fetchTeamMemberDay(api, userId),
  });
}
