import { useNavigation } from '@react-navigation/native';
import { buildCreateBookingSchema } from '@showlane/domain/fleet/bookingSchemas';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useCreateBooking, useUpdateBooking } from '../../../hooks/useBookings';
import { useCalendarUpdate } from '../../../hooks/useCalendarUpdate';
import { useRecordId } from '../../../hooks/useRecordId';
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
  const updateCalendar = useCalendarUpdate();
  const showToast = useToast();
  const id = useRecordId();
  const { mutateAsync: createBooking } = useCreateBooking();
  const { mutateAsync: updateBooking } = useUpdateBooking(booking?.id);
  const [defaultValues] = useState({
    ...getCustomerValues({ booking, prospect }),
    ...initialSlot,
    licence_checked: booking?.licence_checked ?? false,
  });

  function saveBooking(values) {
    if (!booking) return createBooking({ ...values, id });

    const storedValues = { ...booking, ...getCustomerValues({ booking }) };
    return updateBooking(pickBy(values, (value, field) => value !== storedValues[field]));
  }

  return useAppForm({
    schema: buildCreateBookingSchema(user.market.country),
    defaultValues,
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
