import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { HorizontalScroll } from '../layout/HorizontalScroll';
import { ChipGroup } from './ChipGroup';

/** One scrolling row of filters. Each of `options` is `{ value, label, count }`; `count` is optional. */
export const FilterPills = ({ options, ...groupProps }) => {
  const { formatNumber } = useFormatters();
  const countedOptions = options.map(({ count, ...option }) => ({
    ...option,
    label: count === undefined ? option.label : `${option.label} ${formatNumber(count)}`,
  }));

  return (
    <HorizontalScroll>
      <ChipGroup options={countedOptions} style={styles.group} {...groupProps} />
    </HorizontalScroll>
  );
};

const styles = StyleSheet.create({
  group: { flexWrap: 'nowrap' },
});
