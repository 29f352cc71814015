import { useController } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FieldFrame } from './FieldFrame';
import { TextBox } from './TextBox';

const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/**
 * A form's text input. The return key moves to the next input unless the field is `multiline` or
 * has its own `returnKeyType`, as a form's last input should. Other props go to TextBox.
 */
export const TextField = ({ control, name, label, hint, style, inputStyle, ...inputProps }) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const movesToNextField = !inputProps.multiline && !inputProps.returnKeyType;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} style={style}>
      <TextBox
        ref={ref}
        aria-label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        style={inputStyle}
        {...(movesToNextField && NEXT_FIELD_PROPS)}
        {...inputProps}
      />
    </FieldFrame>
  );
};
