import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useColours } from '../../../contexts/ThemeContext';
import { joinDetails } from '../../../utils/joinDetails';
import { useCatalogueText } from '../useCatalogueText';
import { SwapButton } from './SwapButton';

const CHECKBOX_SIZE = 24;

const CheckboxMark = ({ isSelected }) => {
  const { accent, secondary } = useColours();
  const boxColours = isSelected
    ? { backgroundColor: accent, borderColor: accent }
    : { borderColor: secondary };
  return (
    <View style={[styles.checkbox, boxColours]}>
      {isSelected && <AppIcon icon={Check} colour="onAccent" />}
    </View>
  );
};

export const ExtraRow = memo(function ExtraRow({
  option,
  isSelected,
  conflictText,
  onToggle,
  onSwap,
}) {
  const { card, divider } = useColours();
  const price = useCatalogueText().describeOptionPrice(option);
  const isDisabled = Boolean(conflictText);
  const detail = isDisabled ? conflictText : option.description;
  const rowColours = isDisabled
    ? { borderColor: divider }
    : { borderColor: card, backgroundColor: card };

  return (
    <View style={[styles.row, rowColours]}>
      <Touchable
        role="checkbox"
        aria-label={joinDetails(option.name, price, detail)}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onToggle(option)}
        style={styles.toggle}
      >
        {isDisabled ? (
          <AppIcon icon={Ban} size={CHECKBOX_SIZE} colour="secondary" />
        ) : (
          <CheckboxMark isSelected={isSelected} />
        )}
        <View style={styles.text}>
          <AppText variant="label" colour={isDisabled ? 'secondary' : 'text'}>
            {joinDetails(option.name, isDisabled && price)}
          </AppText>
          {detail && (
            <AppText variant="caption" colour="secondary">
              {detail}
            </AppText>
          )}
        </View>
        {!isDisabled && <AppText colour={isSelected ? 'text' : 'secondary'}>{price}</AppText>}
      </Touchable>
      {isDisabled && <SwapButton option={option} onSwap={onSwap} style={styles.swap} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.card },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  swap: { paddingRight: SPACING.md },
});
