import { useTranslation } from 'react-i18next';
import { describeError } from '../../utils/describeError';
import { useFleetFormatters } from './useFleetFormatters';

/** Returns a `describeSaveError` for useAppForm that names the overlapping period of a 409. */
export function useBookingErrorText() {
  const { t } = useTranslation();
  const { formatPeriodBounds } = useFleetFormatters();

  return (error) => {
    if (error.code === 'booking_overlap') {
      return t('fleet.overlap', formatPeriodBounds(error.details.overlap));
    }
    return error.code === 'network_error' ? t('fleet.needsConnection') : describeError(error);
  };
}
