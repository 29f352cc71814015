import { activityFieldsSchema } from '@showlane/domain/activities/activitySchemas';
import { DEFAULT_DURATION_MINUTES, resolveQuickTime } from '@showlane/domain/activities/quickTimes';
import { z } from '@showlane/domain/validation/zod';
import { isFuture } from 'date-fns/isFuture';
import pick from 'lodash/pick';
import { ALREADY_DONE } from '../../components/activities/DueTimeFields';

export const activityFormSchema = activityFieldsSchema
  .extend({ time_choice: z.string().nullable() })
  .refine((values) => values.time_choice !== ALREADY_DONE || !isFuture(values.due_at), {
    path: ['due_at'],
    error: 'done_in_future',
  });

export const buildNewFormValues = (initialValues, timeZone) => ({
  type: 'call',
  time_choice: initialValues?.due_at ? null : 'tomorrow',
  due_at: resolveQuickTime('tomorrow', new Date(), timeZone),
  duration_minutes: DEFAULT_DURATION_MINUTES[initialValues?.type ?? 'call'],
  note: '',
  sync_to_calendar: true,
  ...initialValues,
});

// The form has one time field: when the activity is due, or when it was done.
export const toFormValues = (activity) => ({
  ...pick(activity, 'type', 'duration_minutes', 'note', 'sync_to_calendar'),
  time_choice: activity.done_at ? ALREADY_DONE : null,
  due_at: activity.done_at ?? activity.due_at,
});

/** A completed `activity` keeps its due_at, so that reports can tell whether it was on time. */
export function toActivityValues({ time_choice: timeChoice, ...values }, activity) {
  if (timeChoice !== ALREADY_DONE) return values;
  return {
    ...values,
    done_at: values.due_at,
    due_at: activity?.due_at ?? values.due_at,
    sync_to_calendar: activity?.sync_to_calendar ?? false,
  };
}
