import { useToast } from '../../../contexts/ToastContext';
import { describeError } from '../../../utils/describeError';

/** Returns `toastOutcome(successMessage)`, which builds the callbacks for a mutation's `mutate`. */
export function useOutcomeToast() {
  const showToast = useToast();
  return (successMessage) => ({
    onSuccess: () => showToast(successMessage),
    onError: (error) => showToast(describeError(error)),
  });
}
