import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT } from '../../constants/layout';
import { RADIUS, SPACING } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { AppIcon } from '../common/AppIcon';
import { Row } from '../layout/Row';

/** The bordered box, with its leading icon, that text inputs and pickers share. */
export const InputOutline = ({ icon, isFocused = false, isInvalid = false, children }) => {
  const colours = useColours();
  const restingColour = isFocused ? colours.text : colours.border;
  const borderColor = isInvalid ? colours.danger : restingColour;

  return (
    <Row gap="sm" style={[styles.outline, { borderColor, backgroundColor: colours.card }]}>
      {icon && <AppIcon icon={icon} colour="secondary" />}
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  outline: {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.md,
  },
});
