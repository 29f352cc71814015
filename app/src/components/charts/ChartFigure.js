import { Column } from '../layout/Column';

/** Gives a chart its text alternative: the title, then each point's `label` and `valueLabel`. */
export const ChartFigure = ({ title, points, ...columnProps }) => {
  const values = points.map(({ label, valueLabel }) => `${label} ${valueLabel}`).join(', ');
  return <Column accessible role="img" aria-label={`${title}: ${values}`} {...columnProps} />;
};
