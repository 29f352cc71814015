import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { sumAmounts } from '../src/common/money.js';
import {
  calculateBalance,
  getAmountNote,
  getBalanceRow,
  listAdjustmentRows,
  listPriceRows,
} from '../src/quotes/breakdown.js';
import { calculateQuoteTotal } from '../src/quotes/pricing.js';
import { parsePartialAdjustments, quoteAdjustmentsSchema } from '../src/quotes/quoteSchemas.js';

const buildQuote = (total, typedValues) => ({
  total,
  ...quoteAdjustmentsSchema.parse(typedValues),
});
const buildDecimalArbitrary = (max) =>
  fc.nat(max * 100).map((hundredths) => (hundredths / 100).toFixed(2));
const getSignedAmount = ({ amount, isDeduction }) => (isDeduction ? `-${amount}` : amount);

describe('listPriceRows', () => {
  it('adds up to the total for any prices and discount', () => {
    const property = fc.property(
      fc.array(buildDecimalArbitrary(2_000_000), { minLength: 1 }),
      buildDecimalArbitrary(100),
      (prices, discountPct) => {
        const total = calculateQuoteTotal(prices, discountPct);
        const lines = prices.map((price) => ({ price }));

        const rows = listPriceRows({ lines, total, campaign_id: 'winter' });

        assert.equal(sumAmounts(rows.map(getSignedAmount)), total);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('calculateBalance', () => {
  it('applies all four adjustments', () => {
    const quote = buildQuote('41657.50', {
      dealer_discount: '500',
      delivery_charge: '850',
      trade_in_allowance: '12,000',
      trade_in_finance_owed: '4000',
    });

    assert.equal(calculateBalance(quote), '34007.50');
  });

  it('reads a decimal comma', () => {
    assert.equal(calculateBalance(buildQuote('1000.00', { dealer_discount: '99,5' })), '900.50');
  });

  it('reads a blank amount as zero', () => {
    assert.equal(calculateBalance(buildQuote('1000.00', { delivery_charge: ' ' })), '1000.00');
  });
});

describe('parsePartialAdjustments', () => {
  it('reads an invalid amount as zero and keeps the valid ones', () => {
    const adjustments = parsePartialAdjustments({ dealer_discount: '5oo', delivery_charge: '850' });

    assert.deepEqual(
      [adjustments.dealer_discount, adjustments.delivery_charge],
      ['0.00', '850.00'],
    );
  });
});

describe('getBalanceRow', () => {
  it('turns a negative balance into a positive refund', () => {
    const quote = buildQuote('10000.00', { trade_in_allowance: '12000' });

    assert.deepEqual(getBalanceRow(quote), { kind: 'refund', amount: '2000.00' });
  });

  it('keeps a zero balance as a balance', () => {
    const quote = buildQuote('10000.00', { trade_in_allowance: '10000' });

    assert.deepEqual(getBalanceRow(quote), { kind: 'balance', amount: '0.00' });
  });
});

describe('listAdjustmentRows', () => {
  it('omits zero adjustments', () => {
    const rows = listAdjustmentRows(buildQuote('1000.00', { delivery_charge: '850' }));

    assert.deepEqual(
      rows.map((row) => row.kind),
      ['delivery_charge'],
    );
  });

  it('lists a trade-in without an allowance as not valued', () => {
    const rows = listAdjustmentRows(buildQuote('1000.00', { trade_in_description: '2019 Golf' }));

    assert.deepEqual(rows.map(getAmountNote), ['not_valued']);
  });
});
