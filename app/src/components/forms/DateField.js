import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { DatePicker } from './DatePicker';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** A form's YYYY-MM-DD date, which may start as null. */
export const DateField = ({ control, name, label, hint, style }) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} focusRef={ref} style={style}>
      <PickerButton
        label={label}
        icon={Calendar}
        text={value && formatWeekdayDate(value)}
        placeholder={t('common.choose')}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};
