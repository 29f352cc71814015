import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_WIDTH } from '../../constants/layout';
import { SPACING } from '../../constants/theme';
import { Column } from './Column';

/** Gutters and spacing for a sheet's content. `isNarrow` centres it at a readable width. */
export const ScreenContent = ({ isNarrow = false, hasFooter = false, children }) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (hasFooter ? 0 : insets.bottom);
  return (
    <Column gap="lg" style={[styles.content, isNarrow && styles.narrow, { paddingBottom }]}>
      {children}
    </Column>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  narrow: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
});
