import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environment.js';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../src');

export const generateTokenSecret = () => randomBytes(32).toString('hex');

/** The variables that production requires, and no others. */
export const buildProductionEnvironment = (variables) => ({
  DATABASE_URL: DEVELOPMENT_ENVIRONMENT.DATABASE_URL,
  TOKEN_SECRET: generateTokenSecret(),
  PUBLIC_URL: 'https://api.showlane.test',
  COUNTRY: 'IE',
  CURRENCY: 'EUR',
  LOCALE: 'en-IE',
  ...variables,
});

/**
 * Starts a production entry point, such as "main.js", in a directory that has no .env.
 * `exit` resolves to `{ exitCode, output }`. `waitForOutput(pattern)` resolves to the match.
 */
export function startEntryPoint(commandLine, variables) {
  const child = spawn(process.execPath, commandLine, {
    cwd: SOURCE_DIRECTORY,
    env: buildProductionEnvironment({ PORT: '0', ...variables }),
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      if (child.stdout.closed) throw new Error(`Exited without printing ${pattern}:\n${output}`);
      await Promise.race([once(child.stdout, 'data'), exit]);
    }
    return output.match(pattern);
  }

  function terminateProcess(signal = 'SIGTERM') {
    child.kill(signal);
    return exit;
  }

  return { exit, waitForOutput, terminateProcess };
}

/**
 * Starts the production server on the database and SMTP server of a test `context`. Resolves, when
 * it is ready, to what startEntryPoint returns and its loopback `port`.
 */
export async function startProductionServer({ config }, variables) {
  const serverProcess = startEntryPoint(['main.js'], {
    DATABASE_URL: config.databaseUrl,
    SMTP_URL: config.smtpUrl,
    EMAIL_FROM: config.emailFrom,
    ...variables,
  });
  const [, port] = await serverProcess.waitForOutput(/http:\/\/127\.0\.0\.1:(\d+)/);
  await serverProcess.waitForOutput(/Service ready/);
  return { ...serverProcess, port: Number(port) };
}
