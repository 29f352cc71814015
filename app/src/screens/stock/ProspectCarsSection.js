import { useNavigation } from '@react-navigation/native';
import { isOpenStatus } from '@showlane/domain/prospects/prospectStatus';
import pick from 'lodash/pick';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Car from 'lucide-react-native/icons/car';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowSection } from '../../components/layout/RowSection';
import { usePermission } from '../../contexts/AuthContext';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { UsedCarRow } from './UsedCarRow';

const TradeInRow = ({ car }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const status = car.is_awaiting_appraisal
    ? t('stock.toAppraise')
    : t(`stock.statuses.${car.status}`);

  return (
    <UsedCarRow car={car} subtitle={joinDetails(t('stock.tradeIn.title'), status)}>
      <AppText variant="label">
        {car.trade_in_offer
          ? t('stock.prospect.offer', { amount: formatPrice(car.trade_in_offer) })
          : t('stock.tradeIn.noOffer')}
      </AppText>
    </UsedCarRow>
  );
};

/** A prospect's trade-ins and reserved cars. `prospect` is the prospect's detail. */
export const ProspectCarsSection = ({ prospect }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  const canWrite = usePermission('writeProspects');
  const { trade_ins: tradeIns = [], reserved_cars: reservedCars = [] } = prospect;
  const canAddCars =
    canWrite && isOpenStatus(prospect.status) && !prospect.erased_at && !prospect.is_unsent;
  if (!canAddCars && tradeIns.length + reservedCars.length === 0) return null;

  const openForProspect = (routeName) =>
    navigation.push(routeName, { prospect: pick(prospect, 'id', 'name') });

  return (
    <RowSection title={t('stock.prospect.title')}>
      {reservedCars.map((car) => (
        <UsedCarRow key={car.id} car={car} subtitle={t('stock.statuses.reserved')}>
          <AppText variant="label">{formatPrice(car.asking)}</AppText>
        </UsedCarRow>
      ))}
      {tradeIns.map((car) => (
        <TradeInRow key={car.id} car={car} />
      ))}
      {canAddCars && (
        <ListRow
          hasChevron
          title={t('stock.addTradeIn')}
          leading={<IconTile icon={ArrowLeftRight} tone="teal" />}
          onPress={() => openForProspect('UsedCarArrival')}
        />
      )}
      {canAddCars && (
        <ListRow
          hasChevron
          title={t('stock.picker.title')}
          leading={<IconTile icon={Car} tone="violet" />}
          onPress={() => openForProspect('UsedCarPicker')}
        />
      )}
    </RowSection>
  );
};
