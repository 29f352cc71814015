import { formatRowAmount, getAmountNote } from '@showlane/domain/quotes/breakdown';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Row } from '../layout/Row';

const AmountRow = memo(function AmountRow({ kind, name, amount, isDeduction, discountPct }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const note = getAmountNote({ kind, amount });
  const colour = isDeduction ? 'success' : 'text';
  const label = t(`quotes.rows.${kind}`, {
    context: name ? undefined : 'unnamed',
    name,
    percent: discountPct && formatters.formatPercent(discountPct),
  });

  return (
    <Row accessible align="flex-start">
      <AppText colour={colour} style={styles.label}>
        {label}
      </AppText>
      {note ? (
        <AppText colour="secondary">{t(`quotes.amountNotes.${note}`)}</AppText>
      ) : (
        <AppText variant="label" colour={colour}>
          {formatRowAmount({ amount, isDeduction }, formatters)}
        </AppText>
      )}
    </Row>
  );
});

/** Breakdown `rows` above their `sumRow`. `isFinal` marks the sum that the customer pays. */
export const AmountCard = ({ rows, sumRow, discountPct, isFinal }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <Card style={styles.card}>
      {rows.map(({ id, ...row }) => (
        <AmountRow key={id} discountPct={discountPct} {...row} />
      ))}
      <Divider />
      <Row accessible gap="xs" justify="space-between" style={styles.sum}>
        <AppText variant="row">{t(`quotes.rows.${sumRow.kind}`)}</AppText>
        <AppText variant={isFinal ? 'figure' : 'row'} colour={isFinal ? 'accentText' : 'text'}>
          {formatMoney(sumRow.amount)}
        </AppText>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  label: { flex: 1 },
  sum: { flexWrap: 'wrap' },
});
