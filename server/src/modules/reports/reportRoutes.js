import { reportDefinitionSchema, reportQuerySchema } from '@showlane/domain/reports/reportSchemas';
import { sendCsv } from '../../http/csv.js';
import { buildReportCsv } from './buildReportCsv.js';
import { createReportRunner } from './createReportRunner.js';
import { getCustomReport, getFilterOptions } from './customReportService.js';
import { getLostSalesReport } from './getLostSalesReport.js';
import { getProcessQualityReport } from './getProcessQualityReport.js';
import { getTeamReport } from './getTeamReport.js';
import { getHeadlineKpis, KPI_DASHBOARD_PARTS } from './kpiService.js';
import { resolveReportScope } from './reportScope.js';

const config = { permission: 'readReports' };
const scopedOptions = { config, schema: { querystring: reportQuerySchema } };
const customOptions = { config, schema: { body: reportDefinitionSchema } };

export default async function registerReportRoutes(server, dependencies) {
  const runReport = createReportRunner(dependencies);

  const createScopedHandler = (getReport) => (request, reply) =>
    runReport(request, reply, async (transaction, user) =>
      getReport(transaction, await resolveReportScope(transaction, user, request.query)),
    );

  // The parts run side by side, as far as the concurrency limit allows.
  async function runKpiDashboard(request, reply) {
    const handlers = KPI_DASHBOARD_PARTS.map(createScopedHandler);
    const parts = await Promise.all(handlers.map((runPart) => runPart(request, reply)));
    return Object.assign({}, ...parts);
  }

  const runCustomReport = (request, reply) =>
    runReport(request, reply, (transaction, user) =>
      getCustomReport(transaction, user, request.body),
    );

  server.get('/reports/kpis', scopedOptions, runKpiDashboard);
  server.get('/reports/headline', scopedOptions, createScopedHandler(getHeadlineKpis));
  server.get('/reports/team', scopedOptions, createScopedHandler(getTeamReport));
  server.get('/reports/lost-sales', scopedOptions, createScopedHandler(getLostSalesReport));
  server.get(
    '/reports/process-quality',
    scopedOptions,
    createScopedHandler(getProcessQualityReport),
  );

  server.get('/reports/filter-options', { config }, (request) =>
    request.runUserTransaction(getFilterOptions),
  );

  server.post('/reports/custom', customOptions, runCustomReport);

  server.post('/reports/custom.csv', customOptions, async (request, reply) =>
    sendCsv(reply, buildReportCsv(request.body, await runCustomReport(request, reply))),
  );
}
