import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { useBookingCancellation } from './useBookingCancellation';

export const NoShowButton = ({ booking, style }) => {
  const { t } = useTranslation();
  const { requestCancellation, isCancelling } = useBookingCancellation(booking);

  return (
    <AppButton
      label={t('fleet.noShow.label')}
      variant="secondary"
      isBusy={isCancelling}
      onPress={() => requestCancellation({ isNoShow: true })}
      style={style}
    />
  );
};
