import { FOR_SALE_STATUSES } from '@showlane/domain/stock/usedCarStatus';
import { LinearGradient } from 'expo-linear-gradient';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { COLOURS, GRADIENTS, RADIUS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const Figure = ({ label, value, align, style }) => (
  <View accessible style={style}>
    <AppText variant="captionStrong" colour={COLOURS.white} align={align}>
      {label}
    </AppText>
    <AppText
      variant="figure"
      colour={COLOURS.white}
      align={align}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
    </AppText>
  </View>
);

/** `summary` is the list's first page, whose totals cover the cars that match the search. */
export const StockValueCard = ({ summary, isSearching }) => {
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormatters();
  const forSaleCount = sumBy(FOR_SALE_STATUSES, (status) => summary.status_counts[status] ?? 0);

  return (
    <LinearGradient colors={GRADIENTS.violet} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <Figure
        label={t(isSearching ? 'stock.list.matchesValue' : 'stock.list.stockValue')}
        value={formatPrice(summary.stock_value)}
        style={styles.value}
      />
      <Figure
        label={t('stock.list.forSaleCount')}
        value={formatNumber(forSaleCount)}
        align="right"
        style={styles.count}
      />
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  value: { flexGrow: 1, maxWidth: '70%' },
  count: { flexGrow: 1, flexShrink: 1 },
});
