import { isForSale } from '@showlane/domain/stock/usedCarStatus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/layout/Column';
import { VehicleHero } from '../../components/vehicles/VehicleHero';
import { SPACING } from '../../constants/theme';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useFormatMileage } from '../../hooks/useFormatMileage';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { StockAgeLabel } from './StockAgeLabel';
import { UsedCarBadge } from './UsedCarBadge';

export const UsedCarCard = ({ car, isSelected, onPress }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const formatMileage = useFormatMileage();
  const isOwnDealer = useCurrentUser().org_id === car.dealer_id;

  return (
    <Card isPadded={false} isSelected={isSelected} onPress={onPress} style={styles.card}>
      <VehicleHero car={car} badge={<UsedCarBadge car={car} />} style={styles.artwork} />
      <Column gap="xs" style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="row" numberOfLines={2}>
            {`${car.make} ${car.model}`}
          </AppText>
          <AppText variant="caption" colour="secondary">
            {joinDetails(car.year, formatMileage(car.mileage_km))}
          </AppText>
          {!isOwnDealer && (
            <AppText variant="caption" colour="secondary" numberOfLines={1}>
              {car.dealer_name}
            </AppText>
          )}
        </View>
        <AppText variant="row" colour={isForSale(car) ? 'accentText' : 'secondary'}>
          {car.asking ? formatPrice(car.asking) : t('stock.notPriced')}
        </AppText>
        <StockAgeLabel car={car} />
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  artwork: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  text: { flexGrow: 1, padding: SPACING.md },
  heading: { flexGrow: 1 },
});
