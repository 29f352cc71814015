import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../components/common/FilterPills';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { useTeamMembers } from '../../hooks/useTeamMembers';
import { ReassignList } from './ReassignList';

export const ReassignProspectsScreen = () => {
  const { t } = useTranslation();
  const teamQuery = useTeamMembers();
  const [ownerId, setOwnerId] = useState(null);

  const members = teamQuery.data ?? [];
  const owner = members.find(({ id }) => id === ownerId) ?? members[0];

  const ownerPills = owner && (
    <FilterPills
      label={t('reassign.currentOwner')}
      options={members.map(({ id, name }) => ({ value: id, label: name }))}
      value={owner.id}
      onChange={setOwnerId}
    />
  );

  return (
    <Screen title={t('reassign.title')} hero={ownerPills} offlineBehaviour="blocked">
      {owner ? (
        <ReassignList key={owner.id} owner={owner} />
      ) : (
        <ScreenContent>
          <QueryFallback query={teamQuery} />
        </ScreenContent>
      )}
    </Screen>
  );
};
