import { useTranslation } from 'react-i18next';
import { useConfirm } from '../contexts/ConfirmContext';

/** Returns `confirmDiscard()`, which resolves to whether the user gives up their unsaved changes. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  return () =>
    askConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('discard.keepEditing'),
      isDestructive: true,
    });
}
