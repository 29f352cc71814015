import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { COLOURS, GRADIENTS, RADIUS, SPACING } from '../../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const WATERMARK_SIZE = 64;

/** A headline figure on a gradient. `gradient` is a key of GRADIENTS. Put tiles in a Row. */
export const StatTile = ({ label, value, icon, gradient, onPress }) => (
  <Touchable aria-label={`${label} ${value}`} onPress={onPress} style={styles.target}>
    <LinearGradient colors={GRADIENTS[gradient]} start={[0, 0]} end={[1, 1]} style={styles.tile}>
      <View style={styles.watermark}>
        <AppIcon icon={icon} size={WATERMARK_SIZE} colour={COLOURS.white} />
      </View>
      <AppText variant="label" colour={COLOURS.white} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <AppText variant="title" colour={COLOURS.white} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </LinearGradient>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { flex: 1 },
  tile: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.card, overflow: 'hidden' },
  watermark: { position: 'absolute', right: -SPACING.sm, bottom: -SPACING.sm, opacity: 0.22 },
});
