import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useDeletionPreview, useRequestProspectDeletions } from '../../hooks/useDeletionRequests';
import { getQueryRecord } from '../../utils/getQueryRecord';
import { DeletionActionBar } from './DeletionActionBar';
import { DeletionEffects } from './DeletionEffects';
import { DeletionNotice } from './DeletionNotice';
import { RelatedRecordChoices } from './RelatedRecordChoices';

export const ProspectDeletionScreen = ({ route, navigation }) => {
  const { prospectId } = route.params;
  const { t } = useTranslation();
  const query = useDeletionPreview(prospectId);
  const mutation = useRequestProspectDeletions();
  const confirmRequest = useConfirmedMutation(mutation);
  const [relatedIds, setRelatedIds] = useState([]);

  const prospect = getQueryRecord(query);
  const subjectIds = prospect?.deletion_requested_at ? relatedIds : [prospectId, ...relatedIds];

  const handleRequestPress = () =>
    confirmRequest({
      question: {
        title: t('privacy.confirmProspectTitle', { name: prospect.name }),
        message: t('privacy.confirmProspectMessage', { count: subjectIds.length }),
        confirmLabel: t('privacy.sendRequest'),
        isDestructive: true,
      },
      variables: subjectIds,
      successMessage: t('privacy.prospectRequested'),
      onSuccess: navigation.goBack,
    });

  const footer = prospect && subjectIds.length > 0 && (
    <DeletionActionBar
      label={t('privacy.requestRecords', { count: subjectIds.length })}
      isBusy={mutation.isPending}
      onPress={handleRequestPress}
    />
  );

  return (
    <ScrollScreen
      title={t('privacy.prospectTitle')}
      subtitle={prospect?.name}
      dismiss="close"
      offlineBehaviour="blocked"
      footer={footer}
      isNarrow
    >
      <QueryContent query={query} skeleton={<CardListSkeleton cardCount={3} />}>
        {({
          related_records: records,
          deletion_requested_at: requestedAt,
          erased_at: erasedAt,
        }) => (
          <>
            <DeletionNotice requestedAt={requestedAt} erasedAt={erasedAt} />
            <RelatedRecordChoices
              records={records}
              selectedIds={relatedIds}
              onChange={setRelatedIds}
            />
            <DeletionEffects subjectKind="prospect" />
            <AppText variant="caption" colour="secondary">
              {t('privacy.hiddenRecordsHint')}
            </AppText>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
};
