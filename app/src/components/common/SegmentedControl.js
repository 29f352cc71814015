import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Switches between two or three views. Each of `options` is `{ value, label }`. */
export const SegmentedControl = ({ options, value, onChange }) => {
  const colours = useColours();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colours.control }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colours.accent }]}>
              <AppText variant="label" colour={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.card },
  target: { flex: 1, padding: SPACING.xs },
  segment: {
    minHeight: 36,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
