import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';

/** A row that scrolls through the screen's gutters to its edges. */
export const HorizontalScroll = (scrollViewProps) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroll}
    contentContainerStyle={styles.content}
    {...scrollViewProps}
  />
);

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
