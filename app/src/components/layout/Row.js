import { View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Children side by side. `gap` is a key of SPACING. */
export const Row = ({ gap = 'md', align = 'center', justify, style, ...viewProps }) => (
  <View
    style={[
      { flexDirection: 'row', gap: SPACING[gap], alignItems: align, justifyContent: justify },
      style,
    ]}
    {...viewProps}
  />
);
