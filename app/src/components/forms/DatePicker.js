import { getCurrentDate, getLocalDate, toInstant } from '@showlane/domain/common/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { ZonedPicker } from './ZonedPicker';

/** Picks a YYYY-MM-DD date, starting from `value` or else today. Mount it to open it. */
export const DatePicker = ({ title, value, onSelect, onClose }) => {
  const { timeZone } = useFormatters();
  return (
    <ZonedPicker
      mode="date"
      title={title}
      value={toInstant(value ?? getCurrentDate(timeZone), '12:00', timeZone)}
      onSelect={(date) => onSelect(getLocalDate(date, timeZone))}
      onClose={onClose}
    />
  );
};
