import { VEHICLE_ASPECT_RATIO } from '@showlane/domain/catalogue/vehicleArtwork';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from 'react-native-reanimated';
import { MOTION_DURATION_MS, SPACING } from '../../constants/theme';
import { SurfaceContext } from '../../contexts/ThemeContext';
import { Badge } from '../common/Badge';
import { VehicleBackdrop } from '../vehicles/VehicleBackdrop';
import { VehicleImage } from '../vehicles/VehicleImage';

// The old paint stays until the new one covers it, so the car never turns transparent.
const PAINT_ENTERING = FadeIn.duration(MOTION_DURATION_MS);
const PAINT_EXITING = FadeOut.duration(MOTION_DURATION_MS).delay(MOTION_DURATION_MS / 2);

/**
 * A studio panel with the largest car that fits. `style` must give it a height. `badge` holds the
 * props of an optional Badge; `header` and `footer` go above and below the car.
 */
export const VehicleStage = ({ bodyStyle, colourHex, badge, header, footer, style }) => {
  const [imageWidth, setImageWidth] = useState(0);

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setImageWidth(Math.min(layout.width, layout.height * VEHICLE_ASPECT_RATIO));

  return (
    <SurfaceContext value="light">
      <VehicleBackdrop style={[styles.stage, style]}>
        {badge && (
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        )}
        {header}
        <View onLayout={handleLayout} style={styles.imageArea}>
          <LayoutAnimationConfig skipEntering skipExiting>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <Animated.View
                key={colourHex}
                entering={PAINT_ENTERING}
                exiting={PAINT_EXITING}
                style={styles.layer}
              >
                <VehicleImage bodyStyle={bodyStyle} colourHex={colourHex} width={imageWidth} />
              </Animated.View>
            </View>
          </LayoutAnimationConfig>
        </View>
        {footer}
      </VehicleBackdrop>
    </SurfaceContext>
  );
};

const styles = StyleSheet.create({
  stage: { alignItems: 'stretch', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  // The artwork has empty space above the roof, which the badge may overlap.
  badge: { alignItems: 'flex-start', marginBottom: -SPACING.sm, zIndex: 1 },
  imageArea: { flex: 1 },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
