import { resolveQuickTime } from '@showlane/domain/activities/quickTimes';
import { isPast } from 'date-fns/isPast';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ChoiceField } from '../forms/ChoiceField';
import { DateTimeField } from '../forms/DateTimeField';

export const ALREADY_DONE = 'already_done';

/** Quick `choices` in the form's `time_choice`, which set its `due_at`, and the exact time. */
export const DueTimeFields = ({ form, choices }) => {
  const { t } = useTranslation();
  const { timeZone } = useFormatters();
  const { control, setValue } = form;
  const [timeChoice, dueAt] = useWatch({ control, name: ['time_choice', 'due_at'] });
  const isPlanned = timeChoice !== ALREADY_DONE;

  const handleChoice = (choice) => {
    const currentTime = new Date();
    const instant =
      choice === ALREADY_DONE
        ? currentTime.toISOString()
        : resolveQuickTime(choice, currentTime, timeZone);
    setValue('due_at', instant, { shouldDirty: true, shouldValidate: true });
  };

  const handleExactTime = () => {
    if (isPlanned) setValue('time_choice', null);
  };

  return (
    <>
      {choices.length > 0 && (
        <ChoiceField
          control={control}
          name="time_choice"
          label={t('activities.when')}
          options={choices.map((value) => ({ value, label: t(`activities.timeChoices.${value}`) }))}
          onChange={handleChoice}
        />
      )}
      <DateTimeField
        control={control}
        name="due_at"
        label={t('fields.due_at')}
        hint={isPlanned && isPast(dueAt) ? t('activities.timePassed') : undefined}
        onChange={handleExactTime}
      />
    </>
  );
};
