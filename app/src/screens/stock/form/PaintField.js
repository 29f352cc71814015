import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { COLOURS, RADIUS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useColours } from '../../../contexts/ThemeContext';
import { joinDetails } from '../../../utils/joinDetails';
import { getColourName, PAINT_COLOURS } from '../paintColours';

/** Pressing the selected colour clears it. */
export const PaintField = ({ control }) => {
  const { t } = useTranslation();
  const { accent, border } = useColours();
  const { haptics } = useServices();
  const { value, onChange } = useController({ control, name: 'colour_hex' }).field;
  const label = t('stock.fields.colour_hex');

  const handlePress = (colourHex) => {
    haptics.signalSelection();
    onChange(colourHex === value ? null : colourHex);
  };

  return (
    <FieldFrame label={joinDetails(label, getColourName(value))}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {Object.values(PAINT_COLOURS).map((colourHex) => (
          <Touchable
            key={colourHex}
            role="radio"
            aria-checked={colourHex === value}
            aria-label={getColourName(colourHex)}
            style={[styles.ring, colourHex === value && { borderColor: accent }]}
            onPress={() => handlePress(colourHex)}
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
