import { idField, makeOptional, pageQuerySchema } from '../validation/fields.js';
import { z } from '../validation/zod.js';

export const DELETION_STATES = ['pending', 'done'];

export const createDeletionRequestSchema = z.object({
  id: idField.optional(),
  subject_kind: z.enum(['user', 'prospect']),
  subject_id: idField,
});

export const deletionRequestListQuerySchema = pageQuerySchema.extend({
  state: z.enum(DELETION_STATES).optional(),
  subject_id: idField.optional(),
});

export const relatedDeletionSchema = z.object({ prospect_id: idField });

/** The body may be absent. `successor_id` applies to a user who owns open prospects. */
export const processDeletionSchema = z.object({ successor_id: makeOptional(idField) }).nullish();
