import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import kebabCase from 'lodash/kebabCase';
import { useApi } from '../contexts/AuthContext';
import { useServices } from '../contexts/ServicesContext';
import {
  fetchCustomReport,
  fetchCustomReportCsv,
  fetchReport,
  fetchReportFilterOptions,
} from '../services/api/reportApi';

const REPORT_CACHE_TIME_MS = 10 * 60 * 1000;

// A cancelled report stays pending, and must not start again by itself.
const hasSettled = (query) => query.state.status !== 'pending';

/** Adds `isCancelled`, `cancelReport` and `rerunReport`. Cancelling stops the server's work too. */
function useCancellableReport(options) {
  const queryClient = useQueryClient();
  const query = useQuery({
    gcTime: REPORT_CACHE_TIME_MS,
    refetchOnWindowFocus: hasSettled,
    refetchOnReconnect: hasSettled,
    ...options,
  });

  return {
    ...query,
    isCancelled: query.isEnabled && query.isPending && query.fetchStatus === 'idle',
    cancelReport: () => queryClient.cancelQueries({ queryKey: options.queryKey }),
    rerunReport: () => queryClient.resetQueries({ queryKey: options.queryKey }),
  };
}

/** `params` may hold `org_id`, `user_id`, `from` and `to`. A covered screen runs no report. */
export function useReport(reportType, params = {}) {
  const api = useApi();
  const isFocused = useIsFocused();
  return useCancellableReport({
    queryKey: ['reports', reportType, params],
    queryFn: ({ signal }) => fetchReport(api, reportType, { params, signal }),
    enabled: isFocused,
  });
}

export function useCustomReport(definition) {
  const api = useApi();
  return useCancellableReport({
    queryKey: ['reports', 'custom', definition],
    queryFn: ({ signal }) => fetchCustomReport(api, definition, signal),
    gcTime: 0,
    meta: { ignoresWrites: true },
  });
}

export function useShareReport() {
  const api = useApi();
  const { fileSharing } = useServices();
  return useMutation({
    mutationFn: async ({ title, definition }) =>
      fileSharing.shareFile({
        fileName: `${kebabCase(title)}.csv`,
        mimeType: 'text/csv',
        content: new Uint8Array(await fetchCustomReportCsv(api, definition)),
      }),
  });
}

/** `data` is `{ organisations, models }`; the organisations are those below the user's own. */
export function useReportFilterOptions() {
  const api = useApi();
  return useQuery({
    queryKey: ['reports', 'filter-options'],
    queryFn: () => fetchReportFilterOptions(api),
    meta: { ignoresWrites: true },
  });
}
