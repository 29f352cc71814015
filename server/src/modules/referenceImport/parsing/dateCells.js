import { toDateString } from '@showlane/domain/common/dates';
import { dateField } from '@showlane/domain/validation/fields';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

// A two-digit year is read as the one within 50 years of this date.
const CENTURY_MIDPOINT = new Date(2050, 0, 1);
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
// Any other time with a zone could fall on a different local date.
const TIME_SUFFIX = /[T ](\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[AP]M)?|00:00:00(\.0+)?Z)$/i;
const DOTTED_DATE = /^\d{1,2}\. ?\d{1,2}\./;

const appendYearFormats = (formats) =>
  formats.flatMap((format) => [`${format} yy`, `${format} yyyy`]);

const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'yyyyMMdd', ...appendYearFormats(['do MMMM', 'MMMM do'])];
const DAY_FIRST_FORMATS = appendYearFormats(['d M']);
const MONTH_FIRST_FORMATS = appendYearFormats(['M d']);

function parseWithFormats(text, formats) {
  const dateText = text
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ');
  return formats
    .map((format) => parse(dateText, format, CENTURY_MIDPOINT))
    .filter(isValid)
    .map(toDateString)
    .find((date) => dateField.safeParse(date).success);
}

/** Lists each `{ date, order }` that `text` can mean. `order` is absent if the spelling fixes it. */
function listInterpretations(text) {
  const date = parseWithFormats(
    text,
    DOTTED_DATE.test(text) ? DAY_FIRST_FORMATS : UNAMBIGUOUS_FORMATS,
  );
  if (date) return [{ date }];
  return [
    { order: 'day_first', date: parseWithFormats(text, DAY_FIRST_FORMATS) },
    { order: 'month_first', date: parseWithFormats(text, MONTH_FIRST_FORMATS) },
  ].filter((interpretation) => interpretation.date);
}

/** Builds a cell parser that reads 01/02/2027 only if `dateTexts` prove one order of day and month. */
export function buildDateParser(dateTexts) {
  const interpretationsByText = new Map(
    [...new Set(dateTexts)].map((text) => [text, listInterpretations(text)]),
  );
  const provenOrders = new Set(
    [...interpretationsByText.values()]
      .filter((interpretations) => interpretations.length === 1)
      .map(([{ order }]) => order),
  );

  return (text) => {
    const interpretations = interpretationsByText.get(text);
    if (interpretations.length === 0) return { errorCode: 'invalid_date' };
    const [{ date }] = interpretations;
    if (interpretations.every((other) => other.date === date)) return { value: date };

    const proven = interpretations.filter(({ order }) => provenOrders.has(order));
    return proven.length === 1 ? { value: proven[0].date } : { errorCode: 'ambiguous_date' };
  };
}
