import { parseAmount } from '../common/money.js';
import { parsePhone } from '../common/phone.js';
import { z } from './zod.js';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 25;
const MAX_ADDRESS_LENGTH = 300;
const MAX_AMOUNT_LENGTH = 40;
const MAX_CURSOR_LENGTH = 1000;
const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 40;
const MIN_YEAR = 1990;
const MAX_YEAR = 2100;
const CENT = 0.01;

// PostgreSQL stores neither NUL nor an unpaired surrogate. With the u flag, a pair does not match.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

const isPlausibleYear = (isoText) => {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
};

const convertBlankToNull = (value) => (typeof value === 'string' && !value.trim() ? null : value);

/** Trimmed text that may be empty. */
export const buildTextField = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text));

export const buildRequiredTextField = (maxLength) => buildTextField(maxLength).min(1);

/** Lets `field` be absent or null, and reads blank text as null. */
export const makeOptional = (field) =>
  z.preprocess(convertBlankToNull, field.nullable()).optional();

/** A phone number as typed, output as E.164. `country` applies when it has no calling code. */
export const buildPhoneField = (country) =>
  buildRequiredTextField(MAX_PHONE_LENGTH)
    .transform((text) => parsePhone(text, country))
    .pipe(z.string('invalid_phone'));

export const idField = z.guid().toLowerCase();

export const nameField = buildRequiredTextField(MAX_NAME_LENGTH).overwrite((name) =>
  name.replace(/\s+/g, ' '),
);

export const noteField = buildTextField(MAX_NOTE_LENGTH);

export const searchTextField = buildTextField(MAX_NAME_LENGTH);

export const postalAddressField = buildRequiredTextField(MAX_ADDRESS_LENGTH);

export const emailField = buildRequiredTextField(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .pipe(z.email('invalid_email'));

export const colourField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^#[0-9A-F]{6}$/, 'invalid_colour');

/** A calendar date, YYYY-MM-DD. */
export const dateField = z.iso.date().refine(isPlausibleYear);

/** An ISO 8601 instant with any offset, output in UTC with milliseconds. */
export const instantField = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .refine(isPlausibleYear);

// As text, the number 199.995 would read as 199,995 with a thousands separator.
const amountInputField = z.union([
  z.string().max(MAX_AMOUNT_LENGTH, 'invalid_amount'),
  z.number().multipleOf(CENT, 'invalid_amount'),
]);

/** An amount as typed, output as a decimal string with two decimals. */
export const amountField = amountInputField.transform((input, context) => {
  const { amount, errorCode } = parseAmount(String(input));
  if (errorCode) context.addIssue({ code: 'custom', message: errorCode });
  return amount;
});

export const idParamsSchema = z.object({ id: idField });

export const pageQuerySchema = z.object({
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
