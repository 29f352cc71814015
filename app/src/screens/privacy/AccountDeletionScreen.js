import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import {
  useAccountDeletionRequest,
  useRequestAccountDeletion,
} from '../../hooks/useDeletionRequests';
import { useFormatters } from '../../hooks/useFormatters';
import { DeletionActionBar } from './DeletionActionBar';
import { DeletionEffects } from './DeletionEffects';

export const AccountDeletionScreen = () => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const user = useCurrentUser();
  const query = useAccountDeletionRequest();
  const mutation = useRequestAccountDeletion();
  const confirmRequest = useConfirmedMutation(mutation);

  const handleRequestPress = () =>
    confirmRequest({
      question: {
        title: t('privacy.confirmAccountTitle'),
        message: t('privacy.confirmAccountMessage'),
        confirmLabel: t('privacy.sendRequest'),
        isDestructive: true,
      },
      successMessage: t('privacy.accountRequested'),
    });

  const footer = query.data && !query.data.request && (
    <DeletionActionBar
      label={t('privacy.requestRecords', { count: 1 })}
      isBusy={mutation.isPending}
      onPress={handleRequestPress}
    />
  );

  return (
    <ScrollScreen
      title={t('privacy.accountTitle')}
      offlineBehaviour="blocked"
      footer={footer}
      isNarrow
    >
      <QueryContent query={query} skeleton={<CardListSkeleton cardCount={3} />}>
        {({ request }) => (
          <>
            {request && (
              <Notice
                icon={UserX}
                message={t('privacy.accountPending', { date: formatLongDate(request.due_at) })}
              />
            )}
            <RowGroup>
              <ListRow
                title={user.name}
                subtitle={user.email}
                leading={<Avatar name={user.name} tone="info" />}
              />
            </RowGroup>
            <DeletionEffects subjectKind="user" />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
};
