import { useNavigation } from '@react-navigation/native';
import { MAX_FUEL_LEVEL } from '@showlane/domain/fleet/bookingRules';
import { checkOutSchema } from '@showlane/domain/fleet/bookingSchemas';
import { mileageField } from '@showlane/domain/validation/wholeNumberFields';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MileageField } from '../../../components/forms/MileageField';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useBooking, useCheckOutBooking } from '../../../hooks/useBookings';
import { getBookingTitle } from '../fleetTitles';
import { LicenceField } from '../LicenceField';
import { useBookingErrorText } from '../useBookingErrorText';
import { useFleetFormatters } from '../useFleetFormatters';
import { BookingSummary } from './BookingSummary';
import { CheckOutWarning } from './CheckOutWarning';
import { FuelField } from './FuelField';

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
  const { control, resetField } = form;
  const { data: enteredKm } = mileageField.safeParse(useWatch({ control, name: 'out_km' }));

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
      {booking.state === 'booked' && <CheckOutWarning booking={booking} />}
      <LicenceField control={control} hint={t('fleet.licence.checkOutHint')} />
      <MileageField
        control={control}
        name="out_km"
        hint={t(`fleet.checkOut.${enteredKm < lastMileage ? 'lowMileageHint' : 'mileageHint'}`, {
          distance: formatMileage(lastMileage),
        })}
      />
      <FuelField control={control} name="fuel_out" />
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
