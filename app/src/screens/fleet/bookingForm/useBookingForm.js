import { useNavigation } from '@react-navigation/native';
import { buildCreateBookingSchema } from '@showlane/domain/fleet/bookingSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useCreateBooking, useUpdateBooking } from '../../../hooks/useBookings';
import { useCalendarUpdate } from '../../../hooks/useCalendarUpdate';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecordId } from '../../../hooks/useRecordId';
import { pickChangedValues } from '../../../utils/pickChangedValues';
import { useBookingErrorText } from '../useBookingErrorText';

function getCustomerValues({ booking, prospect }) {
  const prospectId = prospect?.id ?? booking?.prospect_id ?? null;
  const namedBooking = prospectId ? null : booking;
  return {
    prospect_id: prospectId,
    customer_name: namedBooking?.customer_name ?? null,
    customer_phone: namedBooking?.customer_phone ?? null,
  };
}

/** The form that reschedules `booking`, or creates a booking when there is none. */
export function useBookingForm({ booking, prospect, initialSlot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatPhone } = useFormatters();
  const updateCalendar = useCalendarUpdate();
  const showToast = useToast();
  const id = useRecordId();
  const { mutateAsync: createBooking } = useCreateBooking();
  const { mutateAsync: updateBooking } = useUpdateBooking(booking?.id);
  const [storedValues] = useState({ ...booking, ...getCustomerValues({ booking, prospect }) });
  const { customer_phone: storedPhone } = storedValues;

  const saveBooking = (values) =>
    booking
      ? updateBooking(pickChangedValues(values, storedValues))
      : createBooking({ ...values, id });

  return useAppForm({
    schema: buildCreateBookingSchema(user.market.country),
    defaultValues: {
      ...initialSlot,
      prospect_id: storedValues.prospect_id,
      customer_name: storedValues.customer_name,
      customer_phone: storedPhone && formatPhone(storedPhone),
      licence_checked: storedValues.licence_checked ?? false,
    },
    onSubmit: saveBooking,
    describeSaveError: useBookingErrorText(),
    onSaved: ({ kind, owner_id: ownerId, prospect_id: prospectId }) => {
      showToast(t(booking ? 'fleet.form.updated' : `fleet.form.created.${kind}`));
      if (kind === 'test_drive' && prospectId) {
        updateCalendar({ isEventRequested: ownerId === user.id });
      }
      if (booking) navigation.goBack();
      else navigation.replace('BookingDetail', { bookingId: id });
    },
  });
}
