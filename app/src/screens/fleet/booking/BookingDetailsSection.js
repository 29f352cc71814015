import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/common/DetailRow';
import { RowSection } from '../../../components/layout/RowSection';
import { useFormatters } from '../../../hooks/useFormatters';
import { getUserName } from '../../../utils/getUserName';

export const BookingDetailsSection = ({ booking }) => {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();

  return (
    <RowSection title={t('fleet.details')}>
      <DetailRow
        label={t('fleet.booking.start')}
        value={upperFirst(formatDayAndTime(booking.start))}
      />
      <DetailRow label={t('fleet.booking.end')} value={upperFirst(formatDayAndTime(booking.end))} />
      <DetailRow label={t('fleet.booking.owner')} value={getUserName(booking.owner_name)} />
      {booking.state !== 'cancelled' && (
        <DetailRow
          label={t('fleet.licence.title')}
          value={t(booking.licence_checked ? 'fleet.licence.checked' : 'fleet.licence.unchecked')}
          valueColour={booking.licence_checked ? 'success' : 'warning'}
        />
      )}
    </RowSection>
  );
};
