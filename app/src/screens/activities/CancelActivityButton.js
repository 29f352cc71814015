import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/common/LinkButton';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useToast } from '../../contexts/ToastContext';
import { useActivityWrites } from '../../hooks/useActivities';
import { describeError } from '../../utils/describeError';

export const CancelActivityButton = ({ activity, onCancelled }) => {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const { editActivity } = useActivityWrites();

  const handlePress = async () => {
    const isConfirmed = await askConfirmation({
      title: t('activities.cancelTitle'),
      message: t('activities.cancelMessage'),
      confirmLabel: t('activities.cancelActivity'),
      cancelLabel: t('activities.keepActivity'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await editActivity(
        activity,
        { cancelled_at: new Date().toISOString() },
        'activities.cancelled',
      );
      onCancelled();
    } catch (error) {
      showToast(describeError(error));
    }
  };

  return (
    <LinkButton label={t('activities.cancelActivity')} colour="danger" onPress={handlePress} />
  );
};
