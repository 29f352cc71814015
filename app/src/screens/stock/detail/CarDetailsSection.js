import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/common/DetailRow';
import { RowSection } from '../../../components/layout/RowSection';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useFormatMileage } from '../../../hooks/useFormatMileage';
import { useFormatters } from '../../../hooks/useFormatters';
import { getColourName } from '../paintColours';

export const CarDetailsSection = ({ car }) => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const formatMileage = useFormatMileage();
  const isOwnDealer = useCurrentUser().org_id === car.dealer_id;

  const textByField = {
    model: `${car.make} ${car.model}`,
    year: car.year,
    mileage_km: formatMileage(car.mileage_km),
    body_style: car.body_style && t(`bodyStyles.${car.body_style}`),
    colour_hex: getColourName(car.colour_hex),
    vin: car.vin,
    arrived_at: car.status !== 'appraised' && formatLongDate(car.arrived_at),
    dealer_name: !isOwnDealer && car.dealer_name,
  };

  return (
    <RowSection title={t('stock.detail.details')}>
      {Object.entries(textByField).map(
        ([field, text]) =>
          text && <DetailRow key={field} label={t(`stock.fields.${field}`)} value={text} />,
      )}
    </RowSection>
  );
};
