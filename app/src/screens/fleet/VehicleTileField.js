import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { VehicleImage } from '../../components/vehicles/VehicleImage';
import { DISABLED_OPACITY, SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { joinDetails } from '../../utils/joinDetails';

const TILE_WIDTH = 124;

const VehicleTile = ({ option, isSelected, onPress }) => (
  <Card
    role="radio"
    aria-label={joinDetails(option.label, option.description, option.note)}
    aria-checked={isSelected}
    disabled={option.isDisabled}
    isSelected={isSelected}
    isPadded={false}
    onPress={onPress}
    style={styles.tile}
  >
    <View style={option.isDisabled && styles.disabled}>
      <VehicleImage bodyStyle={option.bodyStyle} colourHex={option.colourHex} />
    </View>
    <AppText variant="label" align="center" numberOfLines={1}>
      {option.label}
    </AppText>
    {Boolean(option.description) && (
      <AppText variant="caption" colour="secondary" align="center" numberOfLines={1}>
        {option.description}
      </AppText>
    )}
    {Boolean(option.note) && (
      <AppText variant="captionStrong" colour={option.noteColour} align="center">
        {option.note}
      </AppText>
    )}
  </Card>
);

/**
 * A form's choice among pictured cars. Each of `options` is `{ value, label, bodyStyle, colourHex }`,
 * and may have `description`, `note`, `noteColour` and `isDisabled`.
 */
export const VehicleTileField = ({ control, name, label, options, onChange }) => {
  const { haptics } = useServices();
  const { field, fieldState } = useController({ control, name });
  const { ref, value } = field;

  const handleSelect = (selectedValue) => {
    if (selectedValue === value) return;
    haptics.signalSelection();
    field.onChange(selectedValue);
    onChange?.(selectedValue);
  };

  return (
    <FieldFrame label={label} error={fieldState.error} focusRef={ref}>
      <HorizontalScroll role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <VehicleTile
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => handleSelect(option.value)}
          />
        ))}
      </HorizontalScroll>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH, marginVertical: SPACING.xs, padding: SPACING.sm },
  disabled: { opacity: DISABLED_OPACITY },
});
