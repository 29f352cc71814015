import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { VehicleBackdrop } from '../../components/vehicles/VehicleBackdrop';
import { VehicleImage } from '../../components/vehicles/VehicleImage';
import { SPACING } from '../../constants/theme';
import { UsedCarBadge } from './UsedCarBadge';

// Keeps the car to about a fifth of the window's height, however wide its pane is.
const MAX_WIDTH_PER_WINDOW_HEIGHT = 0.52;

/** The car on the studio backdrop, under its status badge. */
export const UsedCarArtwork = ({ car, style }) => {
  const maxWidth = useWindowDimensions().height * MAX_WIDTH_PER_WINDOW_HEIGHT;

  return (
    <VehicleBackdrop style={[styles.backdrop, style]}>
      <View style={[styles.image, { maxWidth }]}>
        <VehicleImage bodyStyle={car.body_style} colourHex={car.colour_hex} />
      </View>
      <View style={styles.badge}>
        <UsedCarBadge car={car} />
      </View>
    </VehicleBackdrop>
  );
};

const styles = StyleSheet.create({
  backdrop: { paddingTop: SPACING.xxxl, paddingBottom: SPACING.sm },
  image: { width: '100%' },
  badge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
});
