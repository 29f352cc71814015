import path from 'node:path';
import { runCommand } from '@showlane/server/commands/runCommand';
import { readConfig } from '@showlane/server/config';
import { concurrently } from 'concurrently';
import { prepareDatabase } from './database/prepareDatabase.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';

const { METRO_PORT = '8081', PREVIEW_PORT = '8082' } = DEVELOPMENT_ENVIRONMENT;

await runCommand(async () => {
  const config = readConfig(DEVELOPMENT_ENVIRONMENT);
  const apiUrl = `http://localhost:${config.port}`;
  await prepareDatabase(config);

  console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}  (the first load takes about a minute)
  Metro for phones  http://localhost:${METRO_PORT}
  API               ${apiUrl}
  Sign-in details   dev/accounts.js
`);

  const { result } = concurrently(
    [
      { name: 'api', command: 'node --watch-preserve-output --watch dev/startServer.js' },
      {
        name: 'metro',
        command: `npm start --silent --workspace app -- --port ${METRO_PORT}`,
        env: { ...EXPO_ENVIRONMENT, DEVELOPMENT_API_PORT: config.port },
      },
      {
        name: 'preview',
        command: `npm start --silent --workspace dev/preview -- --port ${PREVIEW_PORT}`,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
      },
    ],
    {
      cwd: path.join(import.meta.dirname, '..'),
      killOthersOn: ['failure', 'success'],
      prefixColors: 'auto',
    },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
});
