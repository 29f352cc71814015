import { sumTargets } from '@showlane/domain/management/targets';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { IconLabel } from '../../../components/common/IconLabel';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { RADIUS, SPACING, TONES } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { getUserName } from '../../../utils/getUserName';
import { joinDetails } from '../../../utils/joinDetails';

const DATE_TILE_WIDTH = 52;

const DateTile = ({ date }) => {
  const { formatDatePattern } = useFormatters();
  return (
    <View aria-hidden style={styles.dateTile}>
      <AppText variant="captionStrong" colour="info">
        {formatDatePattern(date, 'EEE')}
      </AppText>
      <AppText variant="figure" colour="info">
        {formatDatePattern(date, 'd')}
      </AppText>
    </View>
  );
};

export const PastMeetingCard = ({ meeting, onPress }) => {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatters();
  const { action_count: actionCount, open_action_count: openCount } = meeting;
  const salesTarget = sumTargets(meeting.targets).sales_count;
  const summary = joinDetails(
    salesTarget !== null && t('meetings.salesTarget', { count: salesTarget }),
    t('meetings.actionCount', { count: actionCount }),
  );

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <DateTile date={meeting.date} />
        <Column gap="xs" flex={1}>
          <Row gap="sm" justify="space-between" style={styles.heading}>
            <AppText variant="row">{formatLongDate(meeting.date)}</AppText>
            {openCount > 0 && (
              <Badge label={t('meetings.openCount', { openCount })} tone="warning" />
            )}
          </Row>
          <AppText colour="secondary">{summary}</AppText>
          <IconLabel
            icon={Clock}
            label={joinDetails(
              formatTime(meeting.created_at),
              getUserName(meeting.created_by_name),
            )}
          />
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  heading: { flexWrap: 'wrap' },
  dateTile: {
    minWidth: DATE_TILE_WIDTH,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: TONES.info.fill,
  },
});
