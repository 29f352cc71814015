import { isForSale } from '@showlane/domain/stock/usedCarStatus';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../components/common/IconLabel';
import { useFormatters } from '../../hooks/useFormatters';

const AGED_STOCK_DAY_COUNT = 60;

/** Days since a car arrived in stock, or since it was recorded for appraisal. */
export const StockAgeLabel = ({ car }) => {
  const { t } = useTranslation();
  const { getDayOffset } = useFormatters();
  if (car.status === 'sold') return null;

  const dayCount = Math.max(-getDayOffset(car.arrived_at), 0);
  const isAged = isForSale(car) && dayCount >= AGED_STOCK_DAY_COUNT;
  return (
    <IconLabel
      icon={Clock}
      colour={isAged ? 'danger' : 'secondary'}
      label={t(isForSale(car) ? 'stock.daysInStock' : 'stock.daysSinceAdded', { count: dayCount })}
    />
  );
};
