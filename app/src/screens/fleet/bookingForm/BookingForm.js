import { buildPeriod, getDurationMinutes } from '@showlane/domain/fleet/bookingPeriods';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { isBefore } from 'date-fns/isBefore';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { Column } from '../../../components/layout/Column';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useVehicleSchedule } from '../../../hooks/useVehicles';
import { getBookingTitle } from '../fleetTitles';
import { LicenceField } from '../LicenceField';
import { useFleetFormatters } from '../useFleetFormatters';
import { BookingVehicleField } from './BookingVehicleField';
import { CustomerFields } from './CustomerFields';
import { TakenSlots } from './TakenSlots';
import { useBookingForm } from './useBookingForm';

const LENGTH_MINUTES = {
  test_drive: [30, 45, minutesInHour, 2 * minutesInHour],
  courtesy: [8 * minutesInHour, minutesInDay, 2 * minutesInDay, 7 * minutesInDay],
};

export const BookingForm = ({ title, kind, booking, prospect, vehicles, initialSlot }) => {
  const { t } = useTranslation();
  const { formatBookingLength } = useFleetFormatters();
  const now = useCurrentTime();
  const form = useBookingForm({ booking, prospect, initialSlot });
  const { control } = form;
  const [vehicleId, start, end] = useWatch({ control, name: ['vehicle_id', 'start', 'end'] });
  const slot = { id: booking?.id, vehicle_id: vehicleId, start, end };
  const scheduleQuery = useVehicleSchedule(slot);
  const durationMinutes = getDurationMinutes(slot);
  const prospectName = booking?.prospect_id ? getBookingTitle(booking) : prospect?.name;

  // A refusal for an overlap no longer applies once the car or the time changes.
  const clearSaveError = () => form.clearErrors('root');

  const setPeriod = (period) => {
    form.setValue('start', period.start, { shouldDirty: true });
    form.setValue('end', period.end, { shouldDirty: true, shouldValidate: true });
    clearSaveError();
  };

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={prospectName}
      submitLabel={t('fleet.form.save')}
    >
      {!prospectName && <CustomerFields form={form} kind={kind} canChooseProspect={!booking} />}
      <BookingVehicleField
        control={control}
        vehicles={vehicles}
        schedule={scheduleQuery.data}
        slot={slot}
        onChange={clearSaveError}
      />
      <DateTimeField
        control={control}
        name="start"
        label={t('fleet.booking.start')}
        onChange={(newStart) =>
          setPeriod(
            durationMinutes > 0 ? buildPeriod(newStart, durationMinutes) : { start: newStart, end },
          )
        }
      />
      <Column gap="xs">
        <DateTimeField
          control={control}
          name="end"
          label={t('fleet.booking.end')}
          hint={isBefore(end, now) && t('fleet.form.pastHint')}
          onChange={(newEnd) => setPeriod({ start, end: newEnd })}
        />
        <ChipGroup
          label={t('fleet.form.length')}
          options={LENGTH_MINUTES[kind].map((value) => ({
            value,
            label: formatBookingLength(value),
          }))}
          value={durationMinutes}
          onChange={(minuteCount) => setPeriod(buildPeriod(start, minuteCount))}
        />
      </Column>
      <TakenSlots query={scheduleQuery} slot={slot} now={now} onPeriodChange={setPeriod} />
      <LicenceField control={control} hint={t('fleet.licence.bookingHint')} />
    </FormScreen>
  );
};
