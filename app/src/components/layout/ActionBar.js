import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { Row } from './Row';

/** The pinned bar of AppButtons at the foot of a screen. The main action goes last. */
export const ActionBar = ({ children }) => {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const barStyle = {
    paddingBottom: Math.max(insets.bottom, SPACING.md),
    backgroundColor: colours.card,
    borderColor: colours.divider,
  };

  return (
    <Row justify="flex-end" style={[styles.bar, barStyle]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={isWide ? styles.wideAction : styles.action}>
          {child}
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexWrap: 'wrap',
    borderTopWidth: 1,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
  wideAction: { minWidth: 170 },
});
