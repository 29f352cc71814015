import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';

/** A column heading that sorts its table by `metric`. */
export const SortButton = ({ metric, label, sort, onToggle, align, style }) => {
  const { t } = useTranslation();
  const isSorted = sort.metric === metric;
  const description = t(`reports.sort.${isSorted ? sort.direction : 'none'}`, {
    name: t(`metrics.${metric}`),
  });

  return (
    <Touchable
      aria-label={description}
      onPress={() => onToggle(metric)}
      style={[styles.button, style]}
    >
      <AppText
        variant="captionStrong"
        colour={isSorted ? 'accentText' : 'secondary'}
        align={align}
        numberOfLines={label.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
      {isSorted && (
        <AppIcon
          icon={sort.direction === 'asc' ? ChevronUp : ChevronDown}
          size="small"
          colour="accentText"
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, alignItems: 'center' },
  label: { flexShrink: 1 },
});
