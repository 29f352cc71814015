import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Row } from '../layout/Row';
import { ChartFigure } from './ChartFigure';
import { HorizontalBar } from './HorizontalBar';

const SHARE_COLUMN_WIDTH = 36;

/** Labelled horizontal bars. Each of `points` is `{ key, label, value, valueLabel, shareLabel }`. */
export const BarChart = ({ title, points }) => {
  const maxValue = Math.max(...points.map(({ value }) => value));

  return (
    <ChartFigure title={title} points={points} gap="sm">
      {points.map(({ key, label, value, valueLabel, shareLabel }) => (
        <View key={key}>
          <Row gap="sm">
            <AppText numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
            <AppText variant="label">{valueLabel}</AppText>
            {Boolean(shareLabel) && (
              <AppText variant="caption" colour="secondary" align="right" style={styles.share}>
                {shareLabel}
              </AppText>
            )}
          </Row>
          <HorizontalBar value={value} maxValue={maxValue} />
        </View>
      ))}
    </ChartFigure>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1 },
  share: { minWidth: SHARE_COLUMN_WIDTH },
});
