import { StyleSheet, View } from 'react-native';
import { RADIUS, SURFACE_COLOURS } from '../../constants/theme';
import { SurfaceContext } from '../../contexts/ThemeContext';

/** The light sheet with rounded top corners. */
export const ScreenBody = ({ style, children }) => (
  <SurfaceContext value="light">
    <View style={[styles.body, style]}>{children}</View>
  </SurfaceContext>
);

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: SURFACE_COLOURS.light.background,
  },
});
