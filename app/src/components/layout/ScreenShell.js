import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLOURS, SPACING } from '../../constants/theme';
import { PaneContext } from '../../contexts/PaneContext';
import { SurfaceContext } from '../../contexts/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Column } from './Column';
import { ScreenHeader } from './ScreenHeader';

/**
 * The charcoal ground of every screen: safe areas, the header and the Offline banner. Most
 * screens use it through Screen, ScrollScreen or FormScreen. Other props go to ScreenHeader.
 */
export const ScreenShell = ({ offlineBehaviour, children, ...headerProps }) => {
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  const { isFramed } = useContext(PaneContext);
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: Math.max(insets.right, isFramed ? SPACING.md : 0),
  };

  return (
    <SurfaceContext value="dark">
      <View style={[styles.shell, safeArea]}>
        <Column gap="sm" style={[styles.header, isShort && styles.shortHeader]}>
          <ScreenHeader {...headerProps} />
          <OfflineBanner behaviour={offlineBehaviour} />
        </Column>
        {children}
      </View>
    </SurfaceContext>
  );
};

const styles = StyleSheet.create({
  shell: { flex: 1, backgroundColor: COLOURS.charcoal },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  shortHeader: { paddingVertical: SPACING.sm },
});
