import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { describeError } from '../../utils/describeError';
import { CardListSkeleton } from './CardListSkeleton';
import { EmptyState } from './EmptyState';

/** What shows in place of a query's data: gone, offline, failed or loading. */
export const QueryFallback = ({ query, skeleton = <CardListSkeleton /> }) => {
  const { t } = useTranslation();
  const { network } = useServices();

  const retryAction = {
    label: t('common.tryAgain'),
    variant: 'secondary',
    onPress: () => {
      network.checkReachability();
      query.refetch();
    },
  };

  if (query.error?.isGone) {
    return (
      <EmptyState icon={FileX} title={t('states.goneTitle')} message={t('errors.not_found')} />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={retryAction}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon={CloudAlert}
        title={t('states.errorTitle')}
        message={describeError(query.error)}
        action={retryAction}
      />
    );
  }
  return skeleton;
};
