import { useLayout } from '../../hooks/useLayout';
import { VehicleBackdrop } from './VehicleBackdrop';
import { VehicleImage } from './VehicleImage';

const PANE_FRACTION = 0.23;
const MAX_WIDTH = 96;

/** A row's picture of `car`, which has `body_style` and `colour_hex`. */
export const VehicleThumbnail = ({ car }) => {
  const width = Math.min(useLayout().paneWidth * PANE_FRACTION, MAX_WIDTH);

  return (
    <VehicleBackdrop style={{ width }}>
      <VehicleImage bodyStyle={car.body_style} colourHex={car.colour_hex} />
    </VehicleBackdrop>
  );
};
