import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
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

const BOOKINGS_PER_PAGE = 8;

const getBookingKey = (id) => ['bookings', 'detail', id];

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

export function useBooking(id) {
  const api = useApi();
  return useQuery({ queryKey: getBookingKey(id), queryFn: () => fetchBooking(api, id) });
}

// Every write answers with the booking, which its screen then shows without waiting for a refetch.
function useBookingMutation(sendRequest) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => sendRequest(api, body),
    onSuccess: (booking) => queryClient.setQueryData(getBookingKey(booking.id), booking),
  });
}

export const useCreateBooking = () => useBookingMutation(postBooking);

export const useUpdateBooking = (id) =>
  useBookingMutation((api, body) => patchBooking(api, id, body));

export const useCancelBooking = (id) =>
  useBookingMutation((api, body) => postBookingCancellation(api, id, body));

export const useCheckOutBooking = (id) =>
  useBookingMutation((api, body) => postCheckOut(api, id, body));

export const useReturnBooking = (id) =>
  useBookingMutation((api, body) => postReturn(api, id, body));
