import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useDeletionRequest, useProcessDeletionRequest } from '../../hooks/useDeletionRequests';
import { getQueryRecord } from '../../utils/getQueryRecord';
import { DeletionActionBar } from './DeletionActionBar';
import { DeletionRequestHero } from './DeletionRequestHero';
import { DeletionRequestSections } from './DeletionRequestSections';

export const DeletionRequestScreen = ({ route, navigation }) => {
  const { requestId } = route.params;
  const { t } = useTranslation();
  const query = useDeletionRequest(requestId);
  const mutation = useProcessDeletionRequest(requestId);
  const confirmErasure = useConfirmedMutation(mutation);
  const [chosenSuccessorId, setChosenSuccessorId] = useState(null);

  const request = getQueryRecord(query);
  const successorId = chosenSuccessorId ?? request?.successors?.[0]?.id;

  const handleErasePress = () =>
    confirmErasure({
      question: {
        title: t('privacy.confirmErasureTitle', { name: request.subject_name }),
        message: t(`privacy.confirmErasureMessages.${request.subject_kind}`, {
          count: request.related_records?.length ?? 0,
        }),
        confirmLabel: t('privacy.eraseForGood'),
        isDestructive: true,
      },
      variables: successorId,
      successMessage: t('privacy.erasureDone'),
      onSuccess: navigation.goBack,
    });

  const footer = request?.state === 'pending' && (
    <DeletionActionBar
      label={t('privacy.eraseNow')}
      isBusy={mutation.isPending}
      onPress={handleErasePress}
    />
  );

  return (
    <ScrollScreen
      title={t('privacy.request')}
      hero={request && <DeletionRequestHero request={request} />}
      footer={footer}
      offlineBehaviour="blocked"
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<CardListSkeleton cardCount={3} />}>
        {() => (
          <DeletionRequestSections
            request={request}
            successorId={successorId}
            onSelectSuccessor={setChosenSuccessorId}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
};
