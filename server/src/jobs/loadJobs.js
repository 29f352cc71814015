import { readdir } from 'node:fs/promises';

const MODULES_URL = new URL('../modules/', import.meta.url);

/**
 * Loads the default export of every `modules/<feature>/*Job.js`:
 * `{ taskName, schedule, runsAtStartup, runTask(dependencies, payload, helpers) }`.
 * `schedule` is an optional cron expression in UTC. `runsAtStartup` also runs it when a server starts.
 */
export async function loadJobs() {
  const filePaths = await readdir(MODULES_URL, { recursive: true });
  const jobModules = await Promise.all(
    filePaths
      .filter((filePath) => filePath.endsWith('Job.js'))
      .map((filePath) => import(new URL(filePath, MODULES_URL))),
  );
  return jobModules.map((jobModule) => jobModule.default);
}

export const buildTaskList = (jobs, dependencies) =>
  Object.fromEntries(
    jobs.map(({ taskName, runTask }) => [
      taskName,
      (payload, helpers) => runTask(dependencies, payload, helpers),
    ]),
  );
