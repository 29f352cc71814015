import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';

const TONE_BY_STATUS = {
  available: 'success',
  booked: 'violet',
  out: 'info',
  overdue: 'danger',
  maintenance: 'neutral',
  inactive: 'neutral',
  missed: 'warning',
  returned: 'success',
  cancelled: 'neutral',
  no_show: 'neutral',
};

/** The status of a vehicle or of a booking. */
export const FleetStatusBadge = ({ status }) => {
  const { t } = useTranslation();
  return <Badge label={t(`fleet.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
};
