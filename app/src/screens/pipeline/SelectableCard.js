import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/layout/Column';
import { SPACING } from '../../constants/theme';
import { useSelectionHandler } from '../../hooks/useSelectionHandler';

const MARK_ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

/** A card that is one of several choices (`role` "radio") or a toggle (`role` "checkbox"). */
export const SelectableCard = ({ role = 'radio', isSelected, onPress, children }) => {
  const handlePress = useSelectionHandler(onPress);

  return (
    <Card
      role={role}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={handlePress}
      style={styles.card}
    >
      <Column flex={1}>{children}</Column>
      <AppIcon
        icon={MARK_ICONS[role][isSelected ? 'selected' : 'unselected']}
        size="large"
        colour={isSelected ? 'accentText' : 'secondary'}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
