import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';

/**
 * A mutation whose `sendRequest(api, variables)` resolves to a record. The record is cached under
 * `getDetailKey(id)`, so that its screen shows the change without waiting for a refetch.
 */
export function useRecordMutation(getDetailKey, sendRequest) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: (record) => queryClient.setQueryData(getDetailKey(record.id), record),
  });
}
