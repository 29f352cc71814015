import { StyleSheet } from 'react-native';
import { COLOURS, SPACING } from '../../constants/theme';
import { Column } from './Column';

/** The charcoal area between a screen's header and its sheet. */
export const ScreenHero = ({ children }) =>
  children ? <Column style={styles.hero}>{children}</Column> : null;

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: COLOURS.charcoal,
  },
});
