import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Column } from '../../../components/layout/Column';
import { PagedList } from '../../../components/layout/PagedList';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMeetingList } from '../../../hooks/useMeetings';
import { getUserName } from '../../../utils/getUserName';
import { joinDetails } from '../../../utils/joinDetails';

const MeetingListCard = ({ meeting, onPress }) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const { action_count: actionCount, open_action_count: openCount } = meeting;

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <IconTile icon={ClipboardList} tone="info" />
        <Column gap="xs" flex={1}>
          <AppText variant="row">{formatWeekdayDate(meeting.date)}</AppText>
          <AppText colour="secondary">
            {joinDetails(
              getUserName(meeting.created_by_name),
              t('meetings.actionCount', { count: actionCount }),
            )}
          </AppText>
        </Column>
        {openCount > 0 && <Badge label={t('meetings.openCount', { openCount })} tone="warning" />}
      </Row>
    </Card>
  );
};

export const MeetingListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useMeetingList();

  return (
    <Screen title={t('meetings.past')} offlineBehaviour="blocked">
      <PagedList
        query={query}
        renderItem={(meeting) => (
          <MeetingListCard
            meeting={meeting}
            onPress={() => navigation.navigate('MeetingDetail', { meetingId: meeting.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title={t('meetings.emptyTitle')}
            message={t('meetings.emptyMessage')}
            action={{ label: t('meetings.backToMeeting'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
