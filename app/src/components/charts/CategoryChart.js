import { scaleBand, scaleLinear } from 'd3-scale';
import { Fragment, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Svg, Text as SvgText } from 'react-native-svg';
import { SPACING, TYPE } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { ChartFigure } from './ChartFigure';

const HEIGHT = 140;
const LABEL_HEIGHT = 24;
const BASELINE = HEIGHT - LABEL_HEIGHT;
const LABEL_CHARACTER_WIDTH = 8.5;
const BAND_PADDING = 0.25;

const ChartLabel = ({ variant, colour, ...textProps }) => {
  const { fontFamily, fontSize } = TYPE[variant];
  return (
    <SvgText
      textAnchor="middle"
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={useColours()[colour]}
      {...textProps}
    />
  );
};

function plotPoints(points, width) {
  const xScale = scaleBand(
    points.map(({ key }) => key),
    [0, width],
  )
    .paddingInner(BAND_PADDING)
    .paddingOuter(BAND_PADDING / 2);
  const maxValue = Math.max(...points.map(({ value }) => value));
  const yScale = scaleLinear([0, maxValue || 1], [BASELINE, LABEL_HEIGHT]);

  return {
    baseline: BASELINE,
    bandWidth: xScale.bandwidth(),
    marks: points.map((point) => ({
      ...point,
      x: xScale(point.key) + xScale.bandwidth() / 2,
      y: yScale(point.value ?? 0),
    })),
  };
}

/**
 * The scales, labels and text alternative that ColumnChart and LineChart share. Each of `points`
 * is `{ key, label, value, valueLabel, markLabel }`: `markLabel` is drawn, and `valueLabel` read out.
 * When the labels do not fit, the chart scrolls from its end.
 */
export const CategoryChart = ({ title, points, renderPlot }) => {
  const scrollRef = useRef(null);
  const [availableWidth, setAvailableWidth] = useState(0);
  const labelLengths = points.flatMap(({ label, markLabel }) => [label.length, markLabel.length]);
  const minWidth = points.length * Math.max(...labelLengths) * LABEL_CHARACTER_WIDTH;
  const width = Math.max(availableWidth, minWidth);
  const plot = plotPoints(points, width);

  return (
    <ChartFigure
      title={title}
      points={points}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        persistentScrollbar
        bounces={false}
        onContentSizeChange={() => scrollRef.current.scrollToEnd({ animated: false })}
      >
        <Svg width={width} height={HEIGHT}>
          {renderPlot(plot)}
          {plot.marks.map(({ key, x, y, label, markLabel }) => (
            <Fragment key={key}>
              <ChartLabel variant="captionStrong" colour="text" x={x} y={y - SPACING.sm}>
                {markLabel}
              </ChartLabel>
              <ChartLabel variant="caption" colour="secondary" x={x} y={HEIGHT - SPACING.xs}>
                {label}
              </ChartLabel>
            </Fragment>
          ))}
        </Svg>
      </ScrollView>
    </ChartFigure>
  );
};
