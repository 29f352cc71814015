import { useNavigation } from '@react-navigation/native';
import { MAX_FUEL_LEVEL } from '@showlane/domain/fleet/bookingRules';
import { checkOutSchema } from '@showlane/domain/fleet/bookingSchemas';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useBooking, useCheckOutBooking } from '../../../hooks/useBookings';
import { useFormatters } from '../../../hooks/useFormatters';
import { getBookingTitle } from '../fleetTitles';
import { LicenceField } from '../LicenceField';
import { MileageField } from '../MileageField';
import { useBookingErrorText } from '../useBookingErrorText';
import { useFleetFormatters } from '../useFleetFormatters';
import { BookingSummary } from './BookingSummary';
import { FuelField } from './FuelField';

const CheckOutWarning = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime, getDayOffset } = useFormatters();
  const { vehicle } = booking;

  if (booking.state !== 'booked') return null;
  if (vehicle.status !== 'available') {
    const action = {
      label: t('fleet.checkOut.viewCar'),
      onPress: () => navigation.push('VehicleDetail', { vehicleId: vehicle.id }),
    };
    return <Notice message={t(`fleet.checkOut.unavailable.${vehicle.status}`)} action={action} />;
  }
  if (getDayOffset(booking.start) > 0) {
    return (
      <Notice message={t('fleet.checkOut.early', { time: formatDayAndTime(booking.start) })} />
    );
  }
  return null;
};

const CheckOutForm = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMileage, formatNearTime } = useFleetFormatters();
  const showToast = useToast();
  const { mutateAsync: checkOutBooking } = useCheckOutBooking(booking.id);
  const lastMileage = booking.vehicle.mileage_km;
  const lastFuelLevel = booking.vehicle.fuel_level ?? MAX_FUEL_LEVEL;

  const form = useAppForm({
    schema: checkOutSchema,
    defaultValues: {
      licence_checked: booking.licence_checked,
      out_km: lastMileage,
      fuel_out: lastFuelLevel,
    },
    onSubmit: checkOutBooking,
    describeSaveError: useBookingErrorText(),
    onSaved: () => {
      showToast(t('fleet.checkOut.done', { time: formatNearTime(booking.end) }));
      navigation.goBack();
    },
  });
  const { resetField } = form;

  // The car can be returned while this form is open, which changes the readings it starts from.
  useEffect(() => {
    resetField('out_km', { defaultValue: lastMileage });
    resetField('fuel_out', { defaultValue: lastFuelLevel });
  }, [resetField, lastMileage, lastFuelLevel]);

  return (
    <FormScreen
      form={form}
      title={t('fleet.checkOut.title')}
      subtitle={getBookingTitle(booking)}
      submitLabel={t('fleet.checkOut.confirm')}
    >
      <BookingSummary booking={booking} />
      <CheckOutWarning booking={booking} />
      <LicenceField control={form.control} hint={t('fleet.licence.checkOutHint')} />
      <MileageField
        control={form.control}
        name="out_km"
        hint={t('fleet.checkOut.mileageHint', { distance: formatMileage(lastMileage) })}
      />
      <FuelField control={form.control} name="fuel_out" />
    </FormScreen>
  );
};

export const CheckOutScreen = ({ route }) => {
  const { t } = useTranslation();

  return (
    <FormLoader query={useBooking(route.params.bookingId)} title={t('fleet.checkOut.title')}>
      {(booking) => <CheckOutForm booking={booking} />}
    </FormLoader>
  );
};
