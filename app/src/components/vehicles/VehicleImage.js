import { buildVehicleSvg, VEHICLE_ASPECT_RATIO } from '@showlane/domain/catalogue/vehicleArtwork';
import { memo, useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** A car in its paint. It fills its parent's width unless `width` is given. */
export const VehicleImage = memo(function VehicleImage({ bodyStyle, colourHex, width = '100%' }) {
  const instanceId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={{ width, aspectRatio: VEHICLE_ASPECT_RATIO }}>
      <SvgXml
        xml={buildVehicleSvg({ bodyStyle, colourHex, instanceId })}
        width="100%"
        height="100%"
      />
    </View>
  );
});
