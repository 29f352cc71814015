import { useNavigation } from '@react-navigation/native';
import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import { ListRow } from '../../components/common/ListRow';
import { VehicleBackdrop } from '../../components/vehicles/VehicleBackdrop';
import { VehicleImage } from '../../components/vehicles/VehicleImage';

const THUMBNAIL_WIDTH = 92;

/** A ListRow that opens a car. */
export const UsedCarRow = ({ car, ...rowProps }) => {
  const navigation = useNavigation();

  return (
    <ListRow
      hasChevron
      title={getUsedCarTitle(car)}
      leading={
        <VehicleBackdrop>
          <VehicleImage
            bodyStyle={car.body_style}
            colourHex={car.colour_hex}
            width={THUMBNAIL_WIDTH}
          />
        </VehicleBackdrop>
      }
      onPress={() => navigation.push('UsedCarDetail', { usedCarId: car.id })}
      {...rowProps}
    />
  );
};
