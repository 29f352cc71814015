import { useController } from 'react-hook-form';
import { useServices } from '../../../contexts/ServicesContext';

/** A form's choice that may stay null: pressing the selected option clears it. */
export function useOptionalChoice({ control, name }) {
  const { haptics } = useServices();
  const { value, onChange } = useController({ control, name }).field;

  const getOptionProps = (optionValue) => ({
    role: 'radio',
    'aria-checked': optionValue === value,
    onPress: () => {
      haptics.signalSelection();
      onChange(optionValue === value ? null : optionValue);
    },
  });

  return { value, getOptionProps };
}
