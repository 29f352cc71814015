import { calculateSaleAmount } from '@showlane/domain/sales/calculateSaleAmount';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/common/DetailRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useFormatters } from '../../hooks/useFormatters';

/** Shows how the amount of a sale follows from its `quote`. */
export const QuotedSaleSummary = ({ quote }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasDiscount = Number(quote.dealer_discount) > 0;

  return (
    <RowGroup>
      {hasDiscount && (
        <DetailRow label={t('markWon.quoteTotal')} value={formatMoney(quote.total)} />
      )}
      {hasDiscount && (
        <DetailRow
          label={t('markWon.dealerDiscount')}
          value={`− ${formatMoney(quote.dealer_discount)}`}
          valueColour="success"
        />
      )}
      <DetailRow
        label={t('sales.amount')}
        value={formatMoney(calculateSaleAmount(quote))}
        valueColour="accentText"
      />
    </RowGroup>
  );
};
