import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { DISABLED_OPACITY, RADIUS } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

const ICON_SIZE = 20;

const VARIANTS = {
  plain: { fill: 'control', content: 'text' },
  accent: { fill: 'accent', content: 'onAccent' },
  selected: { fill: 'text', content: 'background' },
};

/** An icon button. `label` is what a screen reader says. */
export const RoundButton = ({ icon, label, onPress, variant = 'plain', isDisabled = false }) => {
  const colours = useColours();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colours[fill] }, isDisabled && styles.disabled]}
    >
      <AppIcon icon={icon} size={ICON_SIZE} colour={content} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
