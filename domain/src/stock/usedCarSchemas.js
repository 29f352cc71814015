import { BODY_STYLES } from '../catalogue/vehicleArtwork.js';
import {
  amountField,
  buildRequiredTextField,
  colourField,
  idField,
  makeOptional,
  pageQuerySchema,
  searchTextField,
} from '../validation/fields.js';
import { previousValuesField } from '../validation/previousValues.js';
import { buildWholeNumberField, mileageField } from '../validation/wholeNumberFields.js';
import { z } from '../validation/zod.js';
import { isForSale, USED_CAR_STATUSES } from './usedCarStatus.js';
import { vinField } from './vinField.js';

export const MAX_CAR_NAME_LENGTH = 60;
export const USED_CAR_SORTS = [
  'newest_arrival',
  'oldest_arrival',
  'lowest_price',
  'highest_price',
  'lowest_mileage',
  'newest_year',
];
const MIN_MODEL_YEAR = 1900;
const MAX_MODEL_YEAR = 2100;

// Next year's models go on sale this year.
const modelYearField = buildWholeNumberField(MIN_MODEL_YEAR, MAX_MODEL_YEAR).refine(
  (year) => year <= new Date().getFullYear() + 1,
  'future_year',
);

const carDetailsSchema = z.object({
  vin: vinField,
  make: buildRequiredTextField(MAX_CAR_NAME_LENGTH),
  model: buildRequiredTextField(MAX_CAR_NAME_LENGTH),
  year: modelYearField,
  mileage_km: mileageField,
  body_style: makeOptional(z.enum(BODY_STYLES)),
  colour_hex: makeOptional(colourField),
});

const stockTermsSchema = z.object({
  status: z.enum(USED_CAR_STATUSES).optional(),
  appraisal: makeOptional(amountField),
  asking: makeOptional(amountField),
});

const tradeInSchema = z.object({
  trade_in_prospect_id: makeOptional(idField),
  trade_in_offer: makeOptional(amountField),
});

export const CAR_DETAIL_FIELDS = Object.keys(carDetailsSchema.shape);
export const STOCK_TERM_FIELDS = Object.keys(stockTermsSchema.shape);
export const TRADE_IN_FIELDS = Object.keys(tradeInSchema.shape);

const editableFieldsSchema = carDetailsSchema
  .extend(stockTermsSchema.shape)
  .extend(tradeInSchema.shape);

export const hasRequiredAsking = (car) => !isForSale(car) || Boolean(car.asking);

/** A car that arrives, for the first time or again. */
export const usedCarSchema = editableFieldsSchema.refine(hasRequiredAsking, {
  path: ['asking'],
  message: 'required_for_stock',
});

export const createUsedCarSchema = usedCarSchema.safeExtend({ id: idField.optional() });

export const updateUsedCarSchema = editableFieldsSchema
  .partial()
  .extend({ previous_values: previousValuesField });

export const tradeInOfferSchema = tradeInSchema.pick({ trade_in_offer: true });

export const appraisalSchema = z.object({ appraisal: amountField, ...tradeInOfferSchema.shape });

export const askingSchema = z.object({ asking: amountField });

export const reserveUsedCarSchema = z.object({ prospect_id: idField });

export const usedCarListQuerySchema = pageQuerySchema.extend({
  search_text: searchTextField.default(''),
  status: z.enum(['current', ...USED_CAR_STATUSES]).optional(),
  sort: z.enum(USED_CAR_SORTS).default('newest_arrival'),
});
