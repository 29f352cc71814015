import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { VehicleImage } from './VehicleImage';

const FRONT_WIDTH = 380;
const BACK_WIDTH = 240;

/** Decoration: a car of `bodyStyle` in the brand's colour, in front of two faded ones. */
export const VehicleLineup = ({ bodyStyle }) => (
  <View aria-hidden style={styles.lineup}>
    <View style={styles.backRow}>
      <VehicleImage bodyStyle="saloon" width={BACK_WIDTH} />
      <VehicleImage bodyStyle="estate" width={BACK_WIDTH} />
    </View>
    <View>
      <VehicleImage bodyStyle={bodyStyle} colourHex={useColours().accent} width={FRONT_WIDTH} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  lineup: { alignItems: 'center', marginBottom: SPACING.lg },
  backRow: { flexDirection: 'row', gap: SPACING.xl, marginBottom: -84, opacity: 0.3 },
});
