import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Row } from '../../components/layout/Row';
import { VehicleBackdrop } from '../../components/vehicles/VehicleBackdrop';
import { VehicleImage } from '../../components/vehicles/VehicleImage';

const THUMBNAIL_WIDTH = 104;

/** A small picture of `car`, which has `body_style` and `colour_hex`, beside its description. */
export const CarSummary = ({ car, title, caption, price, trailing }) => (
  <Row>
    <VehicleBackdrop style={styles.thumbnail}>
      <VehicleImage bodyStyle={car.body_style} colourHex={car.colour_hex} />
    </VehicleBackdrop>
    <View style={styles.text}>
      <AppText variant="row" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" colour="secondary" numberOfLines={2}>
        {caption}
      </AppText>
      <AppText variant="row">{price}</AppText>
    </View>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_WIDTH, maxWidth: '32%' },
  text: { flex: 1 },
});
