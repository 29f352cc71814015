import Big from 'big.js';

const MAX_AMOUNT = '99999999.99';
const CURRENCY_SIGN = /^[€£$]|[€£$]$/g;

// A decimal part has one or two digits, so a separator before three digits groups thousands.
const AMOUNT_PATTERN =
  /^(?<integer>\d+|[1-9]\d{0,2}(?<groupSeparator>[.,'’\s])\d{3}(?:\k<groupSeparator>\d{3})*)(?:(?<decimalSeparator>[.,])(?<fraction>\d{0,2}))?$/;

/** Rounds half up to cents and returns a decimal string such as "19950.00". */
export const roundAmount = (value) => new Big(value).toFixed(2, Big.roundHalfUp);

export const sumAmounts = (amounts) =>
  roundAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));

/**
 * Reads a non-negative amount with a decimal comma or point, thousands separators and a currency
 * sign. Returns `{ amount }` as a decimal string, or `{ errorCode }`.
 */
export function parseAmount(text) {
  const numberText = text.trim().replace(CURRENCY_SIGN, '').trim();
  if (!numberText) return { errorCode: 'required' };

  const parts = AMOUNT_PATTERN.exec(numberText)?.groups;
  if (!parts || (parts.decimalSeparator && parts.decimalSeparator === parts.groupSeparator)) {
    return { errorCode: 'invalid_amount' };
  }

  const value = new Big(`${parts.integer.replace(/\D/g, '')}.${parts.fraction || '0'}`);
  return value.gt(MAX_AMOUNT) ? { errorCode: 'too_large' } : { amount: roundAmount(value) };
}
