import { Screen } from '../../components/layout/Screen';
import { useMetricFormatters } from '../../hooks/useMetricFormatters';
import { Breadcrumb } from './Breadcrumb';
import { PeriodButton } from './PeriodButton';

/** A Screen whose header keeps a report's period and breadcrumb in view. */
export const ReportScreen = ({ drillDown, extraAction, ...screenProps }) => {
  const { formatPeriod } = useMetricFormatters();

  return (
    <Screen
      subtitle={formatPeriod(drillDown.period)}
      actions={
        <>
          {extraAction}
          <PeriodButton />
        </>
      }
      hero={<Breadcrumb path={drillDown.path} onSelect={drillDown.openAncestor} />}
      offlineBehaviour="blocked"
      {...screenProps}
    />
  );
};
