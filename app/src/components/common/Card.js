import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { Touchable } from './Touchable';

/** A raised panel, pressable when it has `onPress`. `isSelected` outlines it in the accent. */
export const Card = ({ isSelected = false, isPadded = true, style, children, ...viewProps }) => {
  const colours = useColours();
  const Container = viewProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isPadded && styles.padded, { backgroundColor: colours.card }, style]}
      {...viewProps}
    >
      {children}
      {isSelected && <View style={[styles.outline, { borderColor: colours.accent }]} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
  padded: { padding: SPACING.lg },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
