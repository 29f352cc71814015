import Slider from '@react-native-community/slider';
import { MAX_FUEL_LEVEL } from '@showlane/domain/fleet/bookingRules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { SPACING } from '../../../constants/theme';
import { useColours } from '../../../contexts/ThemeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { FuelGauge } from '../FuelGauge';

const GAUGE_WIDTH = 200;
const FUEL_STEP = 5;
const QUARTER_LEVELS = [25, 50, 75, MAX_FUEL_LEVEL];

/** A form's fuel level from 0 to 100%, set with a slider or by the quarter, and shown on a gauge. */
export const FuelField = ({ control, name, hint }) => {
  const { t } = useTranslation();
  const colours = useColours();
  const { formatPercent } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const label = t('fleet.fuel.label');

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} focusRef={ref}>
      <Card style={styles.card}>
        <FuelGauge level={value} width={GAUGE_WIDTH} />
        <AppText variant="figure">{formatPercent(value)}</AppText>
        <Slider
          accessibilityLabel={label}
          maximumValue={MAX_FUEL_LEVEL}
          step={FUEL_STEP}
          value={value}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={colours.text}
          maximumTrackTintColor={colours.border}
          thumbTintColor={colours.text}
          style={styles.slider}
        />
        <ChipGroup
          label={t('fleet.fuel.quarters')}
          options={QUARTER_LEVELS.map((level) => ({
            value: level,
            label: t(`fleet.fuel.levels.${level}`),
          }))}
          value={value}
          onChange={onChange}
        />
      </Card>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingBottom: SPACING.sm },
  slider: { alignSelf: 'stretch', height: TOUCH_TARGET_SIZE },
});
