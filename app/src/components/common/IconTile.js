import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES } from '../../constants/theme';
import { AppIcon } from './AppIcon';

export const IconTile = ({ icon, tone = 'neutral', size = 40, isRound = false }) => (
  <View
    style={[
      styles.tile,
      isRound && styles.round,
      { width: size, height: size, backgroundColor: TONES[tone].fill },
    ]}
  >
    <AppIcon icon={icon} size={size / 2} colour={TONES[tone].text} />
  </View>
);

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.card, alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: RADIUS.full },
});
