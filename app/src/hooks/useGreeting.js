import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../contexts/AuthContext';
import { joinDetails } from '../utils/joinDetails';
import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';

function getDayPart(time) {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

/** The header props of every role's Today. */
export function useGreeting() {
  const { t } = useTranslation();
  const { name, organisation } = useCurrentUser();
  const { formatTime, formatDatePattern } = useFormatters();
  const currentTime = useCurrentTime();

  return {
    dismiss: 'none',
    overline: t(`today.greetings.${getDayPart(formatTime(currentTime))}`),
    title: name.split(' ')[0],
    subtitle: joinDetails(formatDatePattern(currentTime, 'EEEE d MMMM'), organisation.name),
  };
}
