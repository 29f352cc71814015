import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout/Row';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useColours } from '../../../contexts/ThemeContext';

export const ColourDots = ({ colours }) => {
  const { border } = useColours();
  return (
    <Row
      accessible
      role="img"
      aria-label={colours.map((colour) => colour.name).join(', ')}
      gap="xs"
      style={styles.dots}
    >
      {colours.map((colour) => (
        <View
          key={colour.id}
          style={[styles.dot, { backgroundColor: colour.colour_hex, borderColor: border }]}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  dots: { flexWrap: 'wrap', paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
  dot: { width: SPACING.xl, height: SPACING.xl, borderWidth: 1, borderRadius: RADIUS.full },
});
