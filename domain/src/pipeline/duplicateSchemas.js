import { buildPhoneField, emailField, idField, makeOptional } from '../validation/fields.js';
import { z } from '../validation/zod.js';

/** `prospect_id` is the record being edited, which is no duplicate of itself. */
export const buildDuplicateCheckSchema = (country) =>
  z.object({
    phone: makeOptional(buildPhoneField(country)),
    email: makeOptional(emailField),
    prospect_id: makeOptional(idField),
  });

export const closeAsDuplicateSchema = z.object({ duplicate_of_id: idField });
