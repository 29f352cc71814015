import { expandUsedCarStatusFilter, FOR_SALE_STATUSES } from '@showlane/domain/stock/usedCarStatus';
import sumBy from 'lodash/sumBy';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { Screen } from '../../components/layout/Screen';
import { ProspectPickerSheet } from '../../components/prospects/ProspectPickerSheet';
import { usePermission } from '../../contexts/AuthContext';
import { useTabList } from '../../contexts/TabListContext';
import { useUsedCarList } from '../../hooks/useUsedCars';
import { StockEmptyState } from './StockEmptyState';
import { StockFilterBar } from './StockFilterBar';
import { StockSortButton } from './StockSortButton';
import { StockValueCard } from './StockValueCard';
import { UsedCarGrid } from './UsedCarGrid';

const DEFAULT_FILTERS = { search_text: '', status: 'current', sort: 'newest_arrival' };
const STATUS_FILTERS = ['current', 'in_stock', 'reserved', 'appraised', 'sold'];

const countCars = (statusCounts, statusFilter) =>
  sumBy(expandUsedCarStatusFilter(statusFilter), (status) => statusCounts[status] ?? 0);

export const StockListScreen = () => {
  const { t } = useTranslation();
  const { filters, updateFilters, openDetail, selectedRoute } = useTabList(DEFAULT_FILTERS);
  const canManageStock = usePermission('manageStock');
  const canAddCars = usePermission('writeProspects');
  const [isChoosingProspect, setIsChoosingProspect] = useState(false);
  const query = useUsedCarList(filters);

  const summary = query.data?.pages[0];
  const listsCarsForSale =
    filters.status === 'current' || FOR_SALE_STATUSES.includes(filters.status);
  const statusOptions = STATUS_FILTERS.map((value) => ({
    value,
    label: t(`stock.statuses.${value}`),
    count: summary && countCars(summary.status_counts, value),
  }));
  const addAction = canManageStock
    ? { icon: Plus, label: t('stock.addCar'), onPress: () => openDetail('UsedCarArrival') }
    : { icon: Plus, label: t('stock.addTradeIn'), onPress: () => setIsChoosingProspect(true) };

  const handleProspectSelect = ({ id, name }) =>
    openDetail('UsedCarArrival', { prospect: { id, name } });

  return (
    <Screen
      title={t('tabs.StockTab')}
      dismiss="none"
      actions={
        <>
          <StockSortButton value={filters.sort} onChange={(sort) => updateFilters({ sort })} />
          {canAddCars && <RoundButton variant="accent" {...addAction} />}
        </>
      }
      hero={
        <StockFilterBar filters={filters} statusOptions={statusOptions} onChange={updateFilters} />
      }
    >
      <UsedCarGrid
        // A new key starts the list from its top.
        key={`${filters.status}-${filters.sort}`}
        query={query}
        selectedId={selectedRoute?.params?.usedCarId}
        onCarPress={(car) => openDetail('UsedCarDetail', { usedCarId: car.id })}
        header={
          summary?.items.length > 0 &&
          listsCarsForSale && (
            <StockValueCard summary={summary} isSearching={Boolean(filters.search_text)} />
          )
        }
        emptyState={
          <StockEmptyState
            filters={filters}
            statusOptions={statusOptions}
            addAction={canAddCars ? addAction : undefined}
            onFiltersChange={updateFilters}
          />
        }
      />
      {isChoosingProspect && (
        <ProspectPickerSheet
          title={t('stock.tradeIn.chooseProspect')}
          status={null}
          onSelect={handleProspectSelect}
          onCreate={() => openDetail('ProspectForm')}
          onClose={() => setIsChoosingProspect(false)}
        />
      )}
    </Screen>
  );
};
