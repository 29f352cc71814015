import { getLocalDate, getLocalTime, toInstant } from '@showlane/domain/common/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { ZonedPicker } from './ZonedPicker';

/** A form's ISO instant, as a date beside a time. `onChange` is called after the value is set. */
export const DateTimeField = ({ control, name, label, hint, onChange }) => {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatTime, timeZone } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const { ref, value } = field;
  const [pickerMode, setPickerMode] = useState(null);

  const handleSelect = (picked) => {
    const date = getLocalDate(pickerMode === 'date' ? picked : value, timeZone);
    const time = getLocalTime(pickerMode === 'time' ? picked : value, timeZone);
    const instant = toInstant(date, time, timeZone).toISOString();
    field.onChange(instant);
    onChange?.(instant);
  };

  const renderButton = (mode, icon, text) => (
    <PickerButton
      label={`${label}, ${t(`common.${mode}`)}`}
      icon={icon}
      text={text}
      isInvalid={fieldState.invalid}
      onPress={() => setPickerMode(mode)}
    />
  );

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} focusRef={ref}>
      <Row>
        <Column flex={3}>{renderButton('date', Calendar, formatWeekdayDate(value))}</Column>
        <Column flex={2}>{renderButton('time', Clock, formatTime(value))}</Column>
      </Row>
      {pickerMode && (
        <ZonedPicker
          mode={pickerMode}
          title={t(`common.${pickerMode}`)}
          value={value}
          onSelect={handleSelect}
          onClose={() => setPickerMode(null)}
        />
      )}
    </FieldFrame>
  );
};
