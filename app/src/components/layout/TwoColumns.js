import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { Column } from './Column';

/** `start` beside `end` in a wide pane and above it otherwise. Resizing remounts neither. */
export const TwoColumns = ({ start, end }) => {
  const { isWide } = useLayout();
  const flex = isWide ? 1 : undefined;
  return (
    <Column gap="lg" style={isWide && styles.sideBySide}>
      <Column gap="lg" flex={flex}>
        {start}
      </Column>
      <Column gap="lg" flex={flex}>
        {end}
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
});
