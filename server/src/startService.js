import closeWithGrace from 'close-with-grace';
import { buildServer } from './buildServer.js';
import { createDatabase } from './database/createDatabase.js';
import { startJobWorker } from './jobs/startJobWorker.js';

/** Starts the API and the job worker, and stops both on SIGINT or SIGTERM. */
export async function startService({ config, emailSender, smsSender }) {
  const database = createDatabase(config);
  const dependencies = { config, database, emailSender, smsSender };
  const server = await buildServer(dependencies);
  const jobWorker = await startJobWorker({ ...dependencies, logger: server.log });

  closeWithGrace(async ({ err: error }) => {
    if (error) server.log.error(error, 'Stopping after an uncaught error');
    await server.close();
    await jobWorker.stop();
    await database.destroy();
  });

  await server.listen({ host: config.host, port: config.port });
}
