import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Row } from '../../components/layout/Row';
import { VehicleBackdrop } from '../../components/vehicles/VehicleBackdrop';
import { VehicleImage } from '../../components/vehicles/VehicleImage';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const MAX_CAR_WIDTH = 420;

export const SaleHero = ({ sale }) => {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDay } = useFormatters();
  const badge = sale.voided_at
    ? { label: t('sales.voided'), tone: 'neutral' }
    : { label: t('sales.soldOn', { date: formatRelativeDay(sale.sold_at) }), tone: 'success' };

  return (
    <>
      <VehicleBackdrop style={styles.backdrop}>
        <View style={styles.badge}>
          <Badge {...badge} />
        </View>
        <View style={styles.car}>
          <VehicleImage bodyStyle={sale.body_style} colourHex={sale.colour_hex} />
        </View>
      </VehicleBackdrop>
      <Row justify="space-between" style={styles.summary}>
        <AppText variant="section" style={styles.title}>
          {sale.title}
        </AppText>
        <AppText variant="figure">{formatMoney(sale.amount)}</AppText>
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  backdrop: { paddingHorizontal: SPACING.md },
  badge: { alignSelf: 'flex-start' },
  car: { width: '90%', maxWidth: MAX_CAR_WIDTH },
  summary: { flexWrap: 'wrap', rowGap: 0 },
  title: { flexShrink: 1 },
});
