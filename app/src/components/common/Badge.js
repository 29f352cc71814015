import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TONES } from '../../constants/theme';
import { AppText } from './AppText';

export const Badge = ({ label, tone = 'neutral' }) => (
  <View style={[styles.badge, { backgroundColor: TONES[tone].fill }]}>
    <AppText variant="captionStrong" colour={TONES[tone].text} numberOfLines={1}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: RADIUS.full,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
