import { isOpenItem } from '@showlane/domain/activities/agendaItemState';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconLabel } from '../../components/common/IconLabel';
import { Touchable } from '../../components/common/Touchable';
import { Row } from '../../components/layout/Row';
import { SyncMark } from '../../components/prospects/SyncMark';
import { ACTIVITY_APPEARANCE } from '../../constants/prospectAppearance';
import { RADIUS, SPACING, TONES } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getCustomerName } from '../../utils/getCustomerName';

const AgendaTile = ({ item, onPress }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { icon, tone } = isOpenItem(item)
    ? ACTIVITY_APPEARANCE[item.type]
    : { icon: Check, tone: 'neutral' };

  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: TONES[tone].fill }]}>
      <IconLabel icon={icon} colour={TONES[tone].text} label={formatTime(item.due_at)} />
      <AppText variant="captionStrong" numberOfLines={3}>
        {getCustomerName(item.prospect_name)}
      </AppText>
      <AppText variant="caption" colour={TONES[tone].text}>
        {t(`activityTypes.${item.type}`)}
      </AppText>
      <SyncMark syncState={item.sync_state} />
    </Touchable>
  );
};

export const AgendaColumns = ({ dates, currentDate, itemsByDate, followUp }) => {
  const { formatDatePattern } = useFormatters();
  return (
    <Row gap="xs" align="stretch" style={styles.week}>
      {dates.map((date) => (
        <Card key={date} isSelected={date === currentDate} style={styles.day}>
          <View accessible role="heading" style={styles.heading}>
            <AppText variant="caption" colour="secondary">
              {formatDatePattern(date, 'EEE')}
            </AppText>
            <AppText variant="section" colour={date === currentDate ? 'accentText' : 'text'}>
              {formatDatePattern(date, 'd')}
            </AppText>
          </View>
          {itemsByDate[date]?.map((item) => (
            <AgendaTile key={item.id} item={item} onPress={() => followUp.openAgendaItem(item)} />
          ))}
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  week: { flexGrow: 1 },
  day: { flex: 1, gap: SPACING.xs, padding: SPACING.xs },
  heading: { alignItems: 'center', paddingVertical: SPACING.sm },
  tile: { gap: 2, padding: SPACING.sm, borderRadius: RADIUS.small },
});
