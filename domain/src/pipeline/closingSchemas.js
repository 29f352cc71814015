import { amountField, idField, makeOptional, nameField } from '../validation/fields.js';
import { z } from '../validation/zod.js';

export const LOST_REASONS = ['price', 'finance', 'competitor', 'no_stock', 'other'];

export const markLostSchema = z
  .object({ lost_reason: z.enum(LOST_REASONS), lost_competitor: makeOptional(nameField) })
  .refine((input) => input.lost_reason !== 'competitor' || input.lost_competitor, {
    path: ['lost_competitor'],
    message: 'competitor_required',
  })
  .overwrite((input) =>
    input.lost_reason === 'competitor' ? input : { ...input, lost_competitor: null },
  );

/** A `quote_id` alone, or an `amount` with exactly one of `model_id` and `used_car_id`. */
export const markWonSchema = z
  .object({
    quote_id: makeOptional(idField),
    model_id: makeOptional(idField),
    used_car_id: makeOptional(idField),
    amount: makeOptional(amountField),
  })
  .superRefine((input, context) => {
    const addFieldError = (field, message) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const [carField, conflictingField] = ['quote_id', 'model_id', 'used_car_id'].filter(
      (field) => input[field],
    );

    if (!carField) {
      addFieldError('model_id', 'sold_car_required');
      addFieldError('used_car_id', 'sold_car_required');
    }
    if (conflictingField) addFieldError(conflictingField, 'invalid');
    if (input.quote_id && input.amount) addFieldError('amount', 'invalid');
    if (!input.quote_id && !input.amount) addFieldError('amount', 'required');
  });
