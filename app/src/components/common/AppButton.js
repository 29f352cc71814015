import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { CONTROL_HEIGHT } from '../../constants/layout';
import { RADIUS, SPACING, TYPE } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { AppIcon } from './AppIcon';

const MAX_FONT_SCALE = 1.3;

const getVariants = (colours) => ({
  primary: { mode: 'contained', buttonColor: colours.accent, textColor: colours.onAccent },
  secondary: { mode: 'outlined', buttonColor: colours.card, textColor: colours.text },
  danger: { mode: 'contained', buttonColor: colours.danger, textColor: colours.card },
});

/** While `isBusy`, the button spins and ignores presses. */
export const AppButton = ({
  label,
  onPress,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  style,
}) => {
  const colours = useColours();
  const variantProps = getVariants(colours)[variant];
  const iconColour = isDisabled ? colours.secondary : variantProps.textColor;
  const paperColours = {
    outline: colours.border,
    surfaceDisabled: colours.control,
    onSurfaceDisabled: colours.secondary,
  };

  const handlePress = () => {
    if (!isBusy) onPress();
  };

  return (
    <Button
      {...variantProps}
      accessibilityLabel={label}
      icon={icon && (() => <AppIcon icon={icon} colour={iconColour} />)}
      loading={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      theme={{ colors: paperColours }}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, !icon && !isBusy && styles.labelWithoutIcon]}
    >
      {label}
    </Button>
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.card },
  content: { minHeight: CONTROL_HEIGHT },
  label: { ...TYPE.row, letterSpacing: 0, marginRight: SPACING.lg },
  labelWithoutIcon: { marginLeft: SPACING.lg },
});
