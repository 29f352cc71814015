import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export const LinkButton = ({ label, colour = 'accentText', style, ...touchableProps }) => (
  <Touchable style={[styles.button, style]} {...touchableProps}>
    <AppText variant="label" colour={colour}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
