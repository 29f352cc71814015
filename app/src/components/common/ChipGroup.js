import xor from 'lodash/xor';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Chip } from './Chip';

/**
 * Chips for `options`, each `{ value, label, icon, isDisabled }`. `value` is the selected option's
 * value, or an array of values when `isMultiple`.
 */
export const ChipGroup = ({ label, options, value, onChange, isMultiple = false, style }) => (
  <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={[styles.group, style]}>
    {options.map((option) => (
      <Chip
        key={String(option.value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        label={option.label}
        icon={option.icon}
        isDisabled={option.isDisabled}
        isSelected={isMultiple ? value.includes(option.value) : option.value === value}
        onPress={() => onChange(isMultiple ? xor(value, [option.value]) : option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
