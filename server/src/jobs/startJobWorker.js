import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { Logger, parseCronItems, run as runWorker } from 'graphile-worker';
import { enqueueJob } from './enqueueJob.js';
import { buildTaskList, loadJobs } from './loadJobs.js';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 2000;
const BACKFILL_PERIOD_MS = hoursToMilliseconds(24);
const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' };

// By default graphile-worker does not await the query that records a job's result, so losing the
// database during a job ends the process with an unhandled rejection. With batching it stops only
// its runner, which startJobWorker replaces.
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

// Backfill runs a nightly job that was due while no server was up.
const toCronItem = ({ taskName, schedule, runsAtStartup }) => ({
  task: taskName,
  match: schedule,
  options: { backfillPeriod: runsAtStartup ? 0 : BACKFILL_PERIOD_MS },
});

async function startRunner(dependencies) {
  const { config, database, logger } = dependencies;
  const jobs = await loadJobs();
  for (const { taskName } of jobs.filter((job) => job.runsAtStartup)) {
    await enqueueJob(database, { taskName });
  }

  return runWorker({
    connectionString: config.databaseUrl,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    preset: BATCHING_PRESET,
    logger: new Logger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message)),
    taskList: buildTaskList(jobs, dependencies),
    parsedCronItems: parseCronItems(jobs.filter((job) => job.schedule).map(toCronItem)),
  });
}

/**
 * Runs jobs until the returned `stop()` is called, through any outage of the database.
 * `dependencies` is `{ config, database, emailSender, smsSender, logger }`.
 */
export async function startJobWorker(dependencies) {
  let runner = null;
  let isStopped = false;

  function scheduleRestart(error) {
    runner = null;
    if (isStopped) return;
    dependencies.logger.warn({ err: error }, `Job worker restarts in ${RESTART_DELAY_MS} ms`);
    setTimeout(() => startSupervisedRunner().catch(scheduleRestart), RESTART_DELAY_MS);
  }

  async function startSupervisedRunner() {
    if (isStopped) return;
    runner = await startRunner(dependencies);
    runner.promise.then(scheduleRestart, scheduleRestart);
  }

  await startSupervisedRunner();
  return {
    async stop() {
      isStopped = true;
      await runner?.stop();
    },
  };
}
