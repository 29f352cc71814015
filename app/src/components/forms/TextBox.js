import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { SPACING, TYPE } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { InputOutline } from './InputOutline';

/** A text input outside any form. `accessory` shows at its end. Other props go to TextInput. */
export const TextBox = ({ icon, accessory, isInvalid, onBlur, style, ...inputProps }) => {
  const colours = useColours();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <InputOutline icon={icon} isFocused={isFocused} isInvalid={isInvalid}>
      <TextInput
        placeholderTextColor={colours.secondary}
        cursorColor={colours.accentText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colours.text },
          style,
        ]}
        {...inputProps}
      />
      {accessory}
    </InputOutline>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    fontFamily: TYPE.input.fontFamily,
    fontSize: TYPE.input.fontSize,
    // InputOutline shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
