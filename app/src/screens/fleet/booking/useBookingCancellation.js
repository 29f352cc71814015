import { useTranslation } from 'react-i18next';
import { useCancelBooking } from '../../../hooks/useBookings';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { getBookingTitle } from '../fleetTitles';

/** Returns `requestCancellation({ isNoShow })`, which asks first and reports the result in a toast. */
export function useBookingCancellation(booking) {
  const { t } = useTranslation();
  const mutation = useCancelBooking(booking.id);
  const confirmAndCancel = useConfirmedMutation(mutation);

  function requestCancellation({ isNoShow }) {
    const keyPrefix = isNoShow ? 'fleet.noShow' : 'fleet.cancel';
    return confirmAndCancel({
      question: {
        title: t(`${keyPrefix}.question`),
        message: t(`${keyPrefix}.message`, { name: getBookingTitle(booking) }),
        confirmLabel: t(`${keyPrefix}.confirm`),
        cancelLabel: t('fleet.cancel.keep'),
        isDestructive: true,
      },
      variables: { no_show: isNoShow },
      successMessage: t(`${keyPrefix}.done`),
    });
  }

  return { requestCancellation, isCancelling: mutation.isPending };
}
