import { buildPeriod } from '@showlane/domain/fleet/bookingPeriods';
import { buildExtensionSchema } from '@showlane/domain/fleet/bookingSchemas';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useUpdateBooking } from '../../../hooks/useBookings';
import { useBookingErrorText } from '../useBookingErrorText';
import { useFleetFormatters } from '../useFleetFormatters';

const EXTENSION_MINUTES = {
  test_drive: [15, 30, minutesInHour],
  courtesy: [2 * minutesInHour, minutesInDay, 2 * minutesInDay],
};

export const ExtendBookingSheet = ({ booking, onClose }) => {
  const { t } = useTranslation();
  const { formatBookingLength, formatDayAndTime } = useFleetFormatters();
  const showToast = useToast();
  const { mutateAsync: updateBooking } = useUpdateBooking(booking.id);

  // An overdue booking is extended from now, not from the end that has passed.
  const [extensionStart] = useState(() => max([booking.end, new Date()]));
  const options = EXTENSION_MINUTES[booking.kind].map((minuteCount) => ({
    value: buildPeriod(extensionStart, minuteCount).end,
    label: formatBookingLength(minuteCount),
  }));

  const form = useAppForm({
    schema: buildExtensionSchema(booking),
    defaultValues: { end: options[0].value },
    onSubmit: updateBooking,
    describeSaveError: useBookingErrorText(),
    onSaved: ({ end }) => {
      showToast(t('fleet.extend.done', { time: formatDayAndTime(end) }));
      onClose();
    },
  });
  const selectedEnd = useWatch({ control: form.control, name: 'end' });

  return (
    <FormSheet
      form={form}
      title={t('fleet.extend.title')}
      subtitle={t('fleet.dueBack', { time: formatDayAndTime(booking.end) })}
      submitLabel={t('fleet.extend.title')}
      onClose={onClose}
    >
      <FieldFrame label={t('fleet.extend.length')}>
        <ChipGroup
          label={t('fleet.extend.length')}
          options={options}
          value={selectedEnd}
          onChange={(end) => form.setValue('end', end, { shouldValidate: true })}
        />
      </FieldFrame>
      <DateTimeField control={form.control} name="end" label={t('fleet.extend.end')} />
    </FormSheet>
  );
};
