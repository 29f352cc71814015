import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Row } from '../../components/layout/Row';
import { VehicleThumbnail } from '../../components/vehicles/VehicleThumbnail';

/** A small picture of `car`, which has `body_style` and `colour_hex`, beside its description. */
export const CarSummary = ({ car, title, caption, price, trailing }) => (
  <Row>
    <VehicleThumbnail car={car} />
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
  text: { flex: 1 },
});
