import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { useFormatMileage } from '../../../hooks/useFormatMileage';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { getColourName } from '../paintColours';

/** Returns `shareListing(car)`, which opens the share sheet with text that is fit for the public. */
export function useShareListing() {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { formatPhone, formatPrice } = useFormatters();
  const formatMileage = useFormatMileage();
  const showToast = useToast();

  return (car) => {
    const lines = [
      joinDetails(getUsedCarTitle(car), formatPrice(car.asking)),
      joinDetails(
        formatMileage(car.mileage_km),
        car.body_style && t(`bodyStyles.${car.body_style}`),
        getColourName(car.colour_hex),
      ),
      joinDetails(car.dealer_name, car.dealer_phone && formatPhone(car.dealer_phone)),
    ];
    fileSharing.shareText(lines.join('\n')).catch(() => showToast(t('stock.listing.failed')));
  };
}
