import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { LinkButton } from '../../components/common/LinkButton';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useRequestRelatedDeletion } from '../../hooks/useDeletionRequests';
import { getUserName } from '../../utils/getUserName';
import { joinDetails } from '../../utils/joinDetails';
import { describeMatch } from '../pipeline/describeMatch';

/** The records at any dealer that may be the same customer, for the administrator to confirm. */
export const NetworkRecordsSection = ({ request }) => {
  const { t } = useTranslation();
  const confirmRecord = useConfirmedMutation(useRequestRelatedDeletion(request.id));

  const describeName = (record) =>
    t(record.has_same_name ? 'privacy.sameName' : 'privacy.differentName');

  const handleAddPress = (record) =>
    confirmRecord({
      question: {
        title: t('privacy.relatedTitle'),
        message: t('privacy.confirmRelatedMessage', {
          owner: getUserName(record.owner_name),
          dealer: record.dealer_name,
        }),
        confirmLabel: t('privacy.addToQueue'),
        isDestructive: true,
      },
      variables: record.id,
      successMessage: t('privacy.relatedAdded'),
    });

  return (
    <Section title={t('privacy.relatedTitle')}>
      <AppText colour="secondary">{t('privacy.networkRecordsMessage')}</AppText>
      <RowGroup>
        {request.related_records.map((record) => (
          <ListRow
            key={record.id}
            title={record.dealer_name}
            subtitle={joinDetails(describeMatch(record), describeName(record))}
            leading={<IconTile icon={Copy} tone={record.has_same_name ? 'warning' : 'neutral'} />}
            trailingControl={
              <LinkButton label={t('privacy.add')} onPress={() => handleAddPress(record)} />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
};
