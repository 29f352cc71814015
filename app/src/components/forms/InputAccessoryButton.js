import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { ICON_SIZES, SPACING } from '../../constants/theme';
import { AppIcon } from '../common/AppIcon';
import { Touchable } from '../common/Touchable';

/** An icon button at the end of a TextBox. */
export const InputAccessoryButton = ({ icon, label, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.button}>
    <AppIcon icon={icon} colour="secondary" />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { padding: (TOUCH_TARGET_SIZE - ICON_SIZES.medium) / 2, marginRight: -SPACING.md },
});
