import { getMetricUnit } from '@showlane/domain/reports/metrics';
import round from 'lodash/round.js';

const UNNAMED_PERSON = 'Former colleague';

const SUBJECT_HEADINGS = {
  region: ['Region'],
  dealer: ['Dealer'],
  user: ['Salesperson', 'Dealer'],
};

const METRIC_HEADINGS = {
  sales_count: 'Sales',
  new_sales_count: 'New-car sales',
  used_sales_count: 'Used-car sales',
  sales_amount: 'Revenue',
  registration_count: 'Registrations',
  new_registration_count: 'New-car registrations',
  used_registration_count: 'Used-car registrations',
  prospect_count: 'New prospects',
  activity_count: 'Activities',
  test_drive_count: 'Test drives',
  quote_count: 'Quotes',
  won_count: 'Won',
  lost_count: 'Lost sales',
  first_contact_minutes: 'Time to first contact (minutes)',
  follow_up_rate: 'Follow-ups on time (%)',
  next_step_rate: 'Next step planned (%)',
  test_drive_rate: 'Test-drive rate (%)',
  conversion_rate: 'Conversion (%)',
};

// Cells hold bare numbers, so that a spreadsheet can calculate with them.
function formatCell(metric, value) {
  const unit = getMetricUnit(metric);
  if (value === null || unit === 'amount') return value;
  return unit === 'rate' ? round(value * 100, 1) : round(value);
}

/** Lays out a custom report for sendCsv, with its total as the last row. */
export function buildReportCsv({ metrics, group_by: level }, { period, rows, totals }) {
  const buildRow = (row) => [
    row.name || UNNAMED_PERSON,
    ...(level === 'user' ? [row.org_name] : []),
    ...metrics.map((metric) => formatCell(metric, row[metric])),
  ];

  return {
    title: `report ${period.from} to ${period.to}`,
    headings: [...SUBJECT_HEADINGS[level], ...metrics.map((metric) => METRIC_HEADINGS[metric])],
    rows: [...rows, { name: 'Total', ...totals }].map(buildRow),
  };
}
