import { useNavigation } from '@react-navigation/native';
import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import { ListRow } from '../../components/common/ListRow';
import { VehicleThumbnail } from '../../components/vehicles/VehicleThumbnail';

/** A ListRow that opens a car. */
export const UsedCarRow = ({ car, ...rowProps }) => {
  const navigation = useNavigation();

  return (
    <ListRow
      hasChevron
      title={getUsedCarTitle(car)}
      leading={<VehicleThumbnail car={car} />}
      onPress={() => navigation.push('UsedCarDetail', { usedCarId: car.id })}
      {...rowProps}
    />
  );
};
