import { useCurrentUser } from '../../contexts/AuthContext';
import { useServices } from '../../contexts/ServicesContext';

/**
 * The device's date or time picker in the organisation's time zone. Mount it to open it.
 * `mode` is "date" or "time", `value` is an instant, and `onSelect` receives a Date.
 */
export const ZonedPicker = ({ mode, title, value, onSelect, onClose }) => {
  const { DateTimePicker } = useServices();
  const { organisation } = useCurrentUser();

  const handleConfirm = (date) => {
    onClose();
    onSelect(date);
  };

  return (
    <DateTimePicker
      mode={mode}
      title={title}
      value={new Date(value)}
      timeZone={organisation.time_zone}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
};
