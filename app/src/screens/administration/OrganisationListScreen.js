import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { RowGroup } from '../../components/common/RowGroup';
import { SearchField } from '../../components/common/SearchField';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { NoMatchesState } from '../../components/feedback/NoMatchesState';
import { MenuSheet } from '../../components/layout/MenuSheet';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useTabList } from '../../contexts/TabListContext';
import { useOrganisations } from '../../hooks/useOrganisations';
import { LEVEL_APPEARANCE } from './appearance';
import { groupByRegion } from './network/groupByRegion';
import { OrganisationRow } from './network/OrganisationRow';

const DEFAULT_FILTERS = { searchText: '' };

export const OrganisationListScreen = () => {
  const { t } = useTranslation();
  const { filters, updateFilters, openDetail, selectedRoute } = useTabList(DEFAULT_FILTERS);
  const organisationsQuery = useOrganisations();
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const organisations = organisationsQuery.data;
  const hasNoRegions = organisations?.every(({ level }) => level !== 'region');

  const buildAddAction = (level) => ({
    label: t(`network.add.${level}`),
    onPress: () => openDetail('OrganisationForm', { level }),
  });
  const addMenuItems = (hasNoRegions ? ['region'] : ['dealer', 'region']).map((level) => ({
    ...LEVEL_APPEARANCE[level],
    ...buildAddAction(level),
    description: t(`network.levelDescriptions.${level}`),
  }));

  const renderGroup = (group) => (
    <RowGroup>
      {group.organisations.map((organisation) => (
        <OrganisationRow
          key={organisation.id}
          organisation={organisation}
          isNested={organisation.level === 'dealer'}
          isSelected={organisation.id === selectedRoute?.params?.orgId}
          onPress={() => openDetail('OrganisationDetail', { orgId: organisation.id })}
        />
      ))}
    </RowGroup>
  );

  return (
    <Screen
      title={t('tabs.NetworkTab')}
      dismiss="none"
      offlineBehaviour="blocked"
      actions={
        <RoundButton
          icon={Plus}
          label={t('network.addTitle')}
          variant="accent"
          onPress={() => setIsAddMenuOpen(true)}
        />
      }
      hero={
        <SearchField
          value={filters.searchText}
          onChangeText={(searchText) => updateFilters({ searchText })}
          placeholder={t('network.searchPlaceholder')}
        />
      }
    >
      <PagedList
        query={organisationsQuery}
        items={organisations && groupByRegion(organisations, filters.searchText)}
        columnCount={1}
        header={
          hasNoRegions && (
            <EmptyCard
              {...LEVEL_APPEARANCE.region}
              message={t('network.noChildren.national')}
              action={buildAddAction('region')}
            />
          )
        }
        renderItem={renderGroup}
        emptyState={<NoMatchesState onClearFilters={() => updateFilters(DEFAULT_FILTERS)} />}
      />
      {isAddMenuOpen && (
        <MenuSheet
          title={t('network.addTitle')}
          items={addMenuItems}
          onClose={() => setIsAddMenuOpen(false)}
        />
      )}
    </Screen>
  );
};
