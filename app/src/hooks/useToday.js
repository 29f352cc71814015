import { useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { fetchToday } from '../services/api/agendaApi';

export function useToday() {
  const api = useApi();
  return useQuery({
    queryKey: ['today'],
    queryFn: () => fetchToday(api),
    meta: { isPersisted: true },
  });
}
