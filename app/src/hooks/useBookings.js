import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import {
  fetchBooking,
  fetchBookings,
  patchBooking,
  postBooking,
  postBookingCancellation,
  postCheckOut,
  postReturn,
} from '../services/api/fleetApi';
import { CURSOR_PAGING } from '../services/api/paging';
import { useRecordMutation } from './useRecordMutation';

const BOOKINGS_PER_PAGE = 8;

const getDetailKey = (id) => ['bookings', 'detail', id];

/** Pages of one vehicle's bookings. `period` is "upcoming" or "past". */
export function useVehicleBookings(vehicleId, period) {
  const api = useApi();
  const params = { vehicle_id: vehicleId, period, limit: BOOKINGS_PER_PAGE };
  return useInfiniteQuery({
    queryKey: ['bookings', 'list', params],
    queryFn: ({ pageParam }) => fetchBookings(api, { ...params, cursor: pageParam }),
    ...CURSOR_PAGING,
  });
}

/** `data` lists a prospect's bookings that are out, or booked and not yet ended. */
export function useUpcomingProspectBookings(prospectId, { isEnabled }) {
  const api = useApi();
  const params = { prospect_id: prospectId, period: 'upcoming' };
  return useQuery({
    queryKey: ['bookings', 'prospect', prospectId],
    queryFn: () => fetchBookings(api, params),
    select: (page) => page.items,
    enabled: isEnabled,
  });
}

export function useBooking(id) {
  const api = useApi();
  return useQuery({ queryKey: getDetailKey(id), queryFn: () => fetchBooking(api, id) });
}

const useBookingMutation = (sendRequest) => useRecordMutation(getDetailKey, sendRequest);

export const useCreateBooking = () => useBookingMutation(postBooking);

export const useUpdateBooking = (id) =>
  useBookingMutation((api, body) => patchBooking(api, id, body));

export const useCancelBooking = (id) =>
  useBookingMutation((api, body) => postBookingCancellation(api, id, body));

export const useCheckOutBooking = (id) =>
  useBookingMutation((api, body) => postCheckOut(api, id, body));

export const useReturnBooking = (id) =>
  useBookingMutation((api, body) => postReturn(api, id, body));
