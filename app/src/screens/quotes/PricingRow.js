import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { VehicleThumbnail } from '../../components/vehicles/VehicleThumbnail';
import { useFormatters } from '../../hooks/useFormatters';

/** A ListRow with a car's picture, title and total, and a line of `detail`. */
export const PricingRow = ({ pricing, detail, detailColour = 'secondary', ...rowProps }) => {
  const { formatMoney } = useFormatters();
  return (
    <ListRow title={pricing.title} leading={<VehicleThumbnail car={pricing} />} {...rowProps}>
      <AppText variant="caption" colour={detailColour}>
        {detail}
      </AppText>
      <AppText variant="row">{formatMoney(pricing.total)}</AppText>
    </ListRow>
  );
};
