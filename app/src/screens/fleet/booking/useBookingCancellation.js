import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useToast } from '../../../contexts/ToastContext';
import { useCancelBooking } from '../../../hooks/useBookings';
import { describeError } from '../../../utils/describeError';
import { getBookingTitle } from '../fleetTitles';

/** Returns `requestCancellation({ isNoShow })`, which asks first and reports the result in a toast. */
export function useBookingCancellation(booking) {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const { mutateAsync: cancelBooking, isPending } = useCancelBooking(booking.id);

  async function requestCancellation({ isNoShow }) {
    const getText = (part) =>
      t(`fleet.${isNoShow ? 'noShow' : 'cancel'}.${part}`, { name: getBookingTitle(booking) });
    const isConfirmed = await askConfirmation({
      title: getText('question'),
      message: getText('message'),
      confirmLabel: getText('confirm'),
      cancelLabel: t('fleet.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await cancelBooking({ no_show: isNoShow });
      showToast(getText('done'));
    } catch (error) {
      showToast(describeError(error));
    }
  }

  return { requestCancellation, isCancelling: isPending };
}
