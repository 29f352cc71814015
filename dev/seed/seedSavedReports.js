import { hasPermission } from '@showlane/domain/accounts/permissions';
import { PROCESS_METRICS, REGISTRATION_METRICS } from '@showlane/domain/reports/metricSets';
import { getPresetPeriod } from '@showlane/domain/reports/periods';
import { insertRows } from './insertRows.js';

const REPORTS = [
  {
    name: 'Monthly league table',
    metrics: ['sales_count', 'sales_amount', 'conversion_rate'],
    period_preset: 'last_month',
    filters: {},
  },
  {
    name: 'Web lead handling',
    metrics: PROCESS_METRICS,
    period_preset: 'last_6_months',
    filters: { source: 'web' },
  },
  {
    name: 'Registrations, new and used',
    metrics: REGISTRATION_METRICS,
    period_preset: 'last_12_months',
    filters: {},
  },
];

const buildSavedReports = (user, clock) =>
  REPORTS.map((report, index) => ({
    ...report,
    ...getPresetPeriod(report.period_preset, clock.getDate(0)),
    user_id: user.id,
    group_by: user.role === 'manager' ? 'user' : 'dealer',
    created_at: clock.getInstant(-index - 1, '09:00'),
  }));

export function seedSavedReports({ transaction, clock, users }) {
  const readers = users.filter((user) => hasPermission(user, 'readReports'));
  return insertRows(
    transaction,
    'saved_reports',
    readers.flatMap((user) => buildSavedReports(user, clock)),
  );
}
