import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, SPACING } from '../../constants/theme';
import { useSelectionHandler } from '../../hooks/useSelectionHandler';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { VehicleImage } from './VehicleImage';

/** A pictured car that is one of several choices. `children` go under its `label`. */
export const VehicleTile = ({
  label,
  bodyStyle,
  colourHex,
  isSelected,
  isDisabled,
  onPress,
  style,
  children,
}) => {
  const handlePress = useSelectionHandler(onPress);

  return (
    <Card
      role="radio"
      isPadded={false}
      aria-checked={isSelected}
      disabled={isDisabled}
      isSelected={isSelected}
      onPress={handlePress}
      style={[styles.tile, style]}
    >
      <View style={isDisabled && styles.disabled}>
        <VehicleImage bodyStyle={bodyStyle} colourHex={colourHex} />
      </View>
      <AppText variant="captionStrong" align="center" numberOfLines={2}>
        {label}
      </AppText>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
  disabled: { opacity: DISABLED_OPACITY },
});
