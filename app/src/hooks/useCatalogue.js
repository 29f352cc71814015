import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { fetchCatalogue, fetchFleetCustomers } from '../services/api/catalogueApi';

const CATALOGUE_STALE_TIME_MS = 15 * 60 * 1000;

/** `data` is `{ models, options, sales_campaigns }`. */
export function useCatalogue() {
  const api = useApi();
  return useQuery({
    queryKey: ['catalogue'],
    queryFn: () => fetchCatalogue(api),
    staleTime: CATALOGUE_STALE_TIME_MS,
    meta: { isPersisted: true, ignoresWrites: true },
  });
}

export function useFleetCustomers(searchText) {
  const api = useApi();
  return useQuery({
    queryKey: ['fleet-customers', searchText],
    queryFn: () => fetchFleetCustomers(api, { search_text: searchText }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: !searchText, ignoresWrites: true },
  });
}
