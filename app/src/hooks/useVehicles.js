import { getLocalDate } from '@showlane/domain/common/dates';
import { findPeriodErrors } from '@showlane/domain/fleet/bookingRules';
import { MAX_PAGE_SIZE } from '@showlane/domain/validation/fields';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { fetchVehicle, fetchVehicles, patchVehicle, postVehicle } from '../services/api/fleetApi';
import { CURSOR_PAGING } from '../services/api/paging';
import { useFormatters } from './useFormatters';
import { useRecordMutation } from './useRecordMutation';

// Colleagues book the same cars, so an open schedule keeps itself current.
const SCHEDULE_REFETCH_INTERVAL_MS = 60_000;

const getDetailKey = (id) => ['vehicles', 'detail', id];

/** Pages of vehicles, each with its `bookings` on the date `filters.from`. */
export function useVehicleList(filters) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['vehicles', 'list', filters],
    queryFn: ({ pageParam }) => fetchVehicles(api, { ...filters, cursor: pageParam }),
    refetchInterval: SCHEDULE_REFETCH_INTERVAL_MS,
    ...CURSOR_PAGING,
  });
}

/** `data` lists the dealer's active vehicles, each with its `bookings` on the dates of `period`. */
export function useVehicleSchedule(period) {
  const api = useApi();
  const { timeZone } = useFormatters();
  const from = getLocalDate(period.start, timeZone);
  const to = findPeriodErrors(period).end ? from : getLocalDate(period.end, timeZone);

  return useQuery({
    queryKey: ['vehicles', 'schedule', from, to],
    queryFn: () => fetchVehicles(api, { from, to, limit: MAX_PAGE_SIZE }),
    select: (page) => page.items,
    refetchInterval: SCHEDULE_REFETCH_INTERVAL_MS,
  });
}

export function useVehicle(id) {
  const api = useApi();
  return useQuery({ queryKey: getDetailKey(id), queryFn: () => fetchVehicle(api, id) });
}

export const useCreateVehicle = () => useRecordMutation(getDetailKey, postVehicle);

export const useUpdateVehicle = (id) =>
  useRecordMutation(getDetailKey, (api, changes) => patchVehicle(api, id, changes));
