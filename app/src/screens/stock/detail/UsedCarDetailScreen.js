import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import { canEditCarDetails } from '@showlane/domain/stock/usedCarAccess';
import { isForSale } from '@showlane/domain/stock/usedCarStatus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/common/RoundButton';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../../components/feedback/SkeletonBlock';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useFormatMileage } from '../../../hooks/useFormatMileage';
import { useUsedCar } from '../../../hooks/useUsedCars';
import { getQueryRecord } from '../../../utils/getQueryRecord';
import { UsedCarArtwork } from '../UsedCarArtwork';
import { CarDetailsSection } from './CarDetailsSection';
import { PriceSection } from './PriceSection';
import { PriceSheet } from './PriceSheet';
import { ReservationSection } from './ReservationSection';
import { SaleHistorySection } from './SaleHistorySection';
import { SalesActionBar } from './SalesActionBar';
import { StockActionBar } from './StockActionBar';
import { TradeInSection } from './TradeInSection';
import { useShareListing } from './useShareListing';

const DetailSkeleton = () => (
  <Skeleton>
    <SkeletonBlock height={170} radius="card" />
    <SkeletonBlock height={90} radius="card" />
    <SkeletonBlock width="30%" height={20} />
    <SkeletonBlock height={220} radius="card" />
  </Skeleton>
);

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

  if (!car) {
    return (
      <ScrollScreen title={t('stock.detail.title')}>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </ScrollScreen>
    );
  }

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
      hero={<UsedCarArtwork car={car} />}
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
            <TradeInSection car={car} onOfferPress={() => setPricePurpose('offer')} />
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
