import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';

/** Aligns the team table's columns. `name` is beside them in a wide pane and above them otherwise. */
export const TeamColumns = ({ name, children }) => {
  const { isWide } = useLayout();

  return (
    <View style={isWide && styles.sideBySide}>
      <View style={[styles.name, isWide && styles.wideName]}>{name}</View>
      <View style={[styles.figures, isWide && styles.wideFigures]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  name: { paddingHorizontal: SPACING.lg },
  wideName: { width: '38%' },
  figures: { flexDirection: 'row' },
  wideFigures: { flex: 1 },
});
