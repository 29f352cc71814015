import { minutesInDay } from 'date-fns/constants';
import { countDaysBetween } from '../common/dates.js';
import {
  buildRequiredTextField,
  dateField,
  idField,
  instantField,
  makeOptional,
  noteField,
  pageQuerySchema,
} from '../validation/fields.js';
import { previousValuesField } from '../validation/previousValues.js';
import { z } from '../validation/zod.js';

export const ACTIVITY_TYPES = ['call', 'visit', 'email', 'sms', 'meeting'];
export const MAX_DURATION_MINUTES = minutesInDay;
const MAX_EVENT_ID_LENGTH = 255;
const MAX_NO_ANSWER_COUNT = 1000;
const MAX_AGENDA_DAY_COUNT = 31;

export const calendarEventIdField = makeOptional(buildRequiredTextField(MAX_EVENT_ID_LENGTH));

export const activityFieldsSchema = z.object({
  type: z.enum(ACTIVITY_TYPES),
  due_at: instantField,
  duration_minutes: z.int().min(1).max(MAX_DURATION_MINUTES).optional(),
  done_at: makeOptional(instantField),
  note: noteField.optional(),
  sync_to_calendar: z.boolean().optional(),
});

export const createActivitySchema = activityFieldsSchema.extend({
  id: idField.optional(),
  prospect_id: idField,
  no_answer_count: z.int().min(0).max(MAX_NO_ANSWER_COUNT).optional(),
  calendar_event_id: calendarEventIdField,
});

export const updateActivitySchema = createActivitySchema
  .omit({ id: true, prospect_id: true })
  .partial()
  .extend({ cancelled_at: makeOptional(instantField), previous_values: previousValuesField });

export const activityListQuerySchema = pageQuerySchema.extend({ prospect_id: idField.optional() });

export const agendaQuerySchema = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_AGENDA_DAY_COUNT, {
    path: ['to'],
  });
