import { countDaysBetween } from '../common/dates.js';
import { PROSPECT_SOURCES } from '../prospects/prospectSchemas.js';
import { dateField, idField, makeOptional, nameField } from '../validation/fields.js';
import { z } from '../validation/zod.js';
import { GENERATOR_METRICS } from './metricSets.js';
import { PERIOD_PRESETS } from './periods.js';

const REPORT_LEVELS = ['national', 'region', 'dealer', 'user'];
const MAX_PERIOD_DAYS = 5 * 366;
const SELECTABLE_METRICS = Object.values(GENERATOR_METRICS).flat();

/** Lists the levels into which `level` can be broken down, nearest first. */
export const listLevelsBelow = (level) => REPORT_LEVELS.slice(REPORT_LEVELS.indexOf(level) + 1);

function validatePeriod({ from, to }, context) {
  const addError = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (!from && !to) return;

  if (!from || !to) addError(from ? 'to' : 'from', 'required');
  else if (to < from) addError('to', 'period_reversed');
  else if (countDaysBetween(from, to) > MAX_PERIOD_DAYS) addError('to', 'period_too_long');
}

/** By default a report covers the user's own organisation in the current month. */
export const reportQuerySchema = z
  .object({
    org_id: idField.optional(),
    user_id: idField.optional(),
    from: dateField.optional(),
    to: dateField.optional(),
  })
  .superRefine(validatePeriod);

export const periodSelectionSchema = z
  .object({ period_preset: makeOptional(z.enum(PERIOD_PRESETS)), from: dateField, to: dateField })
  .superRefine(validatePeriod);

export const reportDefinitionSchema = periodSelectionSchema.safeExtend({
  metrics: z
    .array(z.enum(SELECTABLE_METRICS))
    .min(1, 'metric_required')
    .max(SELECTABLE_METRICS.length)
    .overwrite((metrics) => [...new Set(metrics)]),
  group_by: z.enum(listLevelsBelow('national')),
  filters: z
    .strictObject({
      org_id: makeOptional(idField),
      source: makeOptional(z.enum(PROSPECT_SOURCES)),
      model_id: makeOptional(idField),
    })
    .default({}),
});

export const reportNameSchema = z.object({ name: nameField });

export const createSavedReportSchema = reportDefinitionSchema.safeExtend({
  ...reportNameSchema.shape,
  id: idField.optional(),
});
