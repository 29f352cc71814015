// A cell parser takes a cell's text and returns `{ value }` or `{ errorCode }`. These builders see
// the whole column first, because its other cells show whether 1.250 has a thousands separator.
import { parseAmount } from '@showlane/domain/common/money';
import escapeRegExp from 'lodash/escapeRegExp.js';

const MAX_PERCENTAGE = 100;
const SINGLE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
const REPEATED_GROUP = /([.,])\d{3}\1\d{3}/;
const DECIMAL_PART = /([.,])\d{1,2}$/;
const EXPONENT = /\dE[+-]?\d+$/i;
const OTHER_SEPARATOR = { '.': ',', ',': '.' };

const findDecimalSeparator = (text) =>
  DECIMAL_PART.exec(text)?.[1] ?? OTHER_SEPARATOR[REPEATED_GROUP.exec(text)?.[1]];

const getCurrencyFormatPart = ({ locale, currency }, partType) =>
  new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: 2,
  })
    .formatToParts(1)
    .find((part) => part.type === partType).value;

function listDecimalSeparators(numberTexts, { delimiter, market }) {
  const usedSeparators = new Set(numberTexts.map(findDecimalSeparator).filter(Boolean));
  if (usedSeparators.size > 0) return [...usedSeparators];
  // A spreadsheet delimits with semicolons when its decimal separator is the comma.
  return [delimiter === ';' ? ',' : getCurrencyFormatPart(market, 'decimal')];
}

/** One of `units` may stand before or after the number. */
function buildNumberParser(context, units = []) {
  const anyUnit = units.map(escapeRegExp).join('|');
  const unitPattern = new RegExp(`^(${anyUnit})|(${anyUnit})$`, 'i');
  const removeUnit = (text) => text.replace(unitPattern, '').trim();
  const numberTexts = context.rows.map((row) => removeUnit(row[context.column]));
  const decimalSeparators = listDecimalSeparators(numberTexts, context);

  return (text) => {
    const numberText = removeUnit(text);
    if (/\p{Currency_Symbol}/u.test(numberText)) return { errorCode: 'unexpected_currency' };
    // A spreadsheet saves 36949 as 3.69E+04, so the exact value is lost.
    if (EXPONENT.test(numberText)) return { errorCode: 'scientific_notation' };
    if (decimalSeparators.includes(SINGLE_GROUP.exec(numberText)?.[1])) {
      return { errorCode: 'ambiguous_number' };
    }
    const { amount, errorCode } = parseAmount(numberText);
    if (errorCode) return { errorCode: errorCode === 'too_large' ? errorCode : 'invalid_number' };
    return { value: amount };
  };
}

export function buildPriceParser(context) {
  const { market } = context;
  const currencySign = getCurrencyFormatPart(market, 'currency');
  return buildNumberParser(context, [market.currency, currencySign]);
}

export function buildCountParser(context) {
  const parseNumber = buildNumberParser(context);
  return (text) => {
    const { value, errorCode } = parseNumber(text);
    if (errorCode) return { errorCode };
    return Number.isInteger(Number(value))
      ? { value: Number(value) }
      : { errorCode: 'not_integer' };
  };
}

export function buildPercentageParser(context) {
  const parseNumber = buildNumberParser(context, ['%']);
  return (text) => {
    const { value, errorCode } = parseNumber(text);
    if (errorCode) return { errorCode };
    const percentage = Number(value);
    if (percentage > MAX_PERCENTAGE) return { errorCode: 'too_large' };
    // A spreadsheet stores 5% as 0.05, and saves it that way once the cell loses its format.
    const mayBeFraction = percentage > 0 && percentage < 1 && !text.includes('%');
    return mayBeFraction ? { errorCode: 'ambiguous_percentage' } : { value };
  };
}
