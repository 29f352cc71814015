import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { COLOURS, DISABLED_OPACITY, RADIUS, SPACING } from '../../constants/theme';
import { SurfaceContext, useColours } from '../../contexts/ThemeContext';
import { useSelectionHandler } from '../../hooks/useSelectionHandler';
import { Row } from '../layout/Row';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const APPEARANCE_BY_SURFACE = {
  light: {
    selected: { fill: 'text', content: 'card' },
    unselected: { fill: 'card', content: 'text', border: 'border' },
  },
  dark: {
    selected: { fill: 'accent', content: 'onAccent' },
    unselected: { fill: 'control', content: 'text' },
  },
};

/** A pill that is one of several choices (`role` "radio") or a toggle (`role` "checkbox"). */
export const Chip = ({ label, icon, isSelected, isDisabled = false, role = 'radio', onPress }) => {
  const handlePress = useSelectionHandler(onPress);
  const colours = useColours();
  const { selected, unselected } = APPEARANCE_BY_SURFACE[useContext(SurfaceContext)];
  const { fill, content, border } = isSelected ? selected : unselected;
  const pillColours = {
    backgroundColor: colours[fill],
    borderColor: colours[border] ?? COLOURS.transparent,
  };

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Row gap="sm" style={[styles.pill, pillColours]}>
        {icon && <AppIcon icon={icon} size={16} colour={content} />}
        <AppText variant="chip" colour={content} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: { minHeight: 36, borderWidth: 1, borderRadius: RADIUS.full, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, minWidth: SPACING.xl, textAlign: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
