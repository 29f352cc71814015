import { View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Children one under another. `gap` is a key of SPACING. */
export const Column = ({ gap = 'md', align, flex, style, ...viewProps }) => (
  <View style={[{ gap: SPACING[gap], alignItems: align, flex }, style]} {...viewProps} />
);
