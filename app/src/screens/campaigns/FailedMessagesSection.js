import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { getCustomerName } from '../../utils/getCustomerName';
import { useFormatCount } from './useFormatCount';

export const FailedMessagesSection = ({ campaign }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatCount = useFormatCount();
  const unlistedCount = campaign.failed_count - campaign.failed_messages.length;
  if (campaign.failed_count === 0) return null;

  return (
    <Section title={t('campaigns.failedTitle')}>
      <RowGroup>
        {campaign.failed_messages.map((message) => (
          <ListRow
            key={message.id}
            title={getCustomerName(message.name)}
            subtitle={t(`campaigns.failureReasons.${message.failure_reason}`)}
            leading={<Avatar name={getCustomerName(message.name)} tone="danger" />}
            hasChevron
            onPress={() =>
              navigation.navigate('ProspectDetail', { prospectId: message.prospect_id })
            }
          />
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <AppText colour="secondary" align="center">
          {formatCount('campaigns.moreFailures', unlistedCount)}
        </AppText>
      )}
    </Section>
  );
};
