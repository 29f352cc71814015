import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SURFACE_COLOURS, TYPE } from '../../constants/theme';
import { SurfaceContext } from '../../contexts/ThemeContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { ScreenBody } from './ScreenBody';
import { ScreenContent } from './ScreenContent';
import { ScreenHero } from './ScreenHero';
import { ScreenShell } from './ScreenShell';

const OVERSCROLL_HEIGHT = 1000;
const SCROLL_EVENT_INTERVAL_MS = 50;

/**
 * A screen whose `hero` scrolls away with its content. `onRefresh` adds pull to refresh and
 * returns a promise. `footer` is an ActionBar. When the hero starts with a heading, `scrolledTitle`
 * takes over in the header once it is out of view. Other props go to ScreenShell.
 */
export const ScrollScreen = ({
  title,
  scrolledTitle,
  hero,
  footer,
  onRefresh,
  isNarrow,
  children,
  ...shellProps
}) => {
  const refreshControl = useRefreshControl(onRefresh);
  const [isScrolled, setIsScrolled] = useState(false);

  const handleScroll = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > TYPE.title.lineHeight);

  return (
    <ScreenShell title={title || (isScrolled && scrolledTitle)} {...shellProps}>
      <View style={[styles.viewport, !hero && styles.roundedViewport]}>
        <ScrollView
          refreshControl={refreshControl}
          onScroll={scrolledTitle ? handleScroll : undefined}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <ScreenHero>{hero}</ScreenHero>
          <ScreenBody>
            <ScreenContent isNarrow={isNarrow} hasFooter={Boolean(footer)}>
              {children}
            </ScreenContent>
          </ScreenBody>
          <View style={styles.overscroll} />
        </ScrollView>
      </View>
      <SurfaceContext value="light">{footer}</SurfaceContext>
    </ScreenShell>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  roundedViewport: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { flexGrow: 1 },
  // Continues the sheet under the content when iOS bounces. A shadow adds no scrollable height.
  overscroll: {
    height: 1,
    backgroundColor: SURFACE_COLOURS.light.background,
    boxShadow: `0 ${OVERSCROLL_HEIGHT}px 0 ${OVERSCROLL_HEIGHT}px ${SURFACE_COLOURS.light.background}`,
  },
});
