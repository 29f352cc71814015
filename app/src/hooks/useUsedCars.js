import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useApi } from '../contexts/AuthContext';
import { CURSOR_PAGING, listPageItems } from '../services/api/paging';
import {
  createUsedCar,
  fetchUsedCar,
  fetchUsedCars,
  releaseUsedCar,
  reserveUsedCar,
  restockUsedCar,
  updateUsedCar,
} from '../services/api/usedCarApi';
import { pickChangedValues } from '../utils/pickChangedValues';
import { useDebouncedSearch } from './useDebouncedSearch';
import { useIsOnline } from './useIsOnline';
import { useRecordMutation } from './useRecordMutation';

const LIST_KEY = ['used-cars', 'list'];
const getDetailKey = (id) => ['used-cars', 'detail', id];

/** The stored car that a save conflicts with, if `error` reports a duplicate VIN. */
export const getDuplicateCar = (error) =>
  error?.code === 'duplicate_vin' ? error.details.record : undefined;

/** `filters` is `{ search_text, status, sort }`. */
export function useUsedCarList(filters) {
  const api = useApi();
  const isOnline = useIsOnline();
  const params = { ...filters, search_text: useDebouncedSearch(filters.search_text) };
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...LIST_KEY, params],
    queryFn: ({ pageParam }) => fetchUsedCars(api, { ...params, cursor: pageParam }),
    // Offline, the previous filter's cars would stay on screen under the new filter.
    placeholderData: isOnline ? keepPreviousData : undefined,
    meta: { isPersisted: !params.search_text },
  });
}

function findListedCar(queryClient, id) {
  const listedCar = queryClient
    .getQueriesData({ queryKey: LIST_KEY, type: 'active' })
    .flatMap(([, data]) => listPageItems(data) ?? [])
    .find((car) => car.id === id);
  return listedCar && { ...listedCar, sales: [] };
}

/** Until the detail arrives, and offline, `data` is the car as its list has it. */
export function useUsedCar(id) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: () => fetchUsedCar(api, id),
    enabled: Boolean(id),
    placeholderData: () => findListedCar(queryClient, id),
    meta: { isPersisted: true },
  });
}

const useUsedCarMutation = (sendRequest) => useRecordMutation(getDetailKey, sendRequest);

export const useCreateUsedCar = () => useUsedCarMutation(createUsedCar);

export const useRestockUsedCar = () =>
  useUsedCarMutation((api, { id, ...values }) => restockUsedCar(api, id, values));

export const useUpdateUsedCar = (id) =>
  useUsedCarMutation((api, changes) => updateUsedCar(api, id, changes));

export const useReserveUsedCar = (id) =>
  useUsedCarMutation((api, prospectId) => reserveUsedCar(api, id, prospectId));

export const useReleaseUsedCar = (id) => useUsedCarMutation((api) => releaseUsedCar(api, id));

/**
 * `saveEdits(values)` saves a form that opened on `car`, and sends only the changed fields.
 * If a colleague has changed one of them, it fails once, and saving again overwrites their value.
 */
export function useSaveUsedCarEdits(car) {
  const [initialCar] = useState(car);
  const { mutateAsync, error } = useUpdateUsedCar(car.id);
  const latestCar = error?.code === 'edit_conflict' ? error.details.record : initialCar;
  // A stale status never overwrites: that would undo a reservation or a sale.
  const knownCar = { ...latestCar, status: initialCar.status };

  const saveEdits = (values) => {
    const changes = pickChangedValues(values, initialCar);
    return mutateAsync({ ...changes, previous_values: pick(knownCar, Object.keys(changes)) });
  };

  return { saveEdits, duplicateCar: getDuplicateCar(error) };
}
