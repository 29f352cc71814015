import { expandStatusFilter, PROSPECT_STATUSES } from '@showlane/domain/prospects/prospectStatus';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../components/common/FilterPills';
import { SearchField } from '../../components/common/SearchField';
import { SearchAndFilters } from '../../components/layout/SearchAndFilters';

const STATUS_FILTERS = ['open', null, ...PROSPECT_STATUSES];

export const ProspectFilterBar = ({ filters, statusCounts, autoFocus, onChange }) => {
  const { t } = useTranslation();
  const statusOptions = STATUS_FILTERS.map((status) => ({
    value: status,
    label: status ? t(`prospectStatuses.${status}`) : t('common.all'),
    count: statusCounts && sumBy(expandStatusFilter(status), (name) => statusCounts[name] ?? 0),
  }));

  // A search starts across every status, so that a past buyer is found too.
  const handleSearchChange = (searchText) => {
    let { status } = filters;
    if (!filters.search_text && status === 'open') status = null;
    if (!searchText && status === null) status = 'open';
    onChange({ search_text: searchText, status });
  };

  return (
    <SearchAndFilters
      search={
        <SearchField
          value={filters.search_text}
          onChangeText={handleSearchChange}
          placeholder={t('prospects.searchPlaceholder')}
          autoFocus={autoFocus}
        />
      }
      filters={
        <FilterPills
          label={t('fields.status')}
          options={statusOptions}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
      }
    />
  );
};
