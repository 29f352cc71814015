import { calendarEventIdField } from '../activities/activitySchemas.js';
import {
  buildPhoneField,
  idField,
  instantField,
  makeOptional,
  nameField,
  pageQuerySchema,
} from '../validation/fields.js';
import { previousValuesField } from '../validation/previousValues.js';
import { buildWholeNumberField, mileageField } from '../validation/wholeNumberFields.js';
import { z } from '../validation/zod.js';
import {
  findBookingErrors,
  findPeriodErrors,
  findReturnErrors,
  MAX_FUEL_LEVEL,
} from './bookingRules.js';

const fuelLevelField = buildWholeNumberField(0, MAX_FUEL_LEVEL);

const buildRefinement = (findErrors) => (values, context) => {
  for (const [field, message] of Object.entries(findErrors(values))) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
};

const buildEditableFieldsSchema = (country) =>
  z.object({
    customer_name: makeOptional(nameField),
    customer_phone: makeOptional(buildPhoneField(country)),
    vehicle_id: idField,
    start: instantField,
    end: instantField,
    licence_checked: z.boolean().optional(),
  });

export const buildCreateBookingSchema = (country) =>
  buildEditableFieldsSchema(country)
    .extend({ id: idField.optional(), prospect_id: makeOptional(idField) })
    .superRefine(buildRefinement(findBookingErrors));

export const buildUpdateBookingSchema = (country) =>
  buildEditableFieldsSchema(country).partial().extend({
    calendar_event_id: calendarEventIdField,
    previous_values: previousValuesField,
  });

export const buildExtensionSchema = ({ start }) =>
  z
    .object({ end: instantField })
    .superRefine(buildRefinement(({ end }) => findPeriodErrors({ start, end })));

export const cancelBookingSchema = z.object({ no_show: z.boolean().optional() }).nullish();

export const checkOutSchema = z.object({
  licence_checked: z.literal(true, 'licence_not_checked'),
  out_km: mileageField,
  fuel_out: fuelLevelField,
});

export const returnSchema = z.object({ in_km: mileageField, fuel_in: fuelLevelField });

export const buildReturnFormSchema = (booking) =>
  returnSchema.superRefine(
    buildRefinement((values) => findReturnErrors({ ...booking, ...values })),
  );

export const bookingListQuerySchema = pageQuerySchema.extend({
  vehicle_id: idField.optional(),
  prospect_id: idField.optional(),
  period: z.enum(['upcoming', 'past']).optional(),
});
