import { useConfirm } from '../contexts/ConfirmContext';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { describeError } from '../utils/describeError';

/**
 * Returns a function that asks `question` (see useConfirm) and, if confirmed, runs `mutation` with
 * `variables`. A toast then shows `successMessage` or the error.
 */
export function useConfirmedMutation(mutation) {
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const { haptics } = useServices();

  return async ({ question, variables, successMessage, onSuccess }) => {
    if (!(await askConfirmation(question))) return;
    try {
      await mutation.mutateAsync(variables);
    } catch (error) {
      showToast(describeError(error));
      return;
    }
    haptics.signalSuccess();
    showToast(successMessage);
    onSuccess?.();
  };
}
