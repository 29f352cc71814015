import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useTeamMemberDay } from '../../../hooks/useTeamMemberDay';
import { TeamMemberDay } from './TeamMemberDay';

export const TeamMemberDayScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { ownerId, ownerName } = route.params;
  const query = useTeamMemberDay(ownerId);

  const footer = (
    <ActionBar>
      <AppButton
        icon={Users}
        label={t('management.openPipeline')}
        onPress={() => navigation.navigate('OwnerPipeline', { ownerId, ownerName })}
      />
    </ActionBar>
  );

  return (
    <ScrollScreen
      title={ownerName}
      subtitle={t('tabs.TodayTab')}
      offlineBehaviour="blocked"
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(day) => (
          <TeamMemberDay
            day={day}
            onOpenProspect={(prospectId) => navigation.push('ProspectDetail', { prospectId })}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
};
