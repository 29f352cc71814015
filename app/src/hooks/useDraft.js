import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '../contexts/AuthContext';

/**
 * Unsaved work, kept on the device for this user. `draft` is null when there is none. A draft
 * about a prospect must have the prospect's id in its `key`, so that erasure finds it.
 */
export function useDraft(key) {
  const { drafts, queryClient } = useSession();
  const { data: draft = null, isPending } = useQuery({
    queryKey: ['drafts', key],
    queryFn: () => drafts.readValue(key),
    networkMode: 'always',
    staleTime: Infinity,
    meta: { ignoresWrites: true },
  });

  const saveDraft = useCallback(
    (value) => {
      queryClient.setQueryData(['drafts', key], value);
      return drafts.writeValue(key, value);
    },
    [drafts, queryClient, key],
  );

  const removeDraft = useCallback(() => {
    queryClient.setQueryData(['drafts', key], null);
    return drafts.removeValue(key);
  }, [drafts, queryClient, key]);

  return { isLoaded: !isPending, draft, saveDraft, removeDraft };
}
