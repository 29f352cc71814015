import { Text } from 'react-native';
import { TYPE } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';

/** `variant` is a key of TYPE. `colour` is a key of useColours, or a colour value. */
export const AppText = ({ variant = 'body', colour = 'text', align, style, ...textProps }) => {
  const colours = useColours();
  return (
    <Text
      style={[
        TYPE[variant],
        { color: colours[colour] ?? colour, textAlign: align, minWidth: 0 },
        style,
      ]}
      {...textProps}
    />
  );
};
