import Big from 'big.js';
import mapValues from 'lodash/mapValues.js';
import {
  amountField,
  idField,
  makeOptional,
  nameField,
  pageQuerySchema,
} from '../validation/fields.js';
import { z } from '../validation/zod.js';

export const MAX_OPTION_COUNT = 60;

const adjustmentField = makeOptional(amountField).transform((amount) => amount ?? '0.00');

/** The optional lines of the review step. A blank amount is zero. */
export const quoteAdjustmentsSchema = z.object({
  dealer_discount: adjustmentField,
  delivery_charge: adjustmentField,
  trade_in_description: makeOptional(nameField),
  trade_in_allowance: adjustmentField,
  trade_in_finance_owed: adjustmentField,
});

/** Returns the field errors of parsed `adjustments` that depend on the car's `total`. */
export const findAdjustmentErrors = (adjustments, total) =>
  new Big(adjustments.dealer_discount).gt(total) ? { dealer_discount: 'discount_above_total' } : {};

/** The review form's schema for a car that costs `total`. */
export const buildQuoteReviewSchema = (total) =>
  quoteAdjustmentsSchema.superRefine((adjustments, context) => {
    for (const [field, message] of Object.entries(findAdjustmentErrors(adjustments, total))) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

/** Parses a form that is still being typed in, reading each invalid field as blank. */
export const parsePartialAdjustments = (typedValues) =>
  mapValues(
    quoteAdjustmentsSchema.shape,
    (field, name) => field.safeParse(typedValues[name]).data ?? field.parse(''),
  );

export const createQuoteSchema = quoteAdjustmentsSchema
  .extend({
    id: idField.optional(),
    prospect_id: idField,
    model_id: makeOptional(idField),
    used_car_id: makeOptional(idField),
    option_ids: z.array(idField).max(MAX_OPTION_COUNT).default([]),
    supersedes_id: makeOptional(idField),
    expected_total: makeOptional(amountField),
  })
  .refine((quote) => quote.model_id || quote.used_car_id, {
    path: ['model_id'],
    message: 'required',
  })
  .refine((quote) => !quote.used_car_id || (!quote.model_id && quote.option_ids.length === 0), {
    path: ['used_car_id'],
    message: 'invalid',
  });

export const quoteListQuerySchema = pageQuerySchema.extend({ prospect_id: idField.optional() });
