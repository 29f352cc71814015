import { ACTIVITY_TYPES } from '@showlane/domain/activities/activitySchemas';
import { QUICK_TIME_CHOICES, resolveQuickTime } from '@showlane/domain/activities/quickTimes';
import { instantField, noteField } from '@showlane/domain/validation/fields';
import { z } from '@showlane/domain/validation/zod';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useActivityOutcome } from '../../hooks/useActivityOutcome';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { ChoiceField } from '../forms/ChoiceField';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { CalendarSwitchField } from './CalendarSwitchField';
import { DueTimeFields } from './DueTimeFields';

const outcomeSchema = z.object({
  is_answered: z.boolean(),
  note: noteField,
  next_type: z.enum(ACTIVITY_TYPES).nullable(),
  due_at: instantField,
  sync_to_calendar: z.boolean(),
});

/** Completes a planned `activity`, or logs an unplanned one of `type`, and plans the next. */
export const CompleteActivitySheet = ({ prospect, activity, type = activity.type, onClose }) => {
  const { t } = useTranslation();
  const { timeZone } = useFormatters();
  const form = useAppForm({
    schema: outcomeSchema,
    defaultValues: {
      is_answered: true,
      note: activity?.note ?? '',
      next_type: null,
      time_choice: 'tomorrow',
      due_at: resolveQuickTime('tomorrow', new Date(), timeZone),
      sync_to_calendar: activity?.sync_to_calendar ?? true,
    },
    onSubmit: useActivityOutcome({ prospect, activity, type }),
    onSaved: onClose,
  });
  const { control } = form;
  const [isAnswered, nextType] = useWatch({ control, name: ['is_answered', 'next_type'] });

  return (
    <FormSheet
      form={form}
      title={t(`activities.outcomeTitles.${type}`)}
      subtitle={prospect.name}
      submitLabel={t(isAnswered ? 'activities.markDone' : 'activities.rescheduleCall')}
      onClose={onClose}
    >
      {type === 'call' && (
        <ChoiceField
          control={control}
          name="is_answered"
          label={t('activities.outcome')}
          options={[
            { value: true, label: t('activities.spoke'), icon: PhoneCall },
            { value: false, label: t('activities.noAnswer'), icon: PhoneMissed },
          ]}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('fields.note')}
        placeholder={t('common.optional')}
        multiline
      />
      {isAnswered && (
        <ChoiceField
          control={control}
          name="next_type"
          label={t('prospects.nextStep')}
          options={[
            { value: null, label: t('common.none') },
            ...ACTIVITY_TYPES.map((value) => ({ value, label: t(`activityTypes.${value}`) })),
          ]}
        />
      )}
      {(!isAnswered || nextType) && (
        <>
          <DueTimeFields form={form} choices={QUICK_TIME_CHOICES} />
          <CalendarSwitchField control={control} assigneeId={prospect.owner_id} />
        </>
      )}
    </FormSheet>
  );
};
