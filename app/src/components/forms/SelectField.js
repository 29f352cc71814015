import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from './FieldFrame';
import { OptionSheet } from './OptionSheet';
import { PickerButton } from './PickerButton';

/** A form's choice among more `options` than fit as chips. See OptionSheet. */
export const SelectField = ({ control, name, label, hint, placeholder, options }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} focusRef={ref}>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('common.choose')}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};
