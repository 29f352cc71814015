import { getCurrentDate } from '@showlane/domain/common/dates';
import { resolvePeriod } from '@showlane/domain/reports/periods';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFormatters } from './useFormatters';

// The selection lives in the query cache, which belongs to one user and ends with the session.
const QUERY_KEY = ['report-period'];
const DEFAULT_SELECTION = { period_preset: 'this_month' };

/** The period that all report screens share, so that figures on different levels are comparable. */
export function useReportPeriod() {
  const queryClient = useQueryClient();
  const { timeZone } = useFormatters();
  const { data: selection = DEFAULT_SELECTION } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
  });

  return {
    preset: selection.period_preset ?? null,
    period: resolvePeriod(selection, getCurrentDate(timeZone)),
    selectPeriod: (newSelection) => queryClient.setQueryData(QUERY_KEY, newSelection),
  };
}
