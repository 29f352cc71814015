import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import { canEditCarDetails } from '@showlane/domain/stock/usedCarAccess';
import { isForSale } from '@showlane/domain/stock/usedCarStatus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/common/RoundButton';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { VehicleFallbackScreen } from '../../../components/vehicles/VehicleFallbackScreen';
import { VehicleHero } from '../../../components/vehicles/VehicleHero';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useFormatMileage } from '../../../hooks/useFormatMileage';
import { useUsedCar } from '../../../hooks/useUsedCars';
import { getQueryRecord } from '../../../utils/getQueryRecord';
import { UsedCarBadge } from '../UsedCarBadge';
import { CarDetailsSection } from './CarDetailsSection';
import { PriceSection } from './PriceSection';
import { PriceSheet } from './PriceSheet';
import { ReservationSection } from './ReservationSection';
import { SaleHistorySection } from './SaleHistorySection';
import { SalesActionBar } from './SalesActionBar';
import { StockActionBar } from './StockActionBar';
import { TradeInSection } from './TradeInSection';
import { useShareListing } from './useShareListing';

/** With `route.params.prospect`, `{ id, name }`, Reserve and Quote are for that prospect. */
export const UsedCarDetailScreen = ({ navigation, route }) => {
  const { usedCarId, prospect } = route.params;
  const { t } = useTranslation();
  const formatMileage = useFormatMileage();
  const user = useCurrentUser();
  const shareListing = useShareListing();
  const [pricePurpose, setPricePurpose] = useState(null);
  const query = useUsedCar(usedCarId);
  const car = getQueryRecord(query);

  if (!car) return <VehicleFallbackScreen title={t('stock.detail.title')} query={query} />;

  return (
    <ScrollScreen
      title={getUsedCarTitle(car)}
      subtitle={
        prospect ? t('stock.forProspect', { name: prospect.name }) : formatMileage(car.mileage_km)
      }
      actions={
        <>
          {isForSale(car) && (
            <RoundButton
              icon={Share}
              label={t('stock.listing.share')}
              onPress={() => shareListing(car)}
            />
          )}
          {canEditCarDetails(user, car) && (
            <RoundButton
              icon={Pencil}
              label={t('stock.form.editTitle')}
              onPress={() => navigation.navigate('UsedCarEdit', { usedCarId })}
            />
          )}
        </>
      }
      hero={<VehicleHero car={car} badge={<UsedCarBadge car={car} />} />}
      footer={
        isForSale(car) ? (
          <SalesActionBar car={car} prospect={prospect} />
        ) : (
          <StockActionBar car={car} onPricePress={setPricePurpose} />
        )
      }
      onRefresh={query.refetch}
    >
      <TwoColumns
        start={
          <>
            <PriceSection car={car} />
            <ReservationSection car={car} />
            <SaleHistorySection car={car} />
            <TradeInSection
              car={car}
              isForBuyer={Boolean(prospect)}
              onOfferPress={() => setPricePurpose('offer')}
            />
          </>
        }
        end={<CarDetailsSection car={car} />}
      />
      {pricePurpose && (
        <PriceSheet car={car} purpose={pricePurpose} onClose={() => setPricePurpose(null)} />
      )}
    </ScrollScreen>
  );
};
