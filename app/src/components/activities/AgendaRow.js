import { getAgendaItemState } from '@showlane/domain/activities/agendaItemState';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_APPEARANCE, DONE_APPEARANCE } from '../../constants/prospectAppearance';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Row } from '../layout/Row';
import { SyncMark } from '../prospects/SyncMark';

const ICON_MIN_PANE_WIDTH = 360;

/** An activity or test drive with its time. `timeCaption` goes under the time. */
export const AgendaRow = ({ item, timeCaption, isLate = false, ...rowProps }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { paneWidth } = useLayout();
  const isDone = getAgendaItemState(item) === 'done';

  const leading = (
    <Row gap="sm">
      <View style={styles.time}>
        <AppText variant="label" colour={isLate ? 'danger' : 'text'}>
          {formatTime(item.due_at)}
        </AppText>
        <AppText variant="caption" colour={isLate ? 'danger' : 'secondary'}>
          {isDone ? t('common.done') : timeCaption}
        </AppText>
      </View>
      {paneWidth >= ICON_MIN_PANE_WIDTH && (
        <IconTile {...(isDone ? DONE_APPEARANCE : ACTIVITY_APPEARANCE[item.type])} />
      )}
    </Row>
  );

  const calendarMark = (
    <View role="img" aria-label={t('calendar.inCalendar')}>
      <AppIcon icon={CalendarCheck} colour="success" />
    </View>
  );

  return (
    <ListRow
      leading={leading}
      titleColour={isDone ? 'secondary' : 'text'}
      trailing={item.calendar_event_id && !isDone ? calendarMark : null}
      {...rowProps}
    >
      <SyncMark syncState={item.sync_state} />
    </ListRow>
  );
};

const styles = StyleSheet.create({
  time: { minWidth: 44 },
});
