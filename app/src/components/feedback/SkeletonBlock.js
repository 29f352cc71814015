import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';

/** One grey shape of a loading skeleton. `radius` is a key of RADIUS. */
export const SkeletonBlock = ({ width = '100%', height = 12, radius = 'small' }) => (
  <View
    style={{ width, height, borderRadius: RADIUS[radius], backgroundColor: useColours().control }}
  />
);
