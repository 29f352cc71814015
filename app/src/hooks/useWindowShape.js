import { useWindowDimensions } from 'react-native';
import { useLayout } from './useLayout';

/** For full-window screens. A window `isLarge` when it is both wide and tall, as a tablet's is. */
export function useWindowShape() {
  const { width, height } = useWindowDimensions();
  const { hasRail, isShort } = useLayout();
  return { isLandscape: width > height, isLarge: hasRail && !isShort };
}
