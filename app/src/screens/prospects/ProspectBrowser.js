import isEmpty from 'lodash/isEmpty';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoMatchesState } from '../../components/feedback/NoMatchesState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ProspectCard } from '../../components/prospects/ProspectCard';
import { useProspectList } from '../../hooks/useProspectList';
import { ProspectFilterBar } from './ProspectFilterBar';
import { ProspectFilterSheet } from './ProspectFilterSheet';

const NO_FILTERS = { search_text: '', status: null, source: null, owner_id: null };
export const DEFAULT_PROSPECT_FILTERS = { ...NO_FILTERS, status: 'open' };

/** The searchable prospect list. Other props go to Screen. */
export const ProspectBrowser = ({
  filters,
  fixedOwnerId,
  focusesSearch,
  selectedId,
  actions,
  onFiltersChange,
  onOpen,
  onAdd,
  ...screenProps
}) => {
  const { t } = useTranslation();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { query, prospects, statusCounts, isNarrowed } = useProspectList({
    ...filters,
    owner_id: fixedOwnerId ?? filters.owner_id,
  });
  const hasSheetFilter = Boolean(filters.source || filters.owner_id);
  const hasNoProspects =
    Boolean(statusCounts) && isEmpty(statusCounts) && !isNarrowed && !hasSheetFilter;

  const headerActions = (
    <>
      {!hasNoProspects && (
        <RoundButton
          icon={SlidersHorizontal}
          label={t('prospects.filters')}
          variant={hasSheetFilter ? 'selected' : 'plain'}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      )}
      {actions}
    </>
  );

  const filterBar = (
    <ProspectFilterBar
      filters={filters}
      statusCounts={statusCounts}
      autoFocus={focusesSearch}
      onChange={onFiltersChange}
    />
  );

  const noProspectsState = (
    <EmptyState
      icon={UserPlus}
      title={t(onAdd ? 'prospects.emptyTitle' : 'prospects.emptyReadOnlyTitle')}
      message={onAdd && t('prospects.emptyMessage')}
      action={onAdd && { icon: Plus, label: t('prospects.addProspect'), onPress: onAdd }}
    />
  );

  return (
    <Screen actions={headerActions} hero={!hasNoProspects && filterBar} {...screenProps}>
      <PagedList
        query={query}
        items={prospects}
        renderItem={(prospect) => (
          <ProspectCard
            prospect={prospect}
            isSelected={prospect.id === selectedId}
            onOpen={onOpen}
          />
        )}
        emptyState={
          hasNoProspects ? (
            noProspectsState
          ) : (
            <NoMatchesState onClearFilters={() => onFiltersChange(NO_FILTERS)} />
          )
        }
      />
      {isFilterSheetOpen && (
        <ProspectFilterSheet
          filters={filters}
          hasOwnerFilter={!fixedOwnerId}
          onChange={onFiltersChange}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
};
