import { PROCESS_METRICS } from '../reports/metricSets.js';
import {
  buildRequiredTextField,
  idField,
  makeOptional,
  MAX_NOTE_LENGTH,
  pageQuerySchema,
} from '../validation/fields.js';
import { z } from '../validation/zod.js';

export const FLAG_AREAS = [...PROCESS_METRICS, 'other'];
export const FLAG_STATES = ['open', 'done'];

export const createFlagSchema = z
  .object({
    id: idField.optional(),
    target_org_id: makeOptional(idField),
    target_user_id: makeOptional(idField),
    area: z.enum(FLAG_AREAS),
    note: buildRequiredTextField(MAX_NOTE_LENGTH),
  })
  .refine((flag) => flag.target_org_id || flag.target_user_id, {
    path: ['target_org_id'],
    message: 'required',
    // By default a refinement waits until every field is valid.
    when: ({ value }) => Boolean(value),
  });

export const updateFlagSchema = z.object({ state: z.enum(FLAG_STATES) });

export const flagListQuerySchema = pageQuerySchema.extend({
  state: z.enum(FLAG_STATES).optional(),
});

export const flagTargetsQuerySchema = z.object({ dealer_id: idField });
