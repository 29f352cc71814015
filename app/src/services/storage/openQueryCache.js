import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

// Change this when the shape of a persisted response changes. The cache is then fetched afresh.
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;

/** Refetches what is on screen and marks the rest stale, except queries with `meta.ignoresWrites`. */
export const invalidateAfterWrite = (queryClient) =>
  queryClient.invalidateQueries({ predicate: (query) => !query.meta?.ignoresWrites });

function createQueryClient() {
  const queryClient = new QueryClient({
    mutationCache: new MutationCache({
      // A refusal often means that the screen was out of date, so it refetches as well.
      onSettled: () => {
        invalidateAfterWrite(queryClient);
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnWindowFocus: (query) => (query.meta?.ignoresWrites ? true : 'always'),
        retry: (failureCount, error) => error.isTemporary && failureCount < MAX_RETRY_COUNT,
      },
      // Offline, a mutation fails at once with a message. Only the outbox queues writes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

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

  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        Boolean(meta?.isPersisted) &&
        Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS &&
        !state.error?.isGone,
    },
  });
  await restoration.catch(crashReporter.reportError);

  async function eraseCache() {
    isOpen = false;
    stopPersisting();
    await persister.removeClient();
  }

  return { queryClient, eraseCache };
}
