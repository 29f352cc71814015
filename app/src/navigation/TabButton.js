import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppIcon } from '../components/common/AppIcon';
import { AppText } from '../components/common/AppText';
import { Touchable } from '../components/common/Touchable';
import { MOTION_DURATION_MS, RADIUS } from '../constants/theme';
import { useColours } from '../contexts/ThemeContext';

const CIRCLE_SIZE = 40;

export const TabButton = ({ icon, label, isSelected, onPress, style }) => {
  const { accent } = useColours();
  const circleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isSelected ? 1 : 0, { duration: MOTION_DURATION_MS }) }],
  }));

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View style={styles.icon}>
        <Animated.View style={[styles.circle, { backgroundColor: accent }, circleStyle]} />
        <AppIcon icon={icon} size="large" colour={isSelected ? 'onAccent' : 'secondary'} />
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        colour={isSelected ? 'text' : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 2 },
  icon: { width: CIRCLE_SIZE, height: CIRCLE_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', inset: 0, borderRadius: RADIUS.full },
});
