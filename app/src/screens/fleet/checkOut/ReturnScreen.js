import { useNavigation } from '@react-navigation/native';
import { buildReturnFormSchema } from '@showlane/domain/fleet/bookingSchemas';
import { mileageField } from '@showlane/domain/validation/wholeNumberFields';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MileageField } from '../../../components/forms/MileageField';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useBooking, useReturnBooking } from '../../../hooks/useBookings';
import { joinDetails } from '../../../utils/joinDetails';
import { getBookingTitle } from '../fleetTitles';
import { useBookingErrorText } from '../useBookingErrorText';
import { useFleetFormatters } from '../useFleetFormatters';
import { BookingSummary } from './BookingSummary';
import { FuelField } from './FuelField';

const ReturnForm = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMileage, formatPercent } = useFleetFormatters();
  const showToast = useToast();
  const { mutateAsync: returnBooking } = useReturnBooking(booking.id);

  const describeDistance = (inKm) =>
    t('fleet.return.driven', { distance: formatMileage(inKm - booking.out_km) });

  const form = useAppForm({
    schema: buildReturnFormSchema(booking),
    defaultValues: { in_km: '', fuel_in: booking.fuel_out },
    onSubmit: returnBooking,
    describeSaveError: useBookingErrorText(),
    onSaved: (returnedBooking) => {
      showToast(joinDetails(t('fleet.return.done'), describeDistance(returnedBooking.in_km)));
      navigation.goBack();
    },
  });
  const { control } = form;
  const { data: enteredKm } = mileageField.safeParse(useWatch({ control, name: 'in_km' }));

  const mileageHint = joinDetails(
    t('fleet.return.leftWith', { reading: formatMileage(booking.out_km) }),
    enteredKm >= booking.out_km && describeDistance(enteredKm),
  );

  return (
    <FormScreen
      form={form}
      title={t('fleet.return.title')}
      subtitle={getBookingTitle(booking)}
      submitLabel={t('fleet.return.confirm')}
    >
      <BookingSummary booking={booking} />
      <MileageField
        control={control}
        name="in_km"
        hint={mileageHint}
        placeholder={t('fleet.return.mileagePlaceholder')}
      />
      <FuelField
        control={control}
        name="fuel_in"
        hint={t('fleet.return.leftWith', { reading: formatPercent(booking.fuel_out) })}
      />
    </FormScreen>
  );
};

export const ReturnScreen = ({ route }) => {
  const { t } = useTranslation();

  return (
    <FormLoader query={useBooking(route.params.bookingId)} title={t('fleet.return.title')}>
      {(booking) => <ReturnForm booking={booking} />}
    </FormLoader>
  );
};
