import { isOpenItem } from '@showlane/domain/activities/agendaItemState';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconLabel } from '../../components/common/IconLabel';
import { Touchable } from '../../components/common/Touchable';
import { SyncMark } from '../../components/prospects/SyncMark';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { ACTIVITY_APPEARANCE, DONE_APPEARANCE } from '../../constants/prospectAppearance';
import { RADIUS, SPACING, TONES } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { getCustomerName } from '../../utils/getCustomerName';
import { joinDetails } from '../../utils/joinDetails';

const TYPE_MIN_PANE_WIDTH = 1000;

export const AgendaTile = ({ item, onPress }) => {
  const { t } = useTranslation();
  const { formatTime, formatDayAndTime } = useFormatters();
  const { paneWidth } = useLayout();
  const { icon, tone } = isOpenItem(item) ? ACTIVITY_APPEARANCE[item.type] : DONE_APPEARANCE;
  const { text: textColour, fill } = TONES[tone];
  const name = getCustomerName(item.prospect_name);
  const time = formatTime(item.due_at);
  const type = t(`activityTypes.${item.type}`);

  return (
    <Touchable
      aria-label={joinDetails(name, type, formatDayAndTime(item.due_at))}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <AppText variant="captionStrong" numberOfLines={2}>
        {name}
      </AppText>
      <IconLabel
        icon={icon}
        colour={textColour}
        label={paneWidth >= TYPE_MIN_PANE_WIDTH ? `${time} ${type}` : time}
      />
      <SyncMark syncState={item.sync_state} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
  },
});
