import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { SPACING } from '../../constants/theme';
import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

/** The ring that ticks a task off, for a ListRow's `leadingControl`. */
export const CompleteButton = ({ label, isDone = false, onPress }) => (
  <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
    <AppIcon
      icon={isDone ? CircleCheck : Circle}
      size={26}
      colour={isDone ? 'success' : 'secondary'}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginLeft: -SPACING.sm,
    marginRight: -SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
