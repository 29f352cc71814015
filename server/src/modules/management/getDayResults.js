import { TARGET_METRICS } from '@showlane/domain/management/meetingSchemas';
import { getUserTargets, sumTargets } from '@showlane/domain/management/targets';
import { getMetricTable } from '../reports/getMetricTable.js';
import { findMeeting } from './meetingQueries.js';

/** Returns a dealer's figures on `date`. `totals` and each row carry the `targets` set that day. */
export async function getDayResults(transaction, dealerId, date) {
  const meeting = await findMeeting(transaction, dealerId, date);
  const table = await getMetricTable(transaction, {
    filters: { org_id: dealerId },
    period: { from: date, to: date },
    level: 'user',
    metrics: TARGET_METRICS,
  });
  const rows = table.rows.map((row) => ({
    ...row,
    targets: getUserTargets(meeting?.targets ?? [], row.id),
  }));
  const totals = { ...table.totals, targets: sumTargets(rows.map((row) => row.targets)) };
  return { date, totals, rows };
}
