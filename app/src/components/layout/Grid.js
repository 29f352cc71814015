import floor from 'lodash/floor';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

const CELL_PADDING = SPACING.md / 2;

/** A short, fixed set of cards in `columnCount` equal columns. Long lists use PagedList. */
export const Grid = ({ columnCount, children }) => (
  <View style={styles.grid}>
    {Children.toArray(children).map((child) => (
      // Rounding down keeps a row's total under 100%, so its last cell never wraps.
      <View key={child.key} style={[styles.cell, { width: `${floor(100 / columnCount, 2)}%` }]}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
