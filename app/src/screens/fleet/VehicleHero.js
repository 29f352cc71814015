import { StyleSheet, View } from 'react-native';
import { VehicleBackdrop } from '../../components/vehicles/VehicleBackdrop';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { FleetStatusBadge } from './FleetStatusBadge';
import { FleetVehicleImage } from './FleetVehicleImage';

const IMAGE_WIDTH = 248;
const SHORT_WINDOW_IMAGE_WIDTH = 130;

/** A vehicle in its paint with a `status` badge, for the top of a detail screen. */
export const VehicleHero = ({ vehicle, status }) => {
  const { isShort } = useLayout();

  return (
    <VehicleBackdrop style={!isShort && styles.tallBackdrop}>
      <FleetVehicleImage
        vehicle={vehicle}
        width={isShort ? SHORT_WINDOW_IMAGE_WIDTH : IMAGE_WIDTH}
      />
      <View style={styles.badge}>
        <FleetStatusBadge status={status} />
      </View>
    </VehicleBackdrop>
  );
};

const styles = StyleSheet.create({
  tallBackdrop: { paddingTop: SPACING.xxl },
  badge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
});
