import { VehicleImage } from '../../components/vehicles/VehicleImage';

export const VehicleThumbnail = ({ vehicle, width = 72 }) => (
  <VehicleImage bodyStyle={vehicle.body_style} colourHex={vehicle.colour_hex} width={width} />
);
