import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';

/** One of a record's main actions, for a Row in a screen's hero. */
export const ActionTile = ({ icon, label, onPress }) => (
  <Card
    isPadded={false}
    onPress={() => onPress()}
    style={[styles.tile, label.includes(' ') && styles.wrappable]}
  >
    <AppIcon icon={icon} size="large" colour="accentText" />
    <AppText variant="captionStrong" align="center" numberOfLines={2}>
      {label}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 58,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  // Only a label of several words can wrap without being split mid-word.
  wrappable: { flexShrink: 1 },
});
