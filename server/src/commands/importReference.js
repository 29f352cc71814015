import path from 'node:path';
import { ConfigError, readConfig } from '../config.js';
import { assertDatabaseMigrated } from '../database/assertDatabaseMigrated.js';
import { createDatabase } from '../database/createDatabase.js';
import { formatImportRun } from '../modules/referenceImport/formatImportRun.js';
import { runReferenceImport } from '../modules/referenceImport/referenceImportService.js';
import { runCommand } from './runCommand.js';

function resolveDirectory(argument, config) {
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  if (argument) return path.resolve(process.env.INIT_CWD ?? '', argument);
  if (config.referenceDataDirectory) return config.referenceDataDirectory;
  throw new ConfigError(
    'Run npm run import:reference -- <directory>, or set REFERENCE_DATA_DIRECTORY.',
  );
}

await runCommand(async () => {
  const config = readConfig(process.env);
  const directory = resolveDirectory(process.argv[2], config);
  await assertDatabaseMigrated(config);

  const database = createDatabase(config);
  const run = await runReferenceImport(
    { database, logger: console },
    { directory, market: config.market, source: 'command' },
  ).finally(() => database.destroy());

  if (run.state === 'succeeded') {
    console.log(formatImportRun(run));
  } else {
    console.error(formatImportRun(run));
    process.exitCode = 1;
  }
});
