import { useWindowDimensions } from 'react-native';
import { AppText } from '../common/AppText';

// Largest first, with the window width that each character needs when a button shares its row.
const TEXT_SIZES = [
  { variant: 'figure', widthPerCharacter: 36 },
  { variant: 'section', widthPerCharacter: 27 },
  { variant: 'row', widthPerCharacter: 0 },
];

/** An amount beside a button in a pinned bar. It is smaller when it is long for the window. */
export const BarAmount = ({ children }) => {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width / (children.length * fontScale);
  const { variant } = TEXT_SIZES.find((size) => size.widthPerCharacter <= availableWidth);
  return <AppText variant={variant}>{children}</AppText>;
};
