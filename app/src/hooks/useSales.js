import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { CURSOR_PAGING } from '../services/api/paging';
import { fetchSale, fetchSales, patchSale } from '../services/api/saleApi';

const getDetailKey = (id) => ['sales', 'detail', id];

/** `registration` is "awaiting", "registered", or undefined for all. */
export function useSaleList(registration) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['sales', 'list', registration],
    queryFn: ({ pageParam }) => fetchSales(api, { registration, cursor: pageParam }),
  });
}

export function useSale(id) {
  const api = useApi();
  return useQuery({ queryKey: getDetailKey(id), queryFn: () => fetchSale(api, id) });
}

export function useUpdateSale(id) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => patchSale(api, id, changes),
    onSuccess: (sale) => queryClient.setQueryData(getDetailKey(id), sale),
  });
}
