import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { GRADIENTS, RADIUS, SPACING } from '../../constants/theme';

/** The light studio gradient on which a VehicleImage of any paint is visible. */
export const VehicleBackdrop = ({ style, children }) => (
  <LinearGradient colors={GRADIENTS.studio} style={[styles.backdrop, style]}>
    {children}
  </LinearGradient>
);

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    overflow: 'hidden',
  },
});
