import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';

/** Returns `requireSent(action)`, a handler that explains the wait while `prospect` is unsent. */
export function useSentProspectGuard(prospect) {
  const { t } = useTranslation();
  const showToast = useToast();
  return (action) => (prospect.is_unsent ? () => showToast(t('pipeline.notSentYet')) : action);
}
