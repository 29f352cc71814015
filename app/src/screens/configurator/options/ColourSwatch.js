import { DEFAULT_PAINT, isLightPaint } from '@showlane/domain/catalogue/vehicleArtwork';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { Touchable } from '../../../components/common/Touchable';
import { COLOURS, DISABLED_OPACITY, RADIUS } from '../../../constants/theme';
import { useColours } from '../../../contexts/ThemeContext';
import { joinDetails } from '../../../utils/joinDetails';
import { useCatalogueText } from '../useCatalogueText';

const RING_SIZE = 48;
const MAX_TARGET_WIDTH = 58;

export const ColourSwatch = memo(function ColourSwatch({
  option,
  isSelected,
  conflictText,
  onToggle,
}) {
  const colours = useColours();
  const price = useCatalogueText().describeOptionPrice(option);
  const paint = option.colour_hex ?? DEFAULT_PAINT;
  const iconColour = isLightPaint(paint) ? COLOURS.charcoal : COLOURS.white;

  return (
    <Touchable
      role="radio"
      aria-label={joinDetails(option.name, price, conflictText)}
      aria-checked={isSelected}
      disabled={Boolean(conflictText)}
      onPress={() => onToggle(option)}
      style={[styles.target, conflictText && styles.disabled]}
    >
      <View style={[styles.ring, isSelected && { borderColor: colours.accent }]}>
        <View style={[styles.paint, { backgroundColor: paint, borderColor: colours.border }]}>
          {isSelected && <AppIcon icon={Check} colour={iconColour} />}
          {conflictText && <AppIcon icon={Ban} colour={iconColour} />}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { flexGrow: 1, maxWidth: MAX_TARGET_WIDTH },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.full,
    borderColor: COLOURS.transparent,
  },
  paint: {
    flex: 1,
    borderWidth: 1,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
