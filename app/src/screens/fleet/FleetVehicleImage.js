import { VehicleImage } from '../../components/vehicles/VehicleImage';

export const FleetVehicleImage = ({ vehicle, width = 72 }) => (
  <VehicleImage bodyStyle={vehicle.body_style} colourHex={vehicle.colour_hex} width={width} />
);
