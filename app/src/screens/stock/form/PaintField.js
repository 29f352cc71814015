import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { COLOURS, RADIUS, SPACING } from '../../../constants/theme';
import { useColours } from '../../../contexts/ThemeContext';
import { joinDetails } from '../../../utils/joinDetails';
import { getColourName, PAINT_COLOURS } from '../paintColours';
import { useOptionalChoice } from './useOptionalChoice';

export const PaintField = ({ control }) => {
  const { t } = useTranslation();
  const { accent, border } = useColours();
  const { value, getOptionProps } = useOptionalChoice({ control, name: 'colour_hex' });
  const label = t('stock.fields.colour_hex');

  return (
    <FieldFrame label={joinDetails(label, getColourName(value))}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {Object.values(PAINT_COLOURS).map((colourHex) => (
          <Touchable
            key={colourHex}
            aria-label={getColourName(colourHex)}
            style={[styles.ring, colourHex === value && { borderColor: accent }]}
            {...getOptionProps(colourHex)}
          >
            <View style={[styles.swatch, { backgroundColor: colourHex, borderColor: border }]} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  ring: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: COLOURS.transparent,
    borderRadius: RADIUS.full,
  },
  swatch: { flex: 1, borderWidth: 1, borderRadius: RADIUS.full },
});
