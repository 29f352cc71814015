import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

/** Returns `formatMileage(mileageKm)`, which gives "64,000 km". */
export function useFormatMileage() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (mileageKm) => t('units.kilometres', { distance: formatNumber(mileageKm) });
}
