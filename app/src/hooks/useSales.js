import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { CURSOR_PAGING } from '../services/api/paging';
import { fetchSale, fetchSales, patchSale } from '../services/api/saleApi';
import { useRecordMutation } from './useRecordMutation';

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

export const useUpdateSale = (id) =>
  useRecordMutation(getDetailKey, (api, changes) => patchSale(api, id, changes));
