import { Logger, runOnce } from 'graphile-worker';
import noop from 'lodash/noop.js';
import {
  buildTemporaryDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabase,
} from '../../../dev/database/databaseAdministration.js';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environment.js';
import { createFakeSmsSender } from '../../../dev/fakes/createFakeSmsSender.js';
import { startSmtpServer } from '../../../dev/fakes/startSmtpServer.js';
import { buildServer } from '../../src/buildServer.js';
import { readConfig } from '../../src/config.js';
import { createDatabase } from '../../src/database/createDatabase.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { buildTaskList, loadJobs } from '../../src/jobs/loadJobs.js';
import { createEmailSender } from '../../src/senders/createEmailSender.js';

/**
 * Builds the real server on a new database, with a local SMTP server and the fake SmsSender.
 * `environment` overrides configuration variables.
 */
export async function createTestContext(environment = {}) {
  const smtpServer = await startSmtpServer();
  const config = readConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: buildTemporaryDatabaseUrl('test'),
    DATABASE_POOL_SIZE: '4',
    SMTP_URL: smtpServer.url,
    LOG_LEVEL: 'error',
    ...environment,
  });
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const dependencies = {
    config,
    database: createDatabase(config),
    emailSender: createEmailSender(config),
    smsSender: createFakeSmsSender(),
  };
  const server = await buildServer(dependencies);
  const taskList = buildTaskList(await loadJobs(), { ...dependencies, logger: server.log });

  return {
    ...dependencies,
    server,
    smtpServer,
    runQueuedJobs: () =>
      runOnce({
        connectionString: config.databaseUrl,
        taskList,
        noHandleSignals: true,
        logger: new Logger(() => noop),
      }),
    async close() {
      await server.close();
      dependencies.emailSender?.close();
      await smtpServer.close();
      await dependencies.database.destroy();
      await dropDatabase(config.databaseUrl);
    },
  };
}
