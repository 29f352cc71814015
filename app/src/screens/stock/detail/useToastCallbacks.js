import { useToast } from '../../../contexts/ToastContext';
import { describeError } from '../../../utils/describeError';

/** Returns `buildToastCallbacks(successMessage)`, for the options of a mutation's `mutate`. */
export function useToastCallbacks() {
  const showToast = useToast();
  return (successMessage) => ({
    onSuccess: () => showToast(successMessage),
    onError: (error) => showToast(describeError(error)),
  });
}
