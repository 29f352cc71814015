import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../../components/common/IconLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

/** When a flag was raised or done and, for a flag against a person, where they work. */
export const FlagDateLabel = ({ flag }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const dateText = t(`flags.dates.${flag.state}`, {
    day: formatRelativeDay(flag.done_at ?? flag.created_at),
  });

  return (
    <IconLabel
      icon={Calendar}
      label={joinDetails(dateText, flag.target_user_id && flag.dealer_name)}
    />
  );
};
