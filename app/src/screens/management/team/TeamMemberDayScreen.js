import orderBy from 'lodash/orderBy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { FilterPills } from '../../../components/common/FilterPills';
import { DashboardSkeleton } from '../../../components/feedback/DashboardSkeleton';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useTeamMemberDay } from '../../../hooks/useTeamMemberDay';
import { useToday } from '../../../hooks/useToday';
import { TeamMemberDay } from './TeamMemberDay';

/** With a `countName` param, pills switch between colleagues, ranked by that count. */
export const TeamMemberDayScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { member, countName } = route.params;
  const team = useToday().data?.team ?? [];
  const query = useTeamMemberDay(member.id);

  const colleaguePills = countName && (
    <FilterPills
      label={t(`management.tiles.${countName}`)}
      options={orderBy(team, countName, 'desc').map((colleague) => ({
        value: colleague.id,
        label: colleague.name,
        count: colleague[countName],
      }))}
      value={member.id}
      onChange={(memberId) =>
        navigation.setParams({ member: team.find(({ id }) => id === memberId) })
      }
    />
  );

  const footer = (
    <ActionBar>
      <AppButton
        icon={Users}
        label={t('management.openPipeline')}
        onPress={() =>
          navigation.navigate('OwnerPipeline', { ownerId: member.id, ownerName: member.name })
        }
      />
    </ActionBar>
  );

  return (
    <ScrollScreen
      title={member.name}
      subtitle={t('tabs.TodayTab')}
      offlineBehaviour="blocked"
      hero={colleaguePills}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {(day) => (
          <TeamMemberDay
            day={day}
            countName={countName}
            onOpenProspect={(prospectId) => navigation.push('ProspectDetail', { prospectId })}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
};
