import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Row } from '../../components/layout/Row';
import { VehicleHero } from '../../components/vehicles/VehicleHero';
import { useFormatters } from '../../hooks/useFormatters';

export const SaleHero = ({ sale }) => {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDay } = useFormatters();
  const badge = sale.voided_at
    ? { label: t('sales.voided'), tone: 'neutral' }
    : { label: t('sales.soldOn', { date: formatRelativeDay(sale.sold_at) }), tone: 'success' };

  return (
    <>
      <VehicleHero car={sale} badge={<Badge {...badge} />} />
      <Row justify="space-between" style={styles.summary}>
        <AppText variant="section" style={styles.title}>
          {sale.title}
        </AppText>
        <AppText variant="figure" style={sale.voided_at && styles.voidedAmount}>
          {formatMoney(sale.amount)}
        </AppText>
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  voidedAmount: { textDecorationLine: 'line-through' },
  summary: { flexWrap: 'wrap', rowGap: 0 },
  title: { flexShrink: 1 },
});
