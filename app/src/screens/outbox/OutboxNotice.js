import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useWaitingEntries } from '../../hooks/useOutbox';

export const OutboxNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useWaitingEntries();
  const failedCount = entries.filter((entry) => entry.failure).length;
  if (entries.length === 0) return null;

  return (
    <Notice
      icon={CloudUpload}
      tone={failedCount > 0 ? 'danger' : 'warning'}
      message={
        failedCount > 0
          ? t('outbox.failedCount', { count: failedCount })
          : t('outbox.waitingCount', { count: entries.length })
      }
      action={{ label: t('outbox.view'), onPress: () => navigation.navigate('Outbox') }}
    />
  );
};
