import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../../components/forms/FormLoader';
import { useBooking } from '../../../hooks/useBookings';
import { useProspect } from '../../../hooks/useProspect';
import { ScheduleLoader } from './ScheduleLoader';

const ProspectLoader = ({ prospectId, ...formProps }) => (
  <FormLoader query={useProspect(prospectId)} title={formProps.title}>
    {(prospect) => <ScheduleLoader prospect={prospect} {...formProps} />}
  </FormLoader>
);

const BookingLoader = ({ bookingId, title }) => (
  <FormLoader query={useBooking(bookingId)} title={title}>
    {(booking) => (
      <ScheduleLoader
        title={title}
        booking={booking}
        kind={booking.kind}
        vehicleId={booking.vehicle_id}
      />
    )}
  </FormLoader>
);

/**
 * Reschedules `bookingId`, or makes a booking of `kind` that may start from a `prospectId`, a
 * `vehicleId` and a `date`.
 */
export const BookingFormScreen = ({ route }) => {
  const { bookingId, prospectId, vehicleId, date, kind = 'test_drive' } = route.params;
  const { t } = useTranslation();
  if (bookingId) return <BookingLoader bookingId={bookingId} title={t('fleet.reschedule')} />;

  const formProps = { title: t(`fleet.form.titles.${kind}`), kind, vehicleId, date };
  return prospectId ? (
    <ProspectLoader prospectId={prospectId} {...formProps} />
  ) : (
    <ScheduleLoader {...formProps} />
  );
};
