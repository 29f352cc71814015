import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../components/common/FilterPills';
import { SearchField } from '../../components/common/SearchField';
import { SearchAndFilters } from '../../components/layout/SearchAndFilters';

export const StockFilterBar = ({ filters, statusOptions, onChange }) => {
  const { t } = useTranslation();

  return (
    <SearchAndFilters
      search={
        <SearchField
          value={filters.search_text}
          onChangeText={(text) => onChange({ search_text: text })}
          placeholder={t('stock.list.search')}
        />
      }
      filters={
        <FilterPills
          label={t('stock.fields.status')}
          options={statusOptions}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
      }
    />
  );
};
