import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { Column } from './Column';

/** A list's SearchField above its FilterPills, or beside them where height is scarce. */
export const SearchAndFilters = ({ search, filters }) => {
  const { isShort, isWide } = useLayout();
  const isInline = isShort && isWide;
  return (
    <Column gap="sm" style={isInline && styles.inline}>
      <View style={isInline && styles.inlineSearch}>{search}</View>
      <View style={isInline && styles.inlineFilters}>{filters}</View>
    </Column>
  );
};

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  inlineSearch: { flex: 2 },
  inlineFilters: {
    flex: 3,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
    marginRight: -SPACING.lg,
  },
});
