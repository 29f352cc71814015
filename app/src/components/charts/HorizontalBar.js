import { Rect, Svg } from 'react-native-svg';
import { CHART_COLOURS } from '../../constants/chartColours';
import { useColours } from '../../contexts/ThemeContext';

const BAR_HEIGHT = 6;
const MARKER_HEIGHT = 14;
const MARKER_WIDTH = 2;
const MAX_MARKER_PERCENTAGE = 99;

/**
 * A decorative bar of `value` out of `maxValue`, with an optional tick at `markerValue`.
 * `colour` is as in AppText.
 */
export const HorizontalBar = ({
  value,
  maxValue,
  markerValue = null,
  colour = CHART_COLOURS.bar,
}) => {
  const colours = useColours();
  const toPercentage = (amount) => (maxValue > 0 ? (amount / maxValue) * 100 : 0);
  const barShape = { y: (MARKER_HEIGHT - BAR_HEIGHT) / 2, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

  return (
    <Svg aria-hidden width="100%" height={MARKER_HEIGHT}>
      <Rect {...barShape} width="100%" fill={colours.control} />
      <Rect {...barShape} width={`${toPercentage(value)}%`} fill={colours[colour] ?? colour} />
      {markerValue !== null && (
        <Rect
          x={`${Math.min(toPercentage(markerValue), MAX_MARKER_PERCENTAGE)}%`}
          width={MARKER_WIDTH}
          height={MARKER_HEIGHT}
          fill={colours.text}
        />
      )}
    </Svg>
  );
};
