import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { CURSOR_PAGING } from '../services/api/paging';
import { createSavedReport, deleteSavedReport, fetchSavedReports } from '../services/api/reportApi';

export function useSavedReportList() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['saved-reports'],
    queryFn: ({ pageParam }) => fetchSavedReports(api, { cursor: pageParam }),
  });
}

export function useSaveReport() {
  const api = useApi();
  return useMutation({ mutationFn: (savedReport) => createSavedReport(api, savedReport) });
}

export function useDeleteSavedReport() {
  const api = useApi();
  return useMutation({ mutationFn: (id) => deleteSavedReport(api, id) });
}
