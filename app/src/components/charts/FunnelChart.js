import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { CHART_COLOURS } from '../../constants/chartColours';
import { useColours } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Row } from '../layout/Row';
import { ChartFigure } from './ChartFigure';

const STAGE_HEIGHT = 32;
const CORNER_RADIUS = 6;
const MIN_STAGE_PERCENTAGE = 1;

/** Centred bars that narrow from the first of `points`, which are as in BarChart. */
export const FunnelChart = ({ title, points }) => {
  const { accent } = useColours();

  return (
    <ChartFigure title={title} points={points} gap="xs">
      {points.map(({ key, label, value, valueLabel, shareLabel }, index) => {
        const percentage = Math.max((value / points[0].value) * 100, MIN_STAGE_PERCENTAGE);
        return (
          <Row key={key} gap="sm">
            <AppText numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
              {label}
            </AppText>
            <View style={styles.stage}>
              <Svg width="100%" height={STAGE_HEIGHT}>
                <Rect
                  x={`${(100 - percentage) / 2}%`}
                  width={`${percentage}%`}
                  height={STAGE_HEIGHT}
                  rx={CORNER_RADIUS}
                  fill={index === points.length - 1 ? accent : CHART_COLOURS.bar}
                />
              </Svg>
            </View>
            <View style={styles.values}>
              <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
                {valueLabel}
              </AppText>
              <AppText variant="caption" colour="secondary">
                {shareLabel}
              </AppText>
            </View>
          </Row>
        );
      })}
    </ChartFigure>
  );
};

const styles = StyleSheet.create({
  label: { flex: 3 },
  stage: { flex: 5 },
  values: { flex: 2, alignItems: 'flex-end' },
});
