import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/RowGroup';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Section } from '../../components/layout/Section';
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
      <Section title={t('management.teamToday')} action={monitorAction}>
        {today.team.length === 0 ? (
          <EmptyCard icon={Users} message={t('management.noTeam')} />
        ) : (
          <RowGroup>
            {orderBy(today.team, 'overdue_count', 'desc').map((member) => (
              <TeamMemberRow key={member.id} member={member} />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
};
