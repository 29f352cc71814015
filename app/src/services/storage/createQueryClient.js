import { MutationCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;

const isAffectedByWrites = (query) => !query.meta?.ignoresWrites;

/** Refetches what is on screen and marks the rest stale, except queries with `meta.ignoresWrites`. */
export async function invalidateAfterWrite(queryClient) {
  // Invalidation does not restart a query's first fetch, whose answer may predate the write.
  await queryClient.cancelQueries({
    predicate: (query) => isAffectedByWrites(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate: isAffectedByWrites });
}

export function createQueryClient() {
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
        refetchOnWindowFocus: (query) => (isAffectedByWrites(query) ? 'always' : true),
        retry: (failureCount, error) => error.isTemporary && failureCount < MAX_RETRY_COUNT,
      },
      // Offline, a mutation fails at once with a message. Only the outbox queues writes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
