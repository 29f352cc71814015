import { useNavigation, useRoute } from '@react-navigation/native';
import findLast from 'lodash/findLast';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import { useReport } from '../../hooks/useReports';

// The path is passed along so that the breadcrumb shows while the report is still running.
const buildRouteParams = (path) => ({
  path,
  orgId: findLast(path, ({ level }) => level !== 'user').id,
  userId: path.find(({ level }) => level === 'user')?.id,
});

/**
 * Runs a report for the route's `orgId` and `userId`, and navigates between its levels. Each step
 * down is a screen of its own, so Back goes up one level. `pushCount` counts those steps.
 */
export function useDrillDown(reportType) {
  const navigation = useNavigation();
  const { name: routeName, params = {} } = useRoute();
  const { organisation } = useCurrentUser();
  const { period } = useReportPeriod();
  const { orgId, userId, pushCount = 0 } = params;
  const query = useReport(reportType, { org_id: orgId, user_id: userId, ...period });
  const path = query.data?.path ?? params.path ?? [organisation];

  function openChild({ id, name, level = query.data.row_level }) {
    navigation.push(routeName, {
      ...buildRouteParams([...path, { id, name, level }]),
      pushCount: pushCount + 1,
    });
  }

  function openAncestor(pathIndex) {
    const stepCount = path.length - 1 - pathIndex;
    if (stepCount <= pushCount) navigation.pop(stepCount);
    else navigation.setParams({ ...buildRouteParams(path.slice(0, pathIndex + 1)), pushCount: 0 });
  }

  const openRelatedReport = (name) => navigation.push(name, buildRouteParams(path));

  return { query, period, path, openChild, openAncestor, openRelatedReport };
}
