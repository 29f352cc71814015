import closeWithGrace from 'close-with-grace';
import { buildServer } from './buildServer.js';
import { ConfigError } from './config.js';
import { createDatabase } from './database/createDatabase.js';
import { startJobWorker } from './jobs/startJobWorker.js';

// Under the 30 seconds after which common process managers send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Starts the API and the job worker. On SIGINT or SIGTERM, both finish their work and stop. */
export async function startService({ config, emailSender, smsSender }) {
  const database = createDatabase(config);
  const dependencies = { config, database, emailSender, smsSender };
  const server = await buildServer(dependencies);
  await server.listen({ host: config.host, port: config.port }).catch((error) => {
    if (!error.syscall) throw error;
    throw new ConfigError(
      `Cannot listen on HOST ${config.host} and PORT ${config.port} (${error.code}).`,
    );
  });
  const jobWorker = await startJobWorker({ ...dependencies, logger: server.log });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err: error }) => {
    if (error) server.log.error(error, 'Stopping after an uncaught error');
    server.log.info('Service stopping');
    await server.close();
    await jobWorker.stop();
    await database.destroy();
  });

  if (!emailSender) server.log.warn('SMTP_URL is not set: invitations and other e-mail are off');
  server.log.info('Service ready');
}
