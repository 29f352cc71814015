import { area, line } from 'd3-shape';
import { Circle, Path } from 'react-native-svg';
import { CHART_COLOURS } from '../../constants/chartColours';
import { useColours } from '../../contexts/ThemeContext';
import { CategoryChart } from './CategoryChart';

const DOT_RADIUS = 4;

const getX = (mark) => mark.x;
const getY = (mark) => mark.y;
const hasValue = (mark) => mark.value !== null;

/** A CategoryChart with one line, which has a gap wherever a value is null. */
export const LineChart = (chartProps) => {
  const { accent } = useColours();

  const renderLine = ({ marks, baseline }) => {
    const buildAreaPath = area(getX, baseline, getY).defined(hasValue);
    const buildLinePath = line(getX, getY).defined(hasValue);
    return (
      <>
        <Path d={buildAreaPath(marks) ?? ''} fill={CHART_COLOURS.area} />
        <Path
          d={buildLinePath(marks) ?? ''}
          fill="none"
          stroke={CHART_COLOURS.line}
          strokeWidth={2}
        />
        {marks.filter(hasValue).map((mark) => (
          <Circle
            key={mark.key}
            cx={mark.x}
            cy={mark.y}
            r={DOT_RADIUS}
            fill={mark === marks.at(-1) ? accent : CHART_COLOURS.line}
          />
        ))}
      </>
    );
  };

  return <CategoryChart renderPlot={renderLine} {...chartProps} />;
};
