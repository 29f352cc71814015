import {
  buildPhoneField,
  buildRequiredTextField,
  colourField,
  idField,
  makeOptional,
  nameField,
  postalAddressField,
} from '../validation/fields.js';
import { z } from '../validation/zod.js';

const MAX_CODE_LENGTH = 60;
const MAX_TIME_ZONE_LENGTH = 60;

// Offsets and abbreviations are refused, because PostgreSQL and JavaScript read them differently.
const TIME_ZONE_NAME = /^(UTC|[A-Z][A-Za-z]+(\/[A-Z][A-Za-z_-]+)+)$/;

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  return TIME_ZONE_NAME.test(timeZone);
}

export const timeZoneField = buildRequiredTextField(MAX_TIME_ZONE_LENGTH).refine(
  isTimeZone,
  'invalid_time_zone',
);

const buildEditableFieldsSchema = (country) =>
  z.object({
    name: nameField,
    parent_id: makeOptional(idField),
    code: makeOptional(buildRequiredTextField(MAX_CODE_LENGTH)),
    postal_address: makeOptional(postalAddressField),
    phone: makeOptional(buildPhoneField(country)),
    time_zone: timeZoneField.optional(),
  });

/** A region's parent defaults to the national organisation, and `time_zone` to the parent's. */
export const buildCreateOrganisationSchema = (country) =>
  buildEditableFieldsSchema(country)
    .extend({ id: idField.optional(), level: z.enum(['region', 'dealer']) })
    .refine((organisation) => organisation.level === 'region' || organisation.parent_id, {
      path: ['parent_id'],
      error: 'required',
    });

export const buildUpdateOrganisationSchema = (country) =>
  buildEditableFieldsSchema(country).partial();

/** A blank or absent value is inherited from the parent organisation. */
export const brandingSchema = z.object({
  name: makeOptional(nameField),
  accent_colour: makeOptional(colourField),
  logo_id: makeOptional(idField),
});
