import { View } from 'react-native';
import { ICON_SIZES } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';

/** A decorative lucide icon. `size` is a key of ICON_SIZES or a number; `colour` is as in AppText. */
export const AppIcon = ({ icon: Icon, size = 'medium', colour = 'text' }) => {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Icon size={ICON_SIZES[size] ?? size} color={colours[colour] ?? colour} />
    </View>
  );
};
