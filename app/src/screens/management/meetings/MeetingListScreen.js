import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { useMeetingList } from '../../../hooks/useMeetings';
import { PastMeetingCard } from './PastMeetingCard';

export const MeetingListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useMeetingList();

  return (
    <Screen title={t('meetings.past')} offlineBehaviour="blocked">
      <PagedList
        query={query}
        renderItem={(meeting) => (
          <PastMeetingCard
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
