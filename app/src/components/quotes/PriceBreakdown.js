import {
  getBalanceRow,
  listAdjustmentRows,
  listPriceRows,
} from '@showlane/domain/quotes/breakdown';
import { Column } from '../layout/Column';
import { AmountCard } from './AmountCard';

/** The car's lines and total, then any `adjustments` and the balance. */
export const PriceBreakdown = ({ pricing, adjustments }) => {
  const adjustmentRows = adjustments ? listAdjustmentRows(adjustments) : [];
  const hasBalance = adjustmentRows.length > 0;

  return (
    <Column>
      <AmountCard
        rows={listPriceRows(pricing)}
        sumRow={{ kind: 'total', amount: pricing.total }}
        discountPct={pricing.discount_pct}
        isFinal={!hasBalance}
      />
      {hasBalance && (
        <AmountCard
          rows={adjustmentRows}
          sumRow={getBalanceRow({ ...adjustments, total: pricing.total })}
          isFinal
        />
      )}
    </Column>
  );
};
