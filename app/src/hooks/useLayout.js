import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  RAIL_MIN_WINDOW_WIDTH,
  SHORT_MAX_WINDOW_HEIGHT,
  SPLIT_MIN_WINDOW_WIDTH,
  TWO_COLUMN_MIN_PANE_WIDTH,
} from '../constants/layout';
import { PaneContext } from '../contexts/PaneContext';

/** Layout follows the window's size, never the kind of device. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const paneWidth = width - useContext(PaneContext).reservedWidth;
  return {
    paneWidth,
    hasRail: width >= RAIL_MIN_WINDOW_WIDTH,
    isSplit: width >= SPLIT_MIN_WINDOW_WIDTH,
    isShort: height <= SHORT_MAX_WINDOW_HEIGHT,
    isWide: paneWidth >= TWO_COLUMN_MIN_PANE_WIDTH,
  };
}
