import { Rect } from 'react-native-svg';
import { CHART_COLOURS } from '../../constants/chartColours';
import { useColours } from '../../contexts/ThemeContext';
import { CategoryChart } from './CategoryChart';

const CORNER_RADIUS = 6;
const MIN_COLUMN_HEIGHT = 2;

/** A CategoryChart of columns, with the last one in the accent. */
export const ColumnChart = (chartProps) => {
  const { accent } = useColours();

  const renderColumns = ({ marks, bandWidth, baseline }) =>
    marks.map(({ key, x, y }, index) => {
      const height = Math.max(baseline - y, MIN_COLUMN_HEIGHT);
      return (
        <Rect
          key={key}
          x={x - bandWidth / 2}
          y={baseline - height}
          width={bandWidth}
          height={height}
          rx={CORNER_RADIUS}
          fill={index === marks.length - 1 ? accent : CHART_COLOURS.bar}
        />
      );
    });

  return <CategoryChart renderPlot={renderColumns} {...chartProps} />;
};
