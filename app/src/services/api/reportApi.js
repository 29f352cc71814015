// A report may wait in the server's queue, and the user can cancel it at any time.
const REPORT_TIMEOUT_MS = 120_000;

/** `reportType` is "kpis", "headline", "team", "lost-sales" or "process-quality". */
export const fetchReport = (api, reportType, { params, signal }) =>
  api.get(`/reports/${reportType}`, { params, signal, timeout: REPORT_TIMEOUT_MS });

export const fetchCustomReport = (api, definition, signal) =>
  api.post('/reports/custom', definition, { signal, timeout: REPORT_TIMEOUT_MS });

export const fetchCustomReportCsv = (api, definition) =>
  api.post('/reports/custom.csv', definition, {
    responseType: 'arraybuffer',
    timeout: REPORT_TIMEOUT_MS,
  });

export const fetchReportFilterOptions = (api) => api.get('/reports/filter-options');

export const fetchSavedReports = (api, params) => api.get('/saved-reports', { params });

export const createSavedReport = (api, savedReport) => api.post('/saved-reports', savedReport);

export const deleteSavedReport = (api, id) => api.delete(`/saved-reports/${id}`);
