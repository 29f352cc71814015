import { useWindowDimensions } from 'react-native';
import { AppText } from '../common/AppText';

// The window width that a figure-sized character needs when a button shares its row.
const WINDOW_WIDTH_PER_CHARACTER = 36;

/** An amount beside a button in a pinned bar. It is smaller when it is long for the window. */
export const BarAmount = ({ children }) => {
  const { width, fontScale } = useWindowDimensions();
  const fitsAsFigure = children.length * WINDOW_WIDTH_PER_CHARACTER * fontScale <= width;
  return <AppText variant={fitsAsFigure ? 'figure' : 'section'}>{children}</AppText>;
};
