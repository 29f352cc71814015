import { StyleSheet, View } from 'react-native';
import { VehicleBackdrop } from '../../components/vehicles/VehicleBackdrop';
import { VehicleImage } from '../../components/vehicles/VehicleImage';
import { SPACING } from '../../constants/theme';
import { FleetStatusBadge } from './FleetStatusBadge';

const IMAGE_WIDTH = 280;

/** A vehicle in its paint with a `status` badge, for the top of a detail screen. */
export const VehicleHero = ({ vehicle, status }) => (
  <VehicleBackdrop style={styles.backdrop}>
    <VehicleImage
      bodyStyle={vehicle.body_style}
      colourHex={vehicle.colour_hex}
      width={IMAGE_WIDTH}
    />
    <View style={styles.badge}>
      <FleetStatusBadge status={status} />
    </View>
  </VehicleBackdrop>
);

const styles = StyleSheet.create({
  backdrop: { paddingTop: SPACING.xl },
  badge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
});
