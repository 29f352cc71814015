import Car from 'lucide-react-native/icons/car';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoMatchesState } from '../../components/feedback/NoMatchesState';

/** Points to a status that has matching cars, if one does. */
export const StockEmptyState = ({ filters, statusOptions, addAction, onFiltersChange }) => {
  const { t } = useTranslation();
  const matchingOption = statusOptions.find(({ count }) => count > 0);

  if (matchingOption) {
    return (
      <EmptyState
        icon={Car}
        title={t(filters.search_text ? 'stock.list.noMatchingCars' : 'stock.list.noCars', {
          cars: t(`stock.list.cars.${filters.status}`),
        })}
        action={{
          label: t('stock.list.showCars', { cars: t(`stock.list.cars.${matchingOption.value}`) }),
          variant: 'secondary',
          onPress: () => onFiltersChange({ status: matchingOption.value }),
        }}
      />
    );
  }
  if (filters.search_text) {
    return (
      <NoMatchesState
        onClearFilters={() => onFiltersChange({ search_text: '', status: 'current' })}
      />
    );
  }
  return (
    <EmptyState
      icon={Car}
      title={t('stock.list.emptyTitle')}
      message={t('stock.list.emptyMessage')}
      action={addAction}
    />
  );
};
