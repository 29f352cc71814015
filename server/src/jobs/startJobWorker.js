import { Logger, parseCronItems, run as runWorker } from 'graphile-worker';
import { buildTaskList, loadJobs } from './loadJobs.js';

const JOB_CONCURRENCY = 3;
const BACKFILL_PERIOD_MS = 23 * 60 * 60 * 1000;
const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' };

// Backfill runs a nightly job that was due while no server was up.
const toCronItem = ({ taskName, schedule, runsAtStartup }) => ({
  task: taskName,
  match: schedule,
  options: { backfillPeriod: runsAtStartup ? 0 : BACKFILL_PERIOD_MS },
});

/** `dependencies` is `{ config, database, emailSender, smsSender, logger }`. */
export async function startJobWorker(dependencies) {
  const { config, logger } = dependencies;
  const jobs = await loadJobs();
  const worker = await runWorker({
    connectionString: config.databaseUrl,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message)),
    taskList: buildTaskList(jobs, dependencies),
    parsedCronItems: parseCronItems(jobs.filter((job) => job.schedule).map(toCronItem)),
  });

  for (const job of jobs.filter(({ runsAtStartup }) => runsAtStartup)) {
    await worker.addJob(job.taskName);
  }
  return worker;
}
