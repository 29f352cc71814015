import {
  buildPhoneField,
  emailField,
  idField,
  makeOptional,
  nameField,
  pageQuerySchema,
  postalAddressField,
  searchTextField,
} from '../validation/fields.js';
import { previousValuesField } from '../validation/previousValues.js';
import { z } from '../validation/zod.js';
import { findConsentErrors } from './consent.js';
import { PROSPECT_STATUSES } from './prospectStatus.js';

export const PROSPECT_SOURCES = ['walk_in', 'phone', 'web', 'referral', 'campaign', 'fleet'];

const sourceField = z.enum(PROSPECT_SOURCES);

const buildEditableFieldsSchema = (country) =>
  z.object({
    name: nameField,
    phone: makeOptional(buildPhoneField(country)),
    email: makeOptional(emailField),
    postal_address: makeOptional(postalAddressField),
    consent_email: z.boolean().optional(),
    consent_sms: z.boolean().optional(),
    consent_post: z.boolean().optional(),
    source: sourceField,
    model_interest_id: makeOptional(idField),
    fleet_customer_id: makeOptional(idField),
  });

export const buildCreateProspectSchema = (country) =>
  buildEditableFieldsSchema(country)
    .extend({
      id: idField.optional(),
      owner_id: idField.optional(),
      source: sourceField.default('walk_in'),
    })
    .superRefine((prospect, context) => {
      for (const [field, message] of Object.entries(findConsentErrors(prospect))) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    });

export const buildUpdateProspectSchema = (country) =>
  buildEditableFieldsSchema(country).partial().extend({ previous_values: previousValuesField });

export const prospectListQuerySchema = pageQuerySchema.extend({
  search_text: searchTextField.optional(),
  status: z.enum(['open', ...PROSPECT_STATUSES]).optional(),
  source: sourceField.optional(),
  owner_id: idField.optional(),
});
