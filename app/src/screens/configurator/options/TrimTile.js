import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { DISABLED_OPACITY, SPACING } from '../../../constants/theme';
import { joinDetails } from '../../../utils/joinDetails';
import { useCatalogueText } from '../useCatalogueText';

export const TrimTile = memo(function TrimTile({ option, isSelected, conflictText, onToggle }) {
  const price = useCatalogueText().describeOptionPrice(option);

  return (
    <Card
      role="radio"
      aria-label={joinDetails(option.name, price, conflictText)}
      aria-checked={isSelected}
      disabled={Boolean(conflictText)}
      isSelected={isSelected}
      onPress={() => onToggle(option)}
      style={[styles.tile, conflictText && styles.disabled]}
    >
      <AppText variant="row">{option.name}</AppText>
      <AppText variant="caption" colour="secondary">
        {price}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', padding: SPACING.md },
  disabled: { opacity: DISABLED_OPACITY },
});
