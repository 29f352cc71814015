// The rows that the app and the PDF both print. A row is `{ id, kind, name, amount, isDeduction }`,
// and its amount is never negative.
import Big from 'big.js';
import { roundAmount, sumAmounts } from '../common/money.js';

const ADJUSTMENTS = [
  { kind: 'dealer_discount', isDeduction: true },
  { kind: 'delivery_charge', isDeduction: false },
  { kind: 'trade_in_allowance', isDeduction: true, nameField: 'trade_in_description' },
  { kind: 'trade_in_finance_owed', isDeduction: false },
];

const ZERO_AMOUNT_NOTE_BY_KIND = {
  trim: 'included',
  colour: 'included',
  extra: 'included',
  trade_in_allowance: 'not_valued',
};

/** The price of a pricing's `lines` before any campaign. */
export const calculateSubtotal = (lines) => sumAmounts(lines.map((line) => line.price));

/** Lists the rows above the total. The discount is the remainder, so they add up to the cent. */
export function listPriceRows({ lines, total, campaign_id, campaign_name }) {
  const rows = lines.map(({ id, kind, name, price }) => ({
    id,
    kind,
    name,
    amount: price,
    isDeduction: false,
  }));
  if (!campaign_id) return rows;

  const amount = roundAmount(new Big(calculateSubtotal(lines)).minus(total));
  return [
    ...rows,
    { id: campaign_id, kind: 'campaign', name: campaign_name, amount, isDeduction: true },
  ];
}

/** Lists the rows between the total and the balance. A named trade-in shows with no allowance too. */
export const listAdjustmentRows = (quote) =>
  ADJUSTMENTS.map(({ kind, isDeduction, nameField }) => ({
    id: kind,
    kind,
    name: nameField ? quote[nameField] : null,
    amount: quote[kind],
    isDeduction,
  })).filter(({ name, amount }) => name || Number(amount) > 0);

/** total − dealer discount + delivery − trade-in allowance + finance owed. It can be negative. */
export const calculateBalance = (quote) =>
  sumAmounts([
    quote.total,
    ...ADJUSTMENTS.map(({ kind, isDeduction }) => new Big(quote[kind]).times(isDeduction ? -1 : 1)),
  ]);

/** Returns the last row: `kind` is "balance", or "refund" when the customer is owed `amount`. */
export function getBalanceRow(quote) {
  const balance = new Big(calculateBalance(quote));
  return { kind: balance.lt(0) ? 'refund' : 'balance', amount: roundAmount(balance.abs()) };
}

/** "€850.00", or "− €500.00" for a deduction. */
export const formatRowAmount = ({ amount, isDeduction }, { formatMoney }) =>
  isDeduction && Number(amount) > 0 ? `− ${formatMoney(amount)}` : formatMoney(amount);

/** Returns "included" or "not_valued" when those words replace a row's zero amount. */
export const getAmountNote = ({ kind, amount }) =>
  Number(amount) === 0 ? ZERO_AMOUNT_NOTE_BY_KIND[kind] : undefined;
