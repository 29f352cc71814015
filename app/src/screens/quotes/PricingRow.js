import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { VehicleBackdrop } from '../../components/vehicles/VehicleBackdrop';
import { VehicleImage } from '../../components/vehicles/VehicleImage';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';

const THUMBNAIL_PANE_FRACTION = 0.23;
const MAX_THUMBNAIL_WIDTH = 96;

/** A ListRow with a car's picture, title and total, and a line of `detail`. */
export const PricingRow = ({ pricing, detail, detailColour = 'secondary', ...rowProps }) => {
  const { formatMoney } = useFormatters();
  const thumbnailWidth = Math.min(
    useLayout().paneWidth * THUMBNAIL_PANE_FRACTION,
    MAX_THUMBNAIL_WIDTH,
  );
  const thumbnail = (
    <VehicleBackdrop style={{ width: thumbnailWidth }}>
      <VehicleImage bodyStyle={pricing.body_style} colourHex={pricing.colour_hex} />
    </VehicleBackdrop>
  );

  return (
    <ListRow title={pricing.title} leading={thumbnail} {...rowProps}>
      <AppText variant="caption" colour={detailColour}>
        {detail}
      </AppText>
      <AppText variant="row">{formatMoney(pricing.total)}</AppText>
    </ListRow>
  );
};
