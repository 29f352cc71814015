import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { getRowName } from '../../reports/getRowName';

/** Names an action's owner and, if it was carried forward to `meetingDate`, its first meeting. */
export const ActionOwnerLine = ({ action, meetingDate }) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const ownerName = getRowName({ name: action.owner_name, active: action.is_owner_active });
  const origin =
    action.meeting_date < meetingDate &&
    t('meetings.carriedFrom', { date: formatWeekdayDate(action.meeting_date) });

  return <AppText colour="secondary">{joinDetails(ownerName, origin)}</AppText>;
};
