import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';

const BAR_HEIGHT = 6;

/** A bar that `parts`, each `{ count, colour }`, fill in proportion to `totalCount`. */
export const ProportionBar = ({ parts, totalCount }) => {
  const colours = useColours();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colours.control }]}>
      {parts.map(({ count, colour }) => (
        <View key={colour} style={{ flex: count, backgroundColor: colours[colour] }} />
      ))}
      <View style={{ flex: totalCount - sumBy(parts, 'count') }} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: BAR_HEIGHT,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
});
