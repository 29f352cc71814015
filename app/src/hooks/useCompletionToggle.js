import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { invalidateAfterWrite } from '../services/storage/createQueryClient';
import { describeError } from '../utils/describeError';

/**
 * Toggles a task through `saveCompletion(isDone)`. The returned `isDone` changes at once, and
 * reverts with a toast if the save fails.
 */
export function useCompletionToggle(isStoredAsDone, saveCompletion) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { haptics } = useServices();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: saveCompletion,
    // Awaiting the refetch keeps the mutation pending until isStoredAsDone has caught up.
    onSuccess: () => invalidateAfterWrite(queryClient),
    onError: (error) => showToast(describeError(error)),
  });

  const toggleCompletion = () => {
    if (isPending) return;
    haptics.signalSelection();
    mutate(!isStoredAsDone);
  };

  return { isDone: isPending ? variables : isStoredAsDone, isSaving: isPending, toggleCompletion };
}
