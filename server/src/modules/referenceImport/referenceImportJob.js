import { IMPORT_TASK_NAME, runReferenceImport } from './referenceImportService.js';

export default {
  taskName: IMPORT_TASK_NAME,
  schedule: '0 2 * * *',

  /** `runId` is set for a run that an administrator queued, and absent for the nightly one. */
  async runTask({ config, database, logger }, { runId }) {
    const { referenceDataDirectory: directory, market } = config;
    if (!directory && !runId) return;

    const source = runId ? 'manual' : 'nightly';
    const run = await runReferenceImport(
      { database, logger },
      { directory, market, source, runId },
    );
    if (run.state === 'failed') {
      logger.warn(`Reference import ${run.id} failed with error_count ${run.error_count}`);
    }
  },
};
