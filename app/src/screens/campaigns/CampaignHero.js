import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { hasDeliveries } from './campaignAppearance';
import { CampaignStateBadge } from './CampaignStateBadge';
import { DeliveryBar } from './DeliveryBar';
import { useFormatCount } from './useFormatCount';

const OUTCOME_COLOURS = { sent_count: 'success', failed_count: 'danger', skipped_count: 'text' };

const DeliveryProgress = ({ campaign }) => {
  const { t } = useTranslation();
  const formatCount = useFormatCount();
  const { formatNumber } = useFormatters();
  const queuedCount =
    campaign.recipient_count - campaign.sent_count - campaign.failed_count - campaign.skipped_count;

  return (
    <Card>
      <Column>
        <Row>
          {Object.entries(OUTCOME_COLOURS).map(([field, colour]) => (
            <View key={field} accessible style={styles.outcome}>
              <AppText variant="caption" colour="secondary">
                {t(`campaigns.outcomes.${field}`)}
              </AppText>
              <AppText
                variant="figure"
                colour={campaign[field] > 0 ? colour : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatNumber(campaign[field])}
              </AppText>
            </View>
          ))}
        </Row>
        <DeliveryBar campaign={campaign} />
        <AppText variant="caption" colour="secondary">
          {joinDetails(
            formatCount('campaigns.recipientCount', campaign.recipient_count),
            queuedCount > 0 && formatCount('campaigns.waitingCount', queuedCount),
            campaign.skipped_count > 0 &&
              formatCount('campaigns.skippedCount', campaign.skipped_count),
          )}
        </AppText>
      </Column>
    </Card>
  );
};

export const CampaignHero = ({ campaign, children }) => {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const details = joinDetails(
    t(`channels.${campaign.channel}`),
    campaign.sent_at && upperFirst(formatDayAndTime(campaign.sent_at)),
  );

  return (
    <>
      <Column gap="sm">
        <AppText role="heading" variant="figure">
          {campaign.name}
        </AppText>
        <Row gap="sm">
          <CampaignStateBadge campaign={campaign} />
          <AppText colour="secondary" style={styles.details}>
            {details}
          </AppText>
        </Row>
      </Column>
      {hasDeliveries(campaign) && <DeliveryProgress campaign={campaign} />}
      {children}
    </>
  );
};

const styles = StyleSheet.create({ outcome: { flex: 1 }, details: { flexShrink: 1 } });
