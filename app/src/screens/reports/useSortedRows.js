import { useMemo, useState } from 'react';
import { sortRows } from './sortRows';

/** `toggleSort(metric)` sorts by that metric, highest first, or reverses the current order. */
export function useSortedRows(rows, initialMetric) {
  const [sort, setSort] = useState({ metric: initialMetric, direction: 'desc' });
  const sortedRows = useMemo(() => sortRows(rows, sort.metric, sort.direction), [rows, sort]);

  function toggleSort(metric) {
    const isReversal = metric === sort.metric && sort.direction === 'desc';
    setSort({ metric, direction: isReversal ? 'asc' : 'desc' });
  }

  return { sortedRows, sort, toggleSort };
}
