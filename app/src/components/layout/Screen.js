import { StyleSheet } from 'react-native';
import { ScreenBody } from './ScreenBody';
import { ScreenHero } from './ScreenHero';
import { ScreenShell } from './ScreenShell';

/**
 * A screen whose `hero` (search, pills) stays fixed above the sheet. Its children do their own
 * scrolling, as a PagedList does. `footer` is an ActionBar. Other props go to ScreenShell.
 */
export const Screen = ({ hero, footer, children, ...shellProps }) => (
  <ScreenShell {...shellProps}>
    <ScreenHero>{hero}</ScreenHero>
    <ScreenBody style={styles.body}>
      {children}
      {footer}
    </ScreenBody>
  </ScreenShell>
);

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
});
