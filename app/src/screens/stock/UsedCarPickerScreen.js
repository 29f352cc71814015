import Car from 'lucide-react-native/icons/car';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/common/SearchField';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoMatchesState } from '../../components/feedback/NoMatchesState';
import { Screen } from '../../components/layout/Screen';
import { useUsedCarList } from '../../hooks/useUsedCars';
import { StockSortButton } from './StockSortButton';
import { UsedCarGrid } from './UsedCarGrid';

/** The cars in stock, to reserve or quote for `route.params.prospect`, which is `{ id, name }`. */
export const UsedCarPickerScreen = ({ navigation, route }) => {
  const { prospect } = route.params;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState('lowest_price');
  const query = useUsedCarList({ status: 'in_stock', search_text: searchText, sort });

  const emptyState = searchText ? (
    <NoMatchesState onClearFilters={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon={Car}
      title={t('stock.picker.emptyTitle')}
      message={t('stock.picker.emptyMessage')}
    />
  );

  return (
    <Screen
      title={t('stock.picker.title')}
      subtitle={t('stock.forProspect', { name: prospect.name })}
      actions={<StockSortButton value={sort} onChange={setSort} />}
      hero={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('stock.list.search')}
        />
      }
    >
      <UsedCarGrid
        query={query}
        emptyState={emptyState}
        onCarPress={(car) => navigation.push('UsedCarDetail', { usedCarId: car.id, prospect })}
      />
    </Screen>
  );
};
