import {
  amountField,
  dateField,
  idField,
  instantField,
  makeOptional,
  pageQuerySchema,
} from '../validation/fields.js';
import { z } from '../validation/zod.js';

export const updateSaleSchema = z.object({
  amount: amountField.optional(),
  sold_at: instantField.optional(),
  registered_at: makeOptional(dateField),
});

export const saleListQuerySchema = pageQuerySchema.extend({
  prospect_id: idField.optional(),
  registration: z.enum(['awaiting', 'registered']).optional(),
});
