import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { SPACING } from '../../constants/theme';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.5;
const REPEAT_FOREVER = -1;

/** Pulses its SkeletonBlock descendants and announces that content is loading. */
export const Skeleton = ({ children }) => {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    const fade = withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
});
