import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import Car from 'lucide-react-native/icons/car';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { SearchField } from '../../components/common/SearchField';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Column } from '../../components/layout/Column';
import { Sheet } from '../../components/layout/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useUsedCarList } from '../../hooks/useUsedCars';
import { listPageItems } from '../../services/api/paging';
import { CarSummary } from '../sales/CarSummary';
import { SelectableCard } from './SelectableCard';

/** Picks a car that a prospect can buy: one of their `reservedCars`, or any car in stock. */
export const StockCarSheet = ({ reservedCars, selectedId, onSelect, onClose }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const query = useUsedCarList({ status: 'in_stock', search_text: searchText });
  const cars = [...(searchText ? [] : reservedCars), ...(listPageItems(query.data) ?? [])];

  const renderCar = (car) => (
    <SelectableCard key={car.id} isSelected={car.id === selectedId} onPress={() => onSelect(car)}>
      <CarSummary
        car={car}
        title={getUsedCarTitle(car)}
        caption={car.status === 'reserved' ? t('markWon.reservedForThem') : car.vin}
        price={formatPrice(car.asking)}
      />
    </SelectableCard>
  );

  return (
    <Sheet title={t('markWon.usedCar')} onClose={onClose}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('stock.list.search')}
      />
      <QueryContent query={query} skeleton={<CardListSkeleton cardCount={3} leading="vehicle" />}>
        {() =>
          cars.length > 0 ? (
            <Column gap="sm">{cars.map(renderCar)}</Column>
          ) : (
            <EmptyCard icon={Car} message={t(searchText ? 'markWon.noMatch' : 'markWon.noStock')} />
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <AppText colour="secondary" align="center">
          {t('common.searchForMore')}
        </AppText>
      )}
    </Sheet>
  );
};
