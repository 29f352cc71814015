import { useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { fetchToday } from '../services/api/agendaApi';

// A showroom tablet stays in the foreground, through midnight and while leads are assigned.
const REFETCH_INTERVAL_MS = 5 * 60 * 1000;

export function useToday() {
  const api = useApi();
  return useQuery({
    queryKey: ['today'],
    queryFn: () => fetchToday(api),
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}
