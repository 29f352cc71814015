import { sumTargets } from '@showlane/domain/management/targets';
import { MetricTable } from './MetricTable';
import { TargetCell } from './TargetCell';

/** A MetricTable headed by the sum of `targets`, which has one entry for each person. */
export const TargetTable = ({ targets, children }) => {
  const totals = sumTargets(targets);
  return (
    <MetricTable
      align="center"
      renderTotalCell={(metric) => <TargetCell metric={metric} targets={totals} variant="figure" />}
    >
      {children}
    </MetricTable>
  );
};
