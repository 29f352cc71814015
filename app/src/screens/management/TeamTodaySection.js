import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { RowSection } from '../../components/layout/RowSection';
import { MeetingCard } from './team/MeetingCard';
import { TeamMemberRow } from './team/TeamMemberRow';

export const TeamTodaySection = ({ today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!today.team) return null;

  const monitorAction = {
    label: t('reports.team.title'),
    onPress: () => navigation.navigate('TeamMonitor'),
  };
  return (
    <>
      <MeetingCard heldAt={today.meeting_held_at} />
      <RowSection
        title={t('management.teamToday')}
        action={monitorAction}
        emptyState={{ icon: Users, message: t('management.noTeam') }}
      >
        {orderBy(today.team, 'overdue_count', 'desc').map((member) => (
          <TeamMemberRow key={member.id} member={member} />
        ))}
      </RowSection>
    </>
  );
};
