import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useColours } from '../../../contexts/ThemeContext';

/** A value as a `fraction` of the largest one compared, which has the accent colour. */
export const ComparisonBar = ({ fraction }) => {
  const colours = useColours();
  const fill = {
    width: `${fraction * 100}%`,
    backgroundColor: fraction === 1 ? colours.accent : colours.border,
  };

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colours.control }]}>
      <View style={[styles.fill, fill]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { marginRight: SPACING.lg, marginBottom: SPACING.xs, borderRadius: RADIUS.full },
  fill: { height: SPACING.xs, borderRadius: RADIUS.full },
});
