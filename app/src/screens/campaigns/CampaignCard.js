import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconLabel } from '../../components/common/IconLabel';
import { IconTile } from '../../components/common/IconTile';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { SPACING } from '../../constants/theme';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { CHANNEL_APPEARANCE } from './campaignAppearance';
import { CampaignStateBadge } from './CampaignStateBadge';
import { DeliveryBar } from './DeliveryBar';
import { useFormatCount } from './useFormatCount';

const CampaignOutcome = ({ campaign }) => {
  const { t } = useTranslation();
  const formatCount = useFormatCount();
  const { formatNumber } = useFormatters();

  if (campaign.state === 'draft')
    return <IconLabel icon={Pencil} label={t('campaigns.notSentYet')} />;
  if (campaign.channel === 'post') {
    const label = formatCount('campaigns.addressCount', campaign.recipient_count);
    return <IconLabel icon={FileSpreadsheet} label={label} />;
  }

  const hasFailures = campaign.failed_count > 0;
  const label = joinDetails(
    t('campaigns.sentOfTotal', {
      sent: formatNumber(campaign.sent_count),
      total: formatNumber(campaign.recipient_count),
    }),
    hasFailures && formatCount('campaigns.failedCount', campaign.failed_count),
  );
  return (
    <IconLabel
      icon={hasFailures ? CircleAlert : CheckCheck}
      colour={hasFailures ? 'danger' : 'secondary'}
      label={label}
    />
  );
};

export const CampaignCard = ({ campaign, onPress }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { formatShortDate } = useFormatters();
  const details = joinDetails(
    t(`channels.${campaign.channel}`),
    formatShortDate(campaign.sent_at ?? campaign.created_at),
    campaign.org_id !== user.org_id && campaign.org_name,
  );

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row align="flex-start">
        <IconTile {...CHANNEL_APPEARANCE[campaign.channel]} />
        <Column gap="xs" flex={1}>
          <Row gap="sm" align="flex-start">
            <AppText variant="row" numberOfLines={3} style={styles.name}>
              {campaign.name}
            </AppText>
            <CampaignStateBadge campaign={campaign} />
          </Row>
          <AppText colour="secondary">{details}</AppText>
          <CampaignOutcome campaign={campaign} />
        </Column>
      </Row>
      {campaign.state === 'sending' && <DeliveryBar campaign={campaign} />}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: SPACING.md }, name: { flex: 1 } });
