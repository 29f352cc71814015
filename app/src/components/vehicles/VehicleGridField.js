import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { FieldFrame } from '../forms/FieldFrame';
import { Grid } from '../layout/Grid';
import { VehicleTile } from './VehicleTile';

const COLUMN_COUNTS = { narrow: 3, wide: 6 };

/**
 * A form's choice among pictured `options`, each `{ value, label, bodyStyle, colourHex }`. When
 * `isClearable`, pressing the selected one sets null. `onChange` is called after the value is set.
 */
export const VehicleGridField = ({ control, name, label, options, isClearable, onChange }) => {
  const { isWide } = useLayout();
  const { field, fieldState } = useController({ control, name });
  const { ref, value } = field;

  const handlePress = (pressedValue) => {
    if (pressedValue === value && !isClearable) return;
    const newValue = pressedValue === value ? null : pressedValue;
    field.onChange(newValue);
    onChange?.(newValue);
  };

  return (
    <FieldFrame label={label} error={fieldState.error} focusRef={ref}>
      <View role="radiogroup" aria-label={label}>
        <Grid columnCount={isWide ? COLUMN_COUNTS.wide : COLUMN_COUNTS.narrow}>
          {options.map(({ value: optionValue, ...tileProps }) => (
            <VehicleTile
              key={optionValue}
              isSelected={optionValue === value}
              onPress={() => handlePress(optionValue)}
              {...tileProps}
            />
          ))}
        </Grid>
      </View>
    </FieldFrame>
  );
};
