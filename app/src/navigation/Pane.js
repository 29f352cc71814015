import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaneContext } from '../contexts/PaneContext';
import { useLayout } from '../hooks/useLayout';

/** Tells a screen about its part of the window, and drops the insets of edges it does not touch. */
export const Pane = ({
  reservedWidth,
  isBesideList = false,
  isAboveTabBar = false,
  isAtRightEdge = true,
  children,
}) => {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { hasRail } = useLayout();

  const pane = useMemo(
    () => ({ reservedWidth, isBesideList, isFramed: hasRail && isAtRightEdge }),
    [reservedWidth, isBesideList, hasRail, isAtRightEdge],
  );
  const insets = useMemo(
    () => ({
      top,
      right: isAtRightEdge ? right : 0,
      bottom: isAboveTabBar ? 0 : bottom,
      left: hasRail ? 0 : left,
    }),
    [top, right, bottom, left, isAtRightEdge, isAboveTabBar, hasRail],
  );

  return (
    <PaneContext value={pane}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </PaneContext>
  );
};
