import { listModelSummaries } from '@showlane/domain/catalogue/listModelSummaries';
import { useMemo } from 'react';
import { useCatalogue } from './useCatalogue';
import { useCurrentDate } from './useCurrentDate';

/** The catalogue query, with today's listModelSummaries as its `data`. */
export function useModelSummaries() {
  const query = useCatalogue();
  const date = useCurrentDate();
  const data = useMemo(
    () => query.data && listModelSummaries(query.data, date),
    [query.data, date],
  );
  return { ...query, data };
}
