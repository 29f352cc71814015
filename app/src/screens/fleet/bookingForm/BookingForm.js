import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useVehicleSchedule } from '../../../hooks/useVehicles';
import { getBookingTitle } from '../fleetTitles';
import { LicenceField } from '../LicenceField';
import { BookingVehicleField } from './BookingVehicleField';
import { CustomerFields } from './CustomerFields';
import { PeriodFields } from './PeriodFields';
import { TakenSlots } from './TakenSlots';
import { useBookingForm } from './useBookingForm';

export const BookingForm = ({ title, kind, booking, prospect, vehicles, initialSlot }) => {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const form = useBookingForm({ booking, prospect, initialSlot });
  const { control } = form;
  const [vehicleId, start, end] = useWatch({ control, name: ['vehicle_id', 'start', 'end'] });
  const slot = { id: booking?.id, vehicle_id: vehicleId, start, end };
  const scheduleQuery = useVehicleSchedule(slot);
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
      <PeriodFields control={control} kind={kind} period={slot} now={now} onChange={setPeriod} />
      <TakenSlots query={scheduleQuery} slot={slot} now={now} onPeriodChange={setPeriod} />
      <LicenceField control={control} hint={t('fleet.licence.bookingHint')} />
    </FormScreen>
  );
};
