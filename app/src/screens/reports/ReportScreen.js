import { RoundButton } from '../../components/common/RoundButton';
import { Screen } from '../../components/layout/Screen';
import { useMetricFormatters } from '../../hooks/useMetricFormatters';
import { Breadcrumb } from './Breadcrumb';
import { PeriodPicker } from './PeriodPicker';

/** A Screen whose header keeps a report's period and breadcrumb in view. */
export const ReportScreen = ({ drillDown, extraAction, ...screenProps }) => {
  const { formatPeriod } = useMetricFormatters();

  return (
    <Screen
      subtitle={formatPeriod(drillDown.period)}
      actions={
        <>
          {extraAction}
          <PeriodPicker renderTrigger={(buttonProps) => <RoundButton {...buttonProps} />} />
        </>
      }
      hero={<Breadcrumb path={drillDown.path} onSelect={drillDown.openAncestor} />}
      offlineBehaviour="blocked"
      {...screenProps}
    />
  );
};
