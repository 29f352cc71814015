import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';
import mapValues from 'lodash/mapValues';
import { createQueryClient } from './createQueryClient';

// Change this when the shape of a persisted response changes. The cache is then fetched afresh.
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * millisecondsInDay;
// A refetch requests a list's cached pages one by one, so a long scroll must not outlast a restart.
const MAX_PERSISTED_PAGE_COUNT = 3;

const DEHYDRATE_OPTIONS = {
  shouldDehydrateQuery: ({ meta, state }) =>
    Boolean(meta?.isPersisted) &&
    Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS &&
    !state.error?.isGone,
  serializeData: (data) =>
    data.pages ? mapValues(data, (values) => values.slice(0, MAX_PERSISTED_PAGE_COUNT)) : data,
};

/** Restores one user's read cache. Only queries with `meta.isPersisted` are stored on the device. */
export async function openQueryCache({ cacheStorage, crashReporter }, userId) {
  const queryClient = createQueryClient();
  let isOpen = true;

  const persister = createAsyncStoragePersister({
    key: `users.${userId}.queries`,
    storage: {
      getItem: (key) => cacheStorage.getItem(key),
      // The persister throttles its writes, so one can still arrive after the cache is erased.
      setItem: (key, value) => isOpen && cacheStorage.setItem(key, value),
      removeItem: (key) => cacheStorage.removeItem(key),
    },
  });
  const persistOptions = {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: DEHYDRATE_OPTIONS,
  };

  await persistQueryClientRestore(persistOptions).catch(crashReporter.reportError);
  // The library's own subscription would serialise the whole cache for each keystroke in a draft.
  const stopPersisting = queryClient.getQueryCache().subscribe(({ type, query }) => {
    const hasChanged = type === 'updated' || type === 'removed';
    if (hasChanged && query.meta?.isPersisted) persistQueryClientSave(persistOptions);
  });

  async function eraseCache() {
    isOpen = false;
    stopPersisting();
    await persister.removeClient();
  }

  return { queryClient, eraseCache };
}
