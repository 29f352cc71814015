import { ACTIVITY_TYPES } from '@showlane/domain/activities/activitySchemas';
import {
  DEFAULT_DURATION_MINUTES,
  QUICK_TIME_CHOICES,
} from '@showlane/domain/activities/quickTimes';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CalendarSwitchField } from '../../components/activities/CalendarSwitchField';
import { ALREADY_DONE, DueTimeFields } from '../../components/activities/DueTimeFields';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { ACTIVITY_APPEARANCE } from '../../constants/prospectAppearance';
import { useActivityWrites } from '../../hooks/useActivities';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordId } from '../../hooks/useRecordId';
import {
  activityFormSchema,
  buildNewFormValues,
  toActivityValues,
  toFormValues,
} from './activityFormValues';
import { CancelActivityButton } from './CancelActivityButton';

const DURATION_CHOICES = [15, 30, 60, 120];

export const ActivityForm = ({
  title,
  prospect,
  activity: latestActivity,
  initialValues,
  onSaved,
}) => {
  const { t } = useTranslation();
  const { formatDuration, timeZone } = useFormatters();
  const { createActivity, editActivity } = useActivityWrites();
  const newId = useRecordId();
  // Changes are measured against what the user saw, even if a refetch arrives meanwhile.
  const [activity] = useState(latestActivity);

  const saveActivity = (formValues) => {
    const values = toActivityValues(formValues, activity);
    return activity
      ? editActivity(activity, values)
      : createActivity(prospect, { ...values, id: newId });
  };

  const form = useAppForm({
    schema: activityFormSchema,
    defaultValues: activity ? toFormValues(activity) : buildNewFormValues(initialValues, timeZone),
    onSubmit: saveActivity,
    onSaved,
  });
  const { control } = form;
  const [timeChoice, durationMinutes] = useWatch({
    control,
    name: ['time_choice', 'duration_minutes'],
  });
  const durations = sortBy(union(DURATION_CHOICES, [durationMinutes]));

  const handleTypeChange = (type) => {
    if (!activity) form.setValue('duration_minutes', DEFAULT_DURATION_MINUTES[type]);
  };

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={prospect.name}
      submitLabel={t('activities.saveActivity')}
      offlineBehaviour="queued"
    >
      <ChoiceField
        control={control}
        name="type"
        label={t('fields.type')}
        options={ACTIVITY_TYPES.map((value) => ({
          value,
          label: t(`activityTypes.${value}`),
          icon: ACTIVITY_APPEARANCE[value].icon,
        }))}
        onChange={handleTypeChange}
      />
      <DueTimeFields
        form={form}
        choices={activity?.done_at ? [] : [ALREADY_DONE, ...QUICK_TIME_CHOICES]}
      />
      <ChoiceField
        control={control}
        name="duration_minutes"
        label={t('fields.duration_minutes')}
        options={durations.map((value) => ({ value, label: formatDuration(value) }))}
      />
      <TextField
        control={control}
        name="note"
        label={t('fields.note')}
        placeholder={t('common.optional')}
        multiline
      />
      {timeChoice !== ALREADY_DONE && (
        <CalendarSwitchField control={control} assigneeId={prospect.owner_id} />
      )}
      {activity && !activity.done_at && (
        <CancelActivityButton activity={activity} onCancelled={form.markSaved} />
      )}
    </FormScreen>
  );
};
