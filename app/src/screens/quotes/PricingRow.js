import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { VehicleBackdrop } from '../../components/vehicles/VehicleBackdrop';
import { VehicleImage } from '../../components/vehicles/VehicleImage';
import { useFormatters } from '../../hooks/useFormatters';

/** A ListRow with a car's picture, title and total, and a line of `detail`. */
export const PricingRow = ({ pricing, detail, detailColour = 'secondary', ...rowProps }) => {
  const { formatMoney } = useFormatters();
  const thumbnail = (
    <VehicleBackdrop style={styles.thumbnail}>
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

const styles = StyleSheet.create({
  thumbnail: { width: '32%', maxWidth: 112 },
});
