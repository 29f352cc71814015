import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { VehicleBackdrop } from './VehicleBackdrop';
import { VehicleImage } from './VehicleImage';

// Keeps the car to about a sixth of the window's height, however wide its pane is.
const MAX_WIDTH_PER_WINDOW_HEIGHT = 0.38;

/** `car`, which has `body_style` and `colour_hex`, on the studio backdrop under a `badge` element. */
export const VehicleHero = ({ car, badge, style }) => {
  const maxWidth = useWindowDimensions().height * MAX_WIDTH_PER_WINDOW_HEIGHT;

  return (
    <VehicleBackdrop style={[styles.backdrop, style]}>
      <View style={styles.badge}>{badge}</View>
      <View style={[styles.image, { maxWidth }]}>
        <VehicleImage bodyStyle={car.body_style} colourHex={car.colour_hex} />
      </View>
    </VehicleBackdrop>
  );
};

const styles = StyleSheet.create({
  backdrop: { paddingVertical: SPACING.sm },
  badge: { alignSelf: 'stretch', alignItems: 'flex-start', paddingHorizontal: SPACING.xs },
  image: { width: '100%' },
});
