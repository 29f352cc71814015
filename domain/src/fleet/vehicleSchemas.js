import { countDaysBetween } from '../common/dates.js';
import {
  buildRequiredTextField,
  colourField,
  dateField,
  idField,
  makeOptional,
  pageQuerySchema,
} from '../validation/fields.js';
import { mileageField } from '../validation/wholeNumberFields.js';
import { z } from '../validation/zod.js';
import { MAX_BOOKING_DAYS } from './bookingRules.js';

export const VEHICLE_KINDS = ['test_drive', 'courtesy'];
export const MAX_PLATE_LENGTH = 16;

const plateField = buildRequiredTextField(MAX_PLATE_LENGTH)
  .toUpperCase()
  .regex(/^[\p{L}\d][\p{L}\d -]*$/u, 'invalid_plate');

const editableFieldsSchema = z.object({
  kind: z.enum(VEHICLE_KINDS),
  model_id: idField,
  colour_hex: makeOptional(colourField),
  plate: plateField,
  mileage_km: mileageField,
});

export const createVehicleSchema = editableFieldsSchema.extend({ id: idField.optional() });

// The other two statuses, "booked" and "out", follow from bookings.
export const updateVehicleSchema = editableFieldsSchema
  .extend({ status: z.enum(['available', 'maintenance']), active: z.boolean() })
  .partial();

function isValidDateRange({ from, to }) {
  if (!to) return true;
  return Boolean(from) && to >= from && countDaysBetween(from, to) <= MAX_BOOKING_DAYS + 1;
}

/** `from` and `to` are the inclusive dates whose bookings are listed. Both default to today. */
export const vehicleListQuerySchema = pageQuerySchema
  .extend({
    kind: z.enum(VEHICLE_KINDS).optional(),
    active: z.stringbool().default(true),
    from: dateField.optional(),
    to: dateField.optional(),
  })
  .refine(isValidDateRange, { path: ['to'], message: 'invalid' });
