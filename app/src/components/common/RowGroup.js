import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of ListRow or DetailRow children, with dividers between them. */
export const RowGroup = ({ children }) => (
  <Card isPadded={false} style={styles.card}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg },
});
