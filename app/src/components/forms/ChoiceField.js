import { useController } from 'react-hook-form';
import { ChipGroup } from '../common/ChipGroup';
import { FieldFrame } from './FieldFrame';

/** A form's ChipGroup. `onChange` is called after the value is set. */
export const ChoiceField = ({ control, name, label, hint, options, isMultiple, onChange }) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value } = field;

  const handleChange = (selectedValue) => {
    field.onChange(selectedValue);
    onChange?.(selectedValue);
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} focusRef={ref}>
      <ChipGroup
        label={label}
        options={options}
        isMultiple={isMultiple}
        value={value}
        onChange={handleChange}
      />
    </FieldFrame>
  );
};
