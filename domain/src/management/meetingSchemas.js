import { buildRequiredTextField, dateField, idField, makeOptional } from '../validation/fields.js';
import { buildWholeNumberField } from '../validation/wholeNumberFields.js';
import { z } from '../validation/zod.js';

export const TARGET_METRICS = ['activity_count', 'test_drive_count', 'quote_count', 'sales_count'];
export const MAX_TARGET = 99;
const MAX_ACTION_LENGTH = 200;
const MAX_NEW_ACTION_COUNT = 50;
const MAX_TEAM_SIZE = 200;

const targetField = makeOptional(buildWholeNumberField(0, MAX_TARGET)).default(null);

const personTargetsSchema = z.object({
  user_id: idField,
  ...Object.fromEntries(TARGET_METRICS.map((metric) => [metric, targetField])),
});

const hasUniqueUsers = (targets) =>
  new Set(targets.map((target) => target.user_id)).size === targets.length;

export const actionSchema = z.object({
  text: buildRequiredTextField(MAX_ACTION_LENGTH),
  owner_id: idField,
});

export const updateActionSchema = actionSchema.extend({ is_done: z.boolean() }).partial();

/** `targets` replaces the meeting's targets. `actions` adds to its actions. */
export const updateMeetingSchema = z
  .object({
    results_date: dateField,
    targets: z.array(personTargetsSchema).max(MAX_TEAM_SIZE).refine(hasUniqueUsers),
    actions: z.array(actionSchema.extend({ id: idField.optional() })).max(MAX_NEW_ACTION_COUNT),
  })
  .partial();

export const createMeetingSchema = updateMeetingSchema.extend({
  id: idField.optional(),
  date: dateField.optional(),
});

export const meetingResultsQuerySchema = z.object({ date: dateField });
